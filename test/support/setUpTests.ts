import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'node:util';
import { resetDevice } from './fakeDevice';

// Jest loads the CommonJS build of ReanimatedSwipeable, whose gesture builder the worklets plugin
// does not recognize. Metro loads its source, where every callback becomes a worklet.
const SWIPEABLE_ERROR = 'Some of the callbacks in the gesture are worklets and some are not';

let consoleErrors: string[] = [];

beforeEach(async () => {
  // Fake timers make every timeout independent of the machine's speed.
  jest.useFakeTimers({ now: new Date('2027-03-10T15:00:00Z') });
  jest.clearAllMocks();
  resetDevice();
  await AsyncStorage.clear();

  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    consoleErrors.push(format(...values));
  });
});

afterEach(() => {
  jest.clearAllTimers();

  const unexpectedError = consoleErrors.find((message) => !message.includes(SWIPEABLE_ERROR));
  if (unexpectedError) throw new Error(`The test called console.error: ${unexpectedError}`);
});
