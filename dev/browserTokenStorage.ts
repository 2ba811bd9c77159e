import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStorage } from '../src/services/types';

const TOKEN_KEY = 'formulark.dev.token';

/** Browsers have no keychain. */
export const browserTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
