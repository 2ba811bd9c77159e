import { Eta } from 'eta';
import { Router } from 'express';
import { GOOGLE_CALLBACK_PATH } from '../src/auth/google/browserRouter.ts';
import type { GoogleProvider } from '../src/auth/google/GoogleProvider.ts';

// A stand-in for Google that this server hosts, so it is reachable wherever the API is.
// Its authorization code is "NONCE:EMAIL", and it confirms any email.

const CONSENT_PATH = '/dev/google';
const eta = new Eta({ views: import.meta.dirname });

export const fakeGoogleProvider: GoogleProvider = {
  // The browser preview and Expo Go have redirect URIs that depend on the host.
  isAppRedirectUri: (redirectUri) => URL.canParse(redirectUri),

  async createAuthorizationUrl({ callbackUrl, state, nonce }) {
    return new URL(`${CONSENT_PATH}?${new URLSearchParams({ state, nonce })}`, callbackUrl);
  },

  async exchangeCode({ code, expectedNonce }) {
    const [nonce, email] = code.split(':');
    if (nonce !== expectedNonce || !email) return null;
    return { sub: `fake-${email.toLowerCase()}`, email, email_verified: true };
  },
};

export const fakeGoogleRouter = Router()
  .get(CONSENT_PATH, (request, response) => {
    response.send(eta.render('fakeGoogle', { ...request.query, action: `${CONSENT_PATH}/answer` }));
  })
  .get(`${CONSENT_PATH}/answer`, (request, response) => {
    const { state, nonce, email, isDenied } = request.query;
    const result = isDenied ? ['error', 'access_denied'] : ['code', `${nonce}:${email}`];
    const parameters = new URLSearchParams([['state', state], result] as [string, string][]);
    response.redirect(`${GOOGLE_CALLBACK_PATH}?${parameters}`);
  });
