import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server runs on the host that serves the bundle, which on a phone is not localhost. */
export function getDevApiUrl(): string {
  const bundleUrl =
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;

  return `http://${new URL(bundleUrl).hostname}:${Constants.expoConfig?.extra?.apiPort}`;
}
