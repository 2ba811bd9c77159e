import { Platform } from 'react-native';
import { registerApp } from '../src/registerApp';
import { createServices } from '../src/services/createServices';
import type { Services } from '../src/services/types';
import { browserLinkSharing } from './browserLinkSharing';
import { browserTokenStorage } from './browserTokenStorage';
import { getDevApiUrl } from './getDevApiUrl';

const browserServices: Partial<Services> = {
  tokenStorage: browserTokenStorage,
  linkSharing: browserLinkSharing,
};

registerApp({
  ...createServices(getDevApiUrl()),
  ...(Platform.OS === 'web' ? browserServices : {}),
});
