import '@expo/metro-runtime'; // Must be the first import, for Fast Refresh.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { RouterRoot } from './components/navigation/RouterRoot';
import { ServicesContext } from './hooks/useServices';
import type { Services } from './services/types';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();

  registerRootComponent(() => (
    <ServicesContext value={services}>
      <RouterRoot />
    </ServicesContext>
  ));
}
