import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getDescriptionField, renderResult } from '../support/convertActions';
import { createServerWithSession } from '../support/fakeServer';
import { createConversions } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';

describe('a session that was revoked on another device', () => {
  async function revokeOnResult() {
    const app = await renderResult({ description: 'confidential salary' });
    app.server.account.token = null;
    await app.pressButton('Share');
    await advanceTime();
    return app;
  }

  test('clears this device at its next request', async () => {
    const app = await revokeOnResult();

    expect(getDescriptionField()).toHaveDisplayValue('');
    expect(screen.getByText("You've been signed out on this device.")).toBeOnTheScreen();
    expect(await app.services.tokenStorage.readToken()).toBeNull();
  });

  test('leaves no screen to go back to', async () => {
    await revokeOnResult();

    expect(router.canGoBack()).toBe(false);
    expect(screen.queryByText('confidential salary', { includeHiddenElements: true })).toBeNull();
  });

  test('keeps a shared formula open', async () => {
    const app = await renderResult();
    app.server.account.token = null;

    await app.restart(`/s/${app.conversion.id}`);

    expect(await screen.findByLabelText(app.conversion.formula)).toBeOnTheScreen();
    expect(await app.services.tokenStorage.readToken()).toBeNull();
  });

  test('leaves an empty history after a restart', async () => {
    const app = await revokeOnResult();

    await app.restart('/history');

    expect(screen.getByText('Your conversions will appear here.')).toBeOnTheScreen();
  });
});

test.each([
  ['truncated JSON', '{"version":1,"state":{"entr'],
  ['null', 'null'],
  ['a wrong shape', '{"version":1,"state":{"entries":[{"conversion":7}],"me":[],"language":"xx"}}'],
])('with %s in storage, the app starts and keeps its session', async (_name, storedValue) => {
  for (const sliceName of ['cache', 'draft', 'preferences']) {
    await AsyncStorage.setItem(`formulark.${sliceName}`, storedValue);
  }

  const server = createServerWithSession({ conversions: createConversions(1) });
  await renderApp({ server, url: '/history' });

  expect(screen.getByText('request 1')).toBeOnTheScreen();
});
