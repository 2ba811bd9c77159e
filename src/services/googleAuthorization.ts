import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

export const GOOGLE_REDIRECT_PATH = 'auth/google';

interface GoogleAuthorization {
  code: string;
  codeVerifier: string;
}

/**
 * Runs a PKCE request in the system browser against the server, which relays it to Google.
 * Resolves with null if the user cancels.
 */
export async function requestGoogleAuthorization(
  apiUrl: string,
): Promise<GoogleAuthorization | null> {
  const request = new AuthRequest({
    clientId: 'formulark',
    redirectUri: makeRedirectUri({ scheme: 'formulark', path: GOOGLE_REDIRECT_PATH }),
  });
  const result = await request.promptAsync({
    authorizationEndpoint: `${apiUrl}/auth/google/start`,
  });
  if (!('params' in result) || result.params.error === 'access_denied') return null;

  const { code } = result.params;
  const { codeVerifier } = request;
  if (result.error || !code || !codeVerifier) {
    throw new Error(`Google authorization failed with error "${result.error?.code}".`);
  }
  return { code, codeVerifier };
}
