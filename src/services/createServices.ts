import { create as createAxiosInstance } from 'axios';
import { secureTokenStorage } from './secureTokenStorage';
import { systemLinkSharing } from './systemLinkSharing';
import type { Services } from './types';

export function createServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpClient: createAxiosInstance({ baseURL: apiUrl }),
    tokenStorage: secureTokenStorage,
    linkSharing: systemLinkSharing,
  };
}
