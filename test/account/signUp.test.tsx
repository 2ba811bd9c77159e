import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { COLOR_SCHEMES } from '../../src/components/ui/theme';
import {
  createAccountServer,
  createGuestServer,
  EMAIL,
  getBodies,
  PASSWORD,
  renderSettings,
  submitCredentials,
} from '../support/accountActions';
import { setDeviceLocale } from '../support/fakeDevice';
import { ErrorResponse, NoResponse } from '../support/fakeHttpClient';
import { advanceTime, renderApp } from '../support/renderApp';

const ROUTE = 'POST /auth/signup';

async function renderSignUp(server = createAccountServer()) {
  const app = await renderSettings(server);
  await app.pressButton('Create account');
  return app;
}

test('check 8: a 7-character password shows the inline rule and submits nothing', async () => {
  const app = await renderSignUp();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await submitCredentials(app, 'Create account', { password: 'k3!vq9x' });

  expect(screen.getByText('At least 8 characters')).toHaveStyle({
    color: COLOR_SCHEMES.light.danger,
  });
  expect(announce).toHaveBeenCalledWith('At least 8 characters');
  expect(getBodies(app, ROUTE)).toEqual([]);
});

test('shows the password rule before anything is typed', async () => {
  await renderSignUp();

  expect(screen.getByText('At least 8 characters')).toBeOnTheScreen();
});

test('asks the password manager for a new password', async () => {
  await renderSignUp();

  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'new-password');
  expect(screen.getByLabelText('Email')).toHaveProp('textContentType', 'username');
});

test('reveals the password on request', async () => {
  const app = await renderSignUp();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await app.pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('refuses a malformed email without a request', async () => {
  const app = await renderSignUp();

  await submitCredentials(app, 'Create account', { email: 'name@example' });

  expect(screen.getByText('Enter an email like name@example.com')).toBeOnTheScreen();
  expect(getBodies(app, ROUTE)).toEqual([]);
});

test('trims the email but not the password', async () => {
  const app = await renderSignUp();

  await submitCredentials(app, 'Create account', { email: ` ${EMAIL} `, password: ' two words ' });

  expect(getBodies(app, ROUTE)).toEqual([{ email: EMAIL, password: ' two words ' }]);
});

test('counts the formulas that come along, hidden ones included', async () => {
  await renderSignUp(createGuestServer(12));

  expect(screen.getByText('Your 12 formulas come with you.')).toBeOnTheScreen();
});

test("sends the guest's token and stores the rotated one", async () => {
  const app = await renderSignUp(createGuestServer(1));

  await submitCredentials(app, 'Create account');

  expect(app.server.getRequests(ROUTE)).toMatchObject([{ token: 'guest-token' }]);
  expect(await app.services.tokenStorage.readToken()).toBe('member-token');
});

test('returns to Settings, which shows the new account', async () => {
  const app = await renderSignUp(createGuestServer(1));

  await submitCredentials(app, 'Create account');

  expect(app.getPathname()).toBe('/settings');
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('the return key sends nothing while a request is running', async () => {
  const app = await renderSignUp();
  app.server.delayResponses(ROUTE);
  await submitCredentials(app, 'Create account');

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime();

  expect(getBodies(app, ROUTE)).toHaveLength(1);
});

test.each([
  [
    /^That password is too common/,
    new ErrorResponse(400, 'weak_password', { reason: 'too_common' }),
  ],
  [/^This email already has an account/, new ErrorResponse(400, 'already_registered')],
  [/Try again in 5 minutes/, new ErrorResponse(429, 'rate_limited', { retryAfterSeconds: 241 })],
  [/^Can't reach Formulark/, new NoResponse()],
])('shows %s and keeps the typed text', async (expectedMessage, failure) => {
  const app = await renderSignUp();
  app.server.failOnce(ROUTE, failure);

  await submitCredentials(app, 'Create account');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test('a second attempt succeeds after a lost connection', async () => {
  const app = await renderSignUp();
  app.server.failOnce(ROUTE, new NoResponse());
  await submitCredentials(app, 'Create account');

  await app.pressButton('Create account');

  expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
});

test("explains a refused password in the user's language", async () => {
  setDeviceLocale('de-DE');
  const app = await renderApp({ server: createAccountServer(), url: '/sign-up' });
  app.server.failOnce(ROUTE, new ErrorResponse(400, 'weak_password', { reason: 'too_common' }));

  await app.fillField('E-Mail', EMAIL);
  await app.fillField('Passwort', 'password123');
  await app.pressButton('Konto erstellen');

  expect(screen.getByText(/^Dieses Passwort ist zu verbreitet/)).toBeOnTheScreen();
});

test('carries the typed email over to sign-in', async () => {
  const app = await renderSignUp();
  await app.fillField('Email', EMAIL);

  await app.pressButton('Sign in');

  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});
