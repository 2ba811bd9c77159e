import { create as createAxiosInstance } from 'axios';
import { secureTokenStorage } from './secureTokenStorage';
import { systemFileSharing } from './systemFileSharing';
import { systemLinkSharing } from './systemLinkSharing';
import type { Services } from './types';
import { unavailableBillingService } from './unavailableBillingService';

export function createServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpClient: createAxiosInstance({ baseURL: apiUrl }),
    tokenStorage: secureTokenStorage,
    linkSharing: systemLinkSharing,
    fileSharing: systemFileSharing,
    billing: unavailableBillingService,
  };
}
