import { act, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import {
  createAccountServer,
  createGuestServer,
  createMemberServer,
  EMAIL,
  renderSettings,
} from '../support/accountActions';
import { setOnline } from '../support/fakeDevice';
import { ErrorResponse, NoResponse, type Handler } from '../support/fakeHttpClient';
import { PREMIUM_ENTITLEMENT } from '../support/fixtures';
import { advanceTime } from '../support/renderApp';
import { createTestBilling } from '../support/testBilling';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

const ACCOUNT_ACTIONS = [
  'Create account',
  'Sign in',
  'Upgrade to Premium',
  'Manage subscription',
  'Change password',
  'Export my data',
  'Sign out',
  'Delete my data',
  'Delete account',
];

function getAccountActions() {
  return ACCOUNT_ACTIONS.filter((name) => screen.queryByRole('button', { name }));
}

test('without a session, offers an account and creates no guest', async () => {
  const app = await renderSettings(createAccountServer());

  expect(getAccountActions()).toEqual(['Create account', 'Sign in', 'Upgrade to Premium']);
  expect(app.server.getRequests('POST /auth/guest')).toEqual([]);
});

test('a guest can export and delete, but not sign out', async () => {
  await renderSettings(createGuestServer(1));

  expect(getAccountActions()).toEqual([
    'Create account',
    'Sign in',
    'Upgrade to Premium',
    'Export my data',
    'Delete my data',
  ]);
});

test('a free member sees the email, the plan and the account actions', async () => {
  await renderSettings(createMemberServer());

  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  expect(screen.getByText('Free')).toBeOnTheScreen();
  expect(getAccountActions()).toEqual([
    'Upgrade to Premium',
    'Change password',
    'Export my data',
    'Sign out',
    'Delete account',
  ]);
});

test('a premium member sees the expiry date and can manage the subscription', async () => {
  const billing = createTestBilling();
  const app = await renderSettings(createMemberServer({ entitlement: PREMIUM_ENTITLEMENT }), {
    billing,
  });

  await app.pressButton('Manage subscription');

  expect(screen.getByText('until Jan 11, 2028')).toBeOnTheScreen();
  expect(billing.manageSubscription).toHaveBeenCalledTimes(1);
});

test('offers a retry when the profile cannot be loaded', async () => {
  const server = createMemberServer();
  const getMe = server.handlers['GET /me'] as Handler;
  server.handlers['GET /me'] = () => Promise.reject(new NoResponse());
  const app = await renderSettings(server);
  expect(screen.getByText("Couldn't load your account.")).toBeOnTheScreen();

  server.handlers['GET /me'] = getMe;
  await app.pressButton('Try again');

  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('shows the cached account after an offline restart', async () => {
  const app = await renderSettings(createMemberServer());
  act(() => setOnline(false));

  await app.restart('/settings');

  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('a chosen language applies at once, and Automatic returns to the phone', async () => {
  const app = await renderSettings(createAccountServer());

  await app.pressButton('Language, Automatic');
  await app.selectOption('Polski');
  await advanceTime(500);
  await app.pressButton('Język, Polski');
  await app.selectOption('Automatycznie');

  expect(screen.getByText('App and data')).toBeOnTheScreen();
});

test.each([
  ['Privacy', 'https://formulark.test/privacy'],
  ['Terms', 'https://formulark.test/terms'],
])('%s opens %s', async (name, expectedUrl) => {
  const app = await renderSettings(createAccountServer());

  await app.pressButton(name);

  expect(openBrowserAsync).toHaveBeenCalledWith(expectedUrl);
});

test("the export hands the server's document to the share sheet", async () => {
  const app = await renderSettings(createMemberServer());

  await app.pressButton('Export my data');

  expect(app.services.fileSharing.shareJsonFile).toHaveBeenCalledWith(
    'formulark-export.json',
    `{"profile":{"email":"${EMAIL}"}}`,
  );
});

test('a refused export shows the reason and shares nothing', async () => {
  const app = await renderSettings(createMemberServer());
  app.server.failOnce('GET /me/export', new ErrorResponse(429, 'rate_limited'));

  await app.pressButton('Export my data');

  expect(screen.getByText(/^Too many attempts/)).toBeOnTheScreen();
  expect(app.services.fileSharing.shareJsonFile).not.toHaveBeenCalled();
});
