import { act, screen } from '@testing-library/react-native';
import {
  createGuestServer,
  createMemberServer,
  deleteAccount,
  EMAIL,
  pressLastButton,
  renderSettings,
} from '../support/accountActions';
import { setOnline } from '../support/fakeDevice';
import { ErrorResponse, NoResponse } from '../support/fakeHttpClient';
import { createConversion, PREMIUM_ENTITLEMENT } from '../support/fixtures';
import { advanceTime } from '../support/renderApp';
import { createTestBilling } from '../support/testBilling';

const ROUTE = 'DELETE /me';
const CONFIRMATION = 'Your account was deleted';
const UNCONFIRMED = "We couldn't confirm the deletion.";

describe('the sheet', () => {
  test("lists the server's counts", async () => {
    const app = await renderSettings(createMemberServer());
    app.server.handlers['GET /me/summary'] = () => ({
      conversionCount: 42,
      explanationCount: 1,
      sharedLinkCount: 3,
    });

    await app.pressButton('Delete account');

    for (const text of [
      'Your email and sign-in',
      '42 formulas',
      '1 explanation',
      '3 shared links',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('counts again each time that it opens', async () => {
    const app = await renderSettings(createMemberServer());
    await app.pressButton('Delete account');
    await app.pressButton('Keep my account');
    await advanceTime(500);
    app.server.account.conversions.push(createConversion());

    await app.pressButton('Delete account');

    expect(screen.getByText('2 formulas')).toBeOnTheScreen();
  });

  test('names what goes without counts when they cannot be loaded', async () => {
    const app = await renderSettings(createMemberServer());
    app.server.failOnce('GET /me/summary', new NoResponse());

    await app.pressButton('Delete account');

    expect(screen.getByText('All your formulas, explanations and shared links')).toBeOnTheScreen();
  });

  test('leads a subscriber to the store to cancel', async () => {
    const billing = createTestBilling();
    const server = createMemberServer({ entitlement: PREMIUM_ENTITLEMENT });
    const app = await renderSettings(server, { billing });

    await app.pressButton('Delete account');
    await pressLastButton(app, 'Manage subscription');

    expect(screen.getByText(/keeps renewing until you cancel it in the store/)).toBeOnTheScreen();
    expect(billing.manageSubscription).toHaveBeenCalledTimes(1);
  });

  test('sends nothing when the user keeps the account', async () => {
    const app = await renderSettings(createMemberServer());

    await app.pressButton('Delete account');
    await app.pressButton('Keep my account');

    expect(app.server.getRequests(ROUTE)).toEqual([]);
  });
});

test('says "deleted" only once the server has confirmed it', async () => {
  const app = await renderSettings(createMemberServer());
  const releaseResponse = app.server.delayResponses(ROUTE);

  await deleteAccount(app);
  expect(screen.queryByText(CONFIRMATION)).toBeNull();
  expect(screen.getByRole('button', { name: 'Keep my account' })).toBeDisabled();

  releaseResponse();
  await advanceTime();
  expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
});

test('a guest can delete their data', async () => {
  const app = await renderSettings(createGuestServer(1));

  await app.pressButton('Delete my data');
  await pressLastButton(app, 'Delete my data');

  expect(app.server.getRequests(ROUTE)).toMatchObject([{ token: 'guest-token' }]);
  expect(screen.getByText('Your data was deleted')).toBeOnTheScreen();
});

test.each([
  ['no response', new NoResponse()],
  ['a server error', new ErrorResponse(500, 'internal_error')],
])('after %s, says that it could not confirm and keeps the session', async (_name, failure) => {
  const app = await renderSettings(createMemberServer());
  app.server.failOnce(ROUTE, failure);

  await deleteAccount(app);

  expect(screen.getByText(UNCONFIRMED)).toBeOnTheScreen();
  expect(screen.queryByText(CONFIRMATION)).toBeNull();
  expect(await app.services.tokenStorage.readToken()).toBe('member-token');
});

test('a retry completes a deletion that failed offline', async () => {
  const app = await renderSettings(createMemberServer());
  act(() => setOnline(false));
  await deleteAccount(app);
  act(() => setOnline(true));

  await app.pressButton('Try again');

  expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
});

test('a 401 on the retry clears the device without claiming a deletion', async () => {
  const app = await renderSettings(createMemberServer());
  app.server.failOnce(ROUTE, new NoResponse());
  await deleteAccount(app);
  app.server.account.token = null;

  await app.pressButton('Try again');

  expect(screen.getByText(/^You're signed out, but we couldn't confirm/)).toBeOnTheScreen();
  expect(await app.services.tokenStorage.readToken()).toBeNull();
});

test("another request's 401 does not pre-empt the confirmation", async () => {
  const app = await renderSettings(createMemberServer());
  const releaseResponse = app.server.delayResponses(ROUTE);
  await deleteAccount(app);
  // Reconnecting refetches the profile with the token that the deletion has revoked.
  act(() => setOnline(false));
  act(() => setOnline(true));
  await advanceTime();

  releaseResponse();
  await advanceTime();

  expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
});

test('a deletion on another device clears this one at its next request', async () => {
  const app = await renderSettings(createMemberServer());
  app.server.account.token = null;

  await app.pressButton('Export my data');

  expect(screen.getByText("You've been signed out on this device.")).toBeOnTheScreen();
  expect(screen.queryByText(EMAIL, { includeHiddenElements: true })).toBeNull();
});
