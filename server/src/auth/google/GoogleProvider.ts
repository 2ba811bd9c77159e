/** The claims of a verified ID token. */
export interface GoogleClaims {
  sub: string;
  email?: unknown;
  email_verified?: unknown;
}

export interface AuthorizationRequest {
  /** This server's URL, to which the provider sends the browser back. */
  callbackUrl: string;
  state: string;
  nonce: string;
  codeChallenge: string;
}

export interface CodeExchange {
  callbackUrl: string;
  code: string;
  codeVerifier: string;
  expectedNonce: string;
}

export interface GoogleProvider {
  /** True if an authorization code may be relayed to `redirectUri`. */
  isAppRedirectUri(redirectUri: string): boolean;
  createAuthorizationUrl(request: AuthorizationRequest): Promise<URL>;
  /** Resolves with null if the code or its ID token is refused; rejects if the provider fails. */
  exchangeCode(exchange: CodeExchange): Promise<GoogleClaims | null>;
}
