import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { useAppFonts } from '../../hooks/useAppFonts';
import { useLoadedStore } from '../../hooks/useLoadedStore';
import { ToastProvider } from '../ui/ToastProvider';
import { BackgroundSync } from './BackgroundSync';
import { RootStack } from './RootStack';

export function RootLayout(): ReactElement | null {
  const store = useLoadedStore();
  const areFontsReady = useAppFonts();

  // The splash screen is still visible.
  if (!store || !areFontsReady) return null;

  return (
    <StoreProvider store={store}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ToastProvider>
            <BackgroundSync />
            <RootStack />
          </ToastProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </StoreProvider>
  );
}
