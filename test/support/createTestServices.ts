import type { Services, TokenStorage } from '../../src/services/types';
import { unavailableBillingService } from '../../src/services/unavailableBillingService';
import type { FakeServer } from './fakeServer';

function createMemoryTokenStorage(initialToken: string | null): TokenStorage {
  let storedToken = initialToken;

  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** The device starts with the token of the server's account, if that has one. */
export function createTestServices(server: FakeServer): Services {
  return {
    apiUrl: 'https://formulark.test',
    httpClient: server.httpClient,
    tokenStorage: createMemoryTokenStorage(server.account.token),
    linkSharing: { shareLink: jest.fn(async () => undefined) },
    fileSharing: {
      shareJsonFile: jest.fn(async () => undefined),
      deleteSharedFiles: jest.fn(async () => undefined),
    },
    billing: unavailableBillingService,
  };
}
