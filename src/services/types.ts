import type { AxiosInstance } from 'axios';
import type { BillingService } from './BillingService';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface LinkSharing {
  shareLink(url: string): Promise<void>;
}

export interface FileSharing {
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Deletes every file that `shareJsonFile` has left on the device. */
  deleteSharedFiles(): Promise<void>;
}

/** Everything that an entry point or a test hands to the app. */
export interface Services {
  /** The server's URL, without a trailing slash. */
  apiUrl: string;
  httpClient: AxiosInstance;
  tokenStorage: TokenStorage;
  linkSharing: LinkSharing;
  fileSharing: FileSharing;
  billing: BillingService;
}
