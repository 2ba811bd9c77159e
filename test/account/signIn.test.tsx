import { screen } from '@testing-library/react-native';
import {
  createAccountServer,
  createGuestServer,
  EMAIL,
  MEMBER_DESCRIPTION,
  renderSettings,
  submitCredentials,
} from '../support/accountActions';
import { advanceTime } from '../support/renderApp';

const ROUTE = 'POST /auth/signin';

async function renderSignIn(server = createAccountServer()) {
  const app = await renderSettings(server);
  await app.pressButton('Sign in');
  return app;
}

test('shows a wrong password beside its field', async () => {
  const app = await renderSignIn();

  await submitCredentials(app, 'Sign in', { password: 'wrong' });

  expect(screen.getByLabelText('Password')).toHaveProp(
    'accessibilityHint',
    "That email and password don't match.",
  );
});

test('makes no offer to a guest without conversions', async () => {
  await renderSignIn(createGuestServer(0));

  expect(screen.queryByRole('checkbox')).toBeNull();
});

test("brings the guest's conversions along by default", async () => {
  const app = await renderSignIn(createGuestServer(2));
  expect(screen.getByRole('checkbox', { name: /Bring my 2 formulas along/ })).toBeChecked();

  await submitCredentials(app, 'Sign in');
  await app.openTab('History');

  expect(screen.getByText('request 2')).toBeOnTheScreen();
  expect(screen.getByText(MEMBER_DESCRIPTION)).toBeOnTheScreen();
});

test("warns that declining deletes the guest's history", async () => {
  const app = await renderSignIn(createGuestServer(2));

  await app.user.press(screen.getByRole('checkbox'));

  expect(screen.getByText('Your guest history and its links will be deleted.')).toBeOnTheScreen();
});

test("never shows the guest's cached history as the account's", async () => {
  const app = await renderSettings(createGuestServer(2));
  await app.openTab('History');
  await app.openTab('Settings');
  await app.pressButton('Sign in');
  await app.user.press(screen.getByRole('checkbox'));
  const releaseHistory = app.server.delayResponses('GET /conversions');

  await submitCredentials(app, 'Sign in');
  await app.openTab('History');
  expect(screen.queryByText(/^request/)).toBeNull();

  releaseHistory();
  await advanceTime();
  expect(screen.getByText(MEMBER_DESCRIPTION)).toBeOnTheScreen();
  expect(screen.queryByText(/^request/)).toBeNull();
});

test("never shows the guest's cached profile as the account's", async () => {
  const app = await renderSignIn(createGuestServer(0));
  app.server.delayResponses('GET /me');

  await submitCredentials(app, 'Sign in');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('Guest')).toBeNull();
});

test('completes without navigating if the user has left the screen', async () => {
  const app = await renderSignIn(createGuestServer(0));
  const releaseResponse = app.server.delayResponses(ROUTE);
  await submitCredentials(app, 'Sign in');
  await app.pressButton('Close');

  releaseResponse();
  await advanceTime();

  expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/settings');
});
