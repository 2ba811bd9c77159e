import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useColors } from '../ui/theme';

// These are stack cards, not native modals, because iOS draws a modal above the toasts.
const SLIDE_UP_ROUTES = ['paywall', 'sign-in', 'sign-up'];

export function RootStack(): ReactElement {
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  function getAnimation(routeName: string): 'fade' | 'slide_from_bottom' | 'default' {
    if (isMotionReduced) return 'fade';
    return SLIDE_UP_ROUTES.includes(routeName) ? 'slide_from_bottom' : 'default';
  }

  return (
    <>
      <StatusBar style="auto" />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: colors.background },
          animation: getAnimation(route.name),
        })}
      />
    </>
  );
}
