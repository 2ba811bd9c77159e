import { calculatePKCECodeChallenge } from 'openid-client';
import { z } from 'zod';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { consumeRateLimit, createAddressSubject } from '../../http/rateLimits.ts';
import { describeError } from '../../logging.ts';
import { findMemberByGoogleSubject } from '../memberRepository.ts';
import { registerMember, signInMember } from '../members.ts';
import { emailSchema, keepGuestConversionsSchema, sessionSchema } from '../schemas.ts';
import { GOOGLE_CALLBACK_PATH } from './browserRouter.ts';
import type { CodeExchange, GoogleClaims } from './GoogleProvider.ts';

async function getVerifiedClaims(
  { googleProvider, logger }: ServerDependencies,
  exchange: CodeExchange,
): Promise<GoogleClaims> {
  if (!googleProvider) throw new ApiError('unavailable', 'Google sign-in is not configured');
  const claims = await googleProvider.exchangeCode(exchange).catch((error: unknown) => {
    logger.error({ error: describeError(error) }, 'Google code exchange failed');
    throw new ApiError('unavailable', 'The exchange of code with Google failed');
  });
  if (!claims) throw new ApiError('invalid_code', 'code, codeVerifier or the ID token is invalid');
  return claims;
}

export const googleSignInRoute = defineRoute({
  operationId: 'signInWithGoogle',
  method: 'post',
  path: '/auth/google',
  summary: 'Signs in or up with the code from a PKCE request to GET /auth/google/start',
  authentication: 'optional',
  body: z.object({
    code: z.string().min(1).max(2000),
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
    keepGuestConversions: keepGuestConversionsSchema,
  }),
  response: sessionSchema,
  errorCodes: [
    'invalid_code',
    'invalid_credentials',
    'unverified_email',
    'already_registered',
    'rate_limited',
    'unavailable',
  ],
  async handleRequest(
    { user: currentUser, body, language, clientAddress, publicUrl },
    dependencies,
  ) {
    const { database } = dependencies;
    const { code, codeVerifier, keepGuestConversions } = body;
    await consumeRateLimit(dependencies, 'signInsPerAddress', createAddressSubject(clientAddress));

    const claims = await getVerifiedClaims(dependencies, {
      callbackUrl: publicUrl + GOOGLE_CALLBACK_PATH,
      code,
      codeVerifier,
      expectedNonce: await calculatePKCECodeChallenge(codeVerifier),
    });
    const { data: email } = emailSchema.safeParse(claims.email);
    if (!email || claims.email_verified !== true) {
      throw new ApiError('unverified_email', 'The ID token has no verified email');
    }

    // Only the subject identifies an account: an equal email gives `already_registered`.
    const member = await findMemberByGoogleSubject(database, claims.sub);
    const registration = { language, email, passwordHash: null, googleSubject: claims.sub };
    const token = member
      ? await signInMember(database, { currentUser, member, keepGuestConversions })
      : await registerMember(database, { currentUser, keepGuestConversions, ...registration });
    return { token };
  },
});
