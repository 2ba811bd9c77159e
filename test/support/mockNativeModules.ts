import 'react-native-gesture-handler/jestSetup';

// Hermes has none, so the tests run on the polyfill that the app loads.
Reflect.deleteProperty(Intl, 'PluralRules');

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./fakeDevice').netInfo);
jest.mock('expo-localization', () => jest.requireActual('./fakeDevice').localization);
jest.mock('expo-clipboard', () => jest.requireActual('./fakeDevice').clipboard);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// Without this mock, expo-router/testing-library replaces react-native-reanimated with {}.
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
