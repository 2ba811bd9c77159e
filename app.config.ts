import type { ConfigContext } from 'expo/config';
import { parseApiUrl } from './src/services/parseApiUrl';

/** Extends app.json with universal links and app links for the server's share pages. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const { hostname } = new URL(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          data: [{ scheme: 'https', host: hostname, pathPrefix: '/s/' }],
          category: ['BROWSABLE', 'DEFAULT'],
        },
      ],
    },
  };
}
