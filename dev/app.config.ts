import type { ExpoConfig } from 'expo/config';
import { expo } from '../app.json';

const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/icon.png' },
  extra: { apiPort: process.env.PORT ?? '3000' },
};

export default config;
