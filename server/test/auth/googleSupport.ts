import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { OAuth2Server } from 'oauth2-mock-server';
import { allowInsecureRequests } from 'openid-client';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createGoogleProvider } from '../../src/auth/google/createGoogleProvider.ts';
import { createEmail, startTestServer } from '../support/testServer.ts';

export const APP_REDIRECT_URI = 'formulark://auth/google';

export function createPkcePair() {
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  return { codeVerifier, codeChallenge };
}

export function createStartPath(parameters = {}) {
  return `/auth/google/start?${new URLSearchParams({
    redirect_uri: APP_REDIRECT_URI,
    state: 'state of the app',
    code_challenge: createPkcePair().codeChallenge,
    code_challenge_method: 'S256',
    ...parameters,
  })}`;
}

/** Requests the path of `url` from `origin`, and returns the redirect without following it. */
export async function getRedirect(origin, url) {
  const { pathname, search } = new URL(url, origin);
  const { headers } = await supertest(origin)
    .get(pathname + search)
    .expect(302);
  return new URL(headers.location, origin);
}

/** Starts an OpenID Connect server on loopback, whose ID tokens carry the mutable `claims`. */
export async function startServerWithIssuer() {
  const issuerServer = new OAuth2Server();
  await issuerServer.issuer.keys.generate('RS256');
  await issuerServer.start(0, '127.0.0.1');
  onTestFinished(() => issuerServer.listening && issuerServer.stop());
  const issuerUrl = `http://127.0.0.1:${issuerServer.address().port}`;
  issuerServer.issuer.url = issuerUrl;
  const claims = { sub: randomUUID(), email: createEmail(), email_verified: true };
  issuerServer.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, claims));

  const googleProvider = createGoogleProvider(
    { clientId: 'formulark', clientSecret: 'secret' },
    { issuerUrl, extensions: [allowInsecureRequests] },
  );
  const server = await startTestServer({ googleProvider });

  /** Does the browser's part, and returns the body for POST /auth/google. */
  async function authorizeApp() {
    const { codeVerifier, codeChallenge } = createPkcePair();
    const startPath = createStartPath({ code_challenge: codeChallenge });
    const callbackUrl = await getRedirect(issuerUrl, await getRedirect(server.url, startPath));
    const appUrl = await getRedirect(server.url, callbackUrl);
    return { code: appUrl.searchParams.get('code'), codeVerifier };
  }

  async function signInWithGoogle(client = server.anonymous) {
    return client.post('/auth/google', await authorizeApp());
  }

  return { server, issuerServer, claims, authorizeApp, signInWithGoogle };
}
