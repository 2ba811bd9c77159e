import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { registerApp } from '../src/registerApp';
import { createServices } from '../src/services/createServices';
import type { Services } from '../src/services/types';
import { browserFileSharing } from './browserFileSharing';
import { browserLinkSharing } from './browserLinkSharing';
import { browserTokenStorage } from './browserTokenStorage';
import { fakeBillingService } from './fakeStore/fakeBillingService';
import { FakeStoreOverlay } from './fakeStore/FakeStoreOverlay';
import { getDevApiUrl } from './getDevApiUrl';

const browserServices: Partial<Services> = {
  tokenStorage: browserTokenStorage,
  linkSharing: browserLinkSharing,
  fileSharing: browserFileSharing,
};

const services: Services = {
  ...createServices(getDevApiUrl()),
  billing: fakeBillingService,
  ...(Platform.OS === 'web' ? browserServices : {}),
};

// In a browser, Google sign-in ends in a pop-up window that only hands its URL to the opener.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) registerApp(services, createElement(FakeStoreOverlay));
