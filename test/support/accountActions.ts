import { screen } from '@testing-library/react-native';
import type { Services } from '../../src/services/types';
import { ErrorResponse, type Handler } from './fakeHttpClient';
import { createFakeServer, type FakeAccount, type FakeServer } from './fakeServer';
import { createConversion, createConversions } from './fixtures';
import { advanceTime, renderApp, type RenderedApp } from './renderApp';

export const EMAIL = 'name@example.com';
export const PASSWORD = 'violet-ledger-42';
export const MEMBER_DESCRIPTION = 'a formula of the member';

/** Adds the account routes. The one registered member is EMAIL with PASSWORD. */
function addAccountRoutes(server: FakeServer) {
  const { account, requireSession } = server;

  function signInMember(keepGuestConversions: unknown) {
    const keptConversions = keepGuestConversions ? account.conversions : [];
    const conversions = [...keptConversions, createConversion({ description: MEMBER_DESCRIPTION })];
    Object.assign(account, { token: 'member-token', email: EMAIL, conversions });
    return { token: account.token };
  }

  const handlers: Record<string, Handler> = {
    'POST /auth/signup': ({ body }) => {
      Object.assign(account, { token: 'member-token', email: body.email });
      return { token: account.token };
    },
    'POST /auth/signin': ({ body }) => {
      if (body.password !== PASSWORD) throw new ErrorResponse(400, 'invalid_credentials');
      return signInMember(body.keepGuestConversions);
    },
    'POST /auth/google': ({ body }) => signInMember(body.keepGuestConversions),
    'POST /auth/signout': requireSession(() => void (account.token = null)),
    'POST /auth/password-reset': () => undefined,
    'POST /auth/password-reset/confirm': () => undefined,
    'POST /me/password': requireSession(() => undefined),
    'GET /me/summary': requireSession(() => ({
      conversionCount: account.conversions.length,
      explanationCount: 0,
      sharedLinkCount: 0,
    })),
    'GET /me/export': requireSession(() => ({ profile: { email: account.email } })),
    'DELETE /me': requireSession(() => void (account.token = null)),
  };
  Object.assign(server.handlers, handlers);
  return server;
}

/** Without a session unless `account` has a token. */
export function createAccountServer(account: Partial<FakeAccount> = {}) {
  return addAccountRoutes(createFakeServer(account));
}

export function createGuestServer(conversionCount: number) {
  return createAccountServer({
    token: 'guest-token',
    conversions: createConversions(conversionCount),
  });
}

export function createMemberServer(account: Partial<FakeAccount> = {}) {
  const conversions = [createConversion({ description: MEMBER_DESCRIPTION })];
  return createAccountServer({ token: 'member-token', email: EMAIL, conversions, ...account });
}

export function renderSettings(server: FakeServer, services?: Partial<Services>) {
  return renderApp({ server, services, url: '/settings' });
}

/** Presses the last match: a sheet's button comes after the row that opened the sheet. */
export async function pressLastButton(app: RenderedApp, name: string) {
  const [button] = screen.getAllByRole('button', { name }).slice(-1);
  if (button) await app.user.press(button);
  await advanceTime();
}

export async function deleteAccount(app: RenderedApp) {
  await app.pressButton('Delete account');
  await pressLastButton(app, 'Delete account');
}

export async function submitCredentials(
  app: RenderedApp,
  buttonName: string,
  { email = EMAIL, password = PASSWORD } = {},
) {
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.pressButton(buttonName);
  await advanceTime();
}

export function getBodies(app: RenderedApp, route: string) {
  return app.server.getRequests(route).map((request) => request.body);
}
