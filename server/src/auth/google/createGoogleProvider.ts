import * as openId from 'openid-client';
import type { GoogleProvider } from './GoogleProvider.ts';

const GOOGLE_ISSUER_URL = 'https://accounts.google.com';
const APP_REDIRECT_URI = 'formulark://auth/google';
const REQUEST_TIMEOUT_SECONDS = 10;

/** The library's codes for an ID token that fails validation. */
const INVALID_TOKEN_CODES = [
  'OAUTH_INVALID_RESPONSE',
  'OAUTH_JWT_CLAIM_COMPARISON_FAILED',
  'OAUTH_JWT_TIMESTAMP_CHECK_FAILED',
  'OAUTH_KEY_SELECTION_FAILED',
];

export interface GoogleSettings {
  clientId: string;
  clientSecret: string;
}

interface IssuerOptions {
  issuerUrl: string;
  extensions: ((configuration: openId.Configuration) => void)[];
}

function isRefusal(error: unknown): boolean {
  if (error instanceof openId.ResponseBodyError) {
    return ['invalid_grant', 'invalid_request'].includes(error.error);
  }
  return error instanceof openId.ClientError && INVALID_TOKEN_CODES.includes(error.code ?? '');
}

export function createGoogleProvider(
  { clientId, clientSecret }: GoogleSettings,
  { issuerUrl, extensions }: IssuerOptions = { issuerUrl: GOOGLE_ISSUER_URL, extensions: [] },
): GoogleProvider {
  let configuration: openId.Configuration | undefined;

  // Discovery waits for the first sign-in, so that an outage at Google cannot stop the start-up.
  async function getConfiguration(): Promise<openId.Configuration> {
    configuration ??= await openId.discovery(
      new URL(issuerUrl),
      clientId,
      clientSecret,
      undefined,
      {
        timeout: REQUEST_TIMEOUT_SECONDS,
        // Without this extension the library does not verify the ID token's signature.
        execute: [openId.enableNonRepudiationChecks, ...extensions],
      },
    );
    return configuration;
  }

  return {
    isAppRedirectUri: (redirectUri) => redirectUri === APP_REDIRECT_URI,

    async createAuthorizationUrl({ callbackUrl, state, nonce, codeChallenge }) {
      return openId.buildAuthorizationUrl(await getConfiguration(), {
        redirect_uri: callbackUrl,
        scope: 'openid email',
        prompt: 'select_account',
        state,
        nonce,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      });
    },

    async exchangeCode({ callbackUrl, code, codeVerifier, expectedNonce }) {
      const client = await getConfiguration();
      const parameters = new URLSearchParams({ code, iss: client.serverMetadata().issuer });
      const responseUrl = new URL(`${callbackUrl}?${parameters}`);
      try {
        const checks = { pkceCodeVerifier: codeVerifier, expectedNonce };
        const tokens = await openId.authorizationCodeGrant(client, responseUrl, checks);
        return tokens.claims() ?? null;
      } catch (error) {
        if (isRefusal(error)) return null;
        throw error;
      }
    },
  };
}
