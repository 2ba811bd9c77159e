import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { redirectSystemPath } from '../../src/app/+native-intent';
import { createAccountServer, EMAIL, getBodies, renderSettings } from '../support/accountActions';
import { ErrorResponse } from '../support/fakeHttpClient';
import { renderApp } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  // The real function reads the scheme from the native app's manifest.
  makeRedirectUri: ({ scheme, path }: Record<string, string>) => `${scheme}://${path}`,
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      createHash('sha256').update(text).digest('base64'),
  };
});

const ROUTE = 'POST /auth/google';

/** Makes the browser redirect with `parameters`, and the request's own state unless they have one. */
function redirectWith(parameters: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state') ?? '';
    return {
      type: 'success',
      url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}

async function continueWithGoogle(server = createAccountServer()) {
  const app = await renderSettings(server);
  await app.pressButton('Sign in');
  await app.pressButton('Continue with Google');
  return app;
}

test('exchanges the code and its PKCE verifier for a session', async () => {
  redirectWith({ code: 'google-code' });

  const app = await continueWithGoogle();

  expect(getBodies(app, ROUTE)).toEqual([
    {
      code: 'google-code',
      codeVerifier: expect.stringMatching(/^\w{128}$/),
      keepGuestConversions: true,
    },
  ]);
  expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
});

test('refuses a redirect with a foreign state', async () => {
  redirectWith({ code: 'google-code', state: 'foreign' });

  const app = await continueWithGoogle();

  expect(screen.getByText(/^Google sign-in didn't work/)).toBeOnTheScreen();
  expect(getBodies(app, ROUTE)).toEqual([]);
});

test('shows no error when the user declines at Google', async () => {
  redirectWith({ error: 'access_denied' });

  await continueWithGoogle();

  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  expect(screen.queryByText(/didn't work/)).toBeNull();
});

test('points to the password when the email already has an account', async () => {
  redirectWith({ code: 'google-code' });
  const server = createAccountServer();
  server.failOnce(ROUTE, new ErrorResponse(400, 'already_registered'));

  await continueWithGoogle(server);

  expect(screen.getByText(/Sign in with your password, or reset it/)).toBeOnTheScreen();
});

test('is hidden when the server has no Google configuration', async () => {
  const server = createAccountServer();
  server.handlers['GET /capabilities'] = () => ({ isGoogleSignInAvailable: false });

  await renderApp({ server, url: '/sign-in' });

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Google')).toBeNull();
});

test.each([
  ['formulark://auth/google?code=1&state=2', null],
  ['https://formulark.test/s/abcdefghij', 'https://formulark.test/s/abcdefghij'],
])('the router receives the system link %s as %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
