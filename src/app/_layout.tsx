export { CrashScreen as ErrorBoundary } from '../components/navigation/CrashScreen';
export { RootLayout as default } from '../components/navigation/RootLayout';

// Puts the tabs below a screen that a link opens.
export const unstable_settings = { anchor: '(tabs)' };
