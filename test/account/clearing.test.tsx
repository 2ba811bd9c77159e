import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  createMemberServer,
  deleteAccount,
  EMAIL,
  MEMBER_DESCRIPTION,
} from '../support/accountActions';
import { getDescriptionField, submitDescription } from '../support/convertActions';
import { setOnline } from '../support/fakeDevice';
import { advanceTime, renderApp, type RenderedApp } from '../support/renderApp';

const DRAFT = 'a private draft';
const COLUMN_NAME = 'Salary';

/** A member whose history, draft and columns are on screen and in storage. */
async function renderMemberWithData() {
  const app = await renderApp({ server: createMemberServer() });
  await app.fillField('Description', DRAFT);
  await app.pressButton('Columns');
  await app.fillField('Header row', COLUMN_NAME);
  await app.pressButton('Use these columns');
  await advanceTime(500);
  await app.openTab('History');
  await app.openTab('Settings');
  return app;
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** The user's texts on any mounted screen, the hidden ones included. */
function findPersonalTexts() {
  const pattern = new RegExp([EMAIL, MEMBER_DESCRIPTION, DRAFT, COLUMN_NAME].join('|'));
  const options = { includeHiddenElements: true };
  const elements = [
    ...screen.queryAllByText(pattern, options),
    ...screen.queryAllByDisplayValue(pattern, options),
  ];
  return elements.map(({ props }) => props.value ?? props.children);
}

function signOut(app: RenderedApp) {
  return app.pressButton('Sign out');
}

test('check 9: sign-out empties History at once and shows a blank Convert', async () => {
  const app = await renderMemberWithData();
  app.server.delayResponses('POST /auth/signout');

  await signOut(app);

  expect(app.getPathname()).toBe('/');
  expect(getDescriptionField()).toHaveDisplayValue('');
  await app.openTab('History');
  expect(screen.getByText('Your conversions will appear here.')).toBeOnTheScreen();
});

test('sign-out revokes the token on the server', async () => {
  const app = await renderMemberWithData();

  await signOut(app);

  expect(app.server.getRequests('POST /auth/signout')).toMatchObject([{ token: 'member-token' }]);
});

test('sign-out works offline', async () => {
  const app = await renderMemberWithData();
  act(() => setOnline(false));

  await signOut(app);

  expect(findPersonalTexts()).toEqual([]);
  expect(await app.services.tokenStorage.readToken()).toBeNull();
});

test("a late 401 for the signed-out token does not end the next user's session", async () => {
  const app = await renderMemberWithData();
  const releaseResponse = app.server.delayResponses('GET /me/export');
  app.server.account.token = null;
  await app.pressButton('Export my data');
  await signOut(app);
  await submitDescription(app);

  releaseResponse();
  await advanceTime();

  expect(await app.services.tokenStorage.readToken()).toMatch(/^guest-token/);
});

describe.each([
  ['sign-out', signOut],
  ['deletion', deleteAccount],
])('%s', (_name, endSession) => {
  test('clears every screen before it navigates', async () => {
    const app = await renderMemberWithData();
    expect(findPersonalTexts().length).toBeGreaterThanOrEqual(4);
    // Navigation waits for the keychain, so this holds the app in the state before it.
    jest.spyOn(app.services.tokenStorage, 'deleteToken').mockReturnValue(new Promise(() => {}));

    await endSession(app);

    expect(app.getPathname()).toBe('/settings');
    expect(findPersonalTexts()).toEqual([]);
  });

  test('clears the persisted cache, draft and columns', async () => {
    const app = await renderMemberWithData();
    const storageBefore = await readStorage();

    await endSession(app);

    for (const text of [EMAIL, MEMBER_DESCRIPTION, DRAFT, COLUMN_NAME]) {
      expect(storageBefore).toContain(text);
      expect(await readStorage()).not.toContain(text);
    }
  });

  test('deletes the token', async () => {
    const app = await renderMemberWithData();

    await endSession(app);

    expect(await app.services.tokenStorage.readToken()).toBeNull();
  });

  test('deletes an exported file', async () => {
    const app = await renderMemberWithData();
    await app.pressButton('Export my data');
    jest.mocked(app.services.fileSharing.deleteSharedFiles).mockClear();

    await endSession(app);

    expect(app.services.fileSharing.deleteSharedFiles).toHaveBeenCalled();
  });

  test('writes no file for an export that arrives late', async () => {
    const app = await renderMemberWithData();
    const releaseResponse = app.server.delayResponses('GET /me/export');
    await app.pressButton('Export my data');

    await endSession(app);
    releaseResponse();
    await advanceTime();

    expect(app.services.fileSharing.shareJsonFile).not.toHaveBeenCalled();
    expect(screen.queryByText(/Try again/)).toBeNull();
  });

  test('discards a conversion that arrives late', async () => {
    const app = await renderMemberWithData();
    const releaseResponse = app.server.delayResponses('POST /convert');
    await app.openTab('Convert');
    await app.pressButton('Convert');
    await app.openTab('Settings');

    await endSession(app);
    releaseResponse();
    await advanceTime();

    expect(app.getPathname()).toBe('/');
    expect(findPersonalTexts()).toEqual([]);
    expect(await readStorage()).not.toContain(DRAFT);
  });

  test('leaves no screen for Back to return to', async () => {
    const app = await renderMemberWithData();

    await endSession(app);

    expect(router.canGoBack()).toBe(false);
  });

  test('brings nothing back after a restart', async () => {
    const app = await renderMemberWithData();
    await endSession(app);

    await app.restart('/history');

    expect(screen.getByText('Your conversions will appear here.')).toBeOnTheScreen();
    await app.openTab('Convert');
    expect(findPersonalTexts()).toEqual([]);
  });
});
