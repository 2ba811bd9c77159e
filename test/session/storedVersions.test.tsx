import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { loadStore } from '../../src/redux/store';
import { createTestServices } from '../support/createTestServices';
import { setOnline } from '../support/fakeDevice';
import { createServerWithSession } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';
// What release 1.0 stores. Never edit it: when these tests fail, add a migration.
import storedVersion1 from './storedVersion1.json';

beforeEach(() =>
  AsyncStorage.multiSet(
    Object.entries(storedVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
  ),
);

test.each(['cache', 'draft', 'preferences'] as const)(
  'the %s slice of format version 1 loads whole',
  async (sliceName) => {
    const store = await loadStore(createTestServices(createServerWithSession()));

    expect(store.getState()[sliceName]).toEqual(storedVersion1[`formulark.${sliceName}`].state);
  },
);

test('a conversion of format version 1 opens offline', async () => {
  setOnline(false);
  const app = await renderApp({ server: createServerWithSession(), url: '/history' });

  await app.pressButton('sum sales');

  expect(screen.getByLabelText('=SUM(D:D)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Column D: 480')).toBeOnTheScreen();
});
