import '@expo/metro-runtime'; // Must be the first import, for Fast Refresh.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { RouterRoot } from './components/navigation/RouterRoot';
import { ServicesContext } from './hooks/useServices';
import type { Services } from './services/types';

/** `overlay` is drawn above the app, for a service that has a user interface of its own. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  void preventAutoHideAsync();

  registerRootComponent(() => (
    <ServicesContext value={services}>
      <RouterRoot />
      {overlay}
    </ServicesContext>
  ));
}
