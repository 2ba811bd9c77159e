import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { insertGuestProfile } from '../account/profileRepository.ts';
import { runTransaction } from '../database/transaction.ts';
import { defineRoute } from '../http/defineRoute.ts';
import { consumeRateLimit, createAddressSubject } from '../http/rateLimits.ts';
import { findMemberByEmail } from './memberRepository.ts';
import { createInvalidCredentialsError, registerMember, signInMember } from './members.ts';
import { checkPasswordStrength, hashSecret, verifySecret } from './passwords.ts';
import {
  emailSchema,
  keepGuestConversionsSchema,
  newPasswordSchema,
  passwordSchema,
  sessionSchema,
} from './schemas.ts';
import { createSession, revokeSession } from './sessions.ts';
import { resetSignInThrottle, throttleSignIn } from './throttling.ts';

const createGuestRoute = defineRoute({
  operationId: 'createGuest',
  method: 'post',
  path: '/auth/guest',
  summary: 'Creates a guest and its session',
  authentication: 'none',
  response: sessionSchema,
  errorCodes: ['rate_limited'],
  async handleRequest({ language, clientAddress }, dependencies) {
    const subject = createAddressSubject(clientAddress);
    await consumeRateLimit(dependencies, 'guestCreationsPerAddress', subject);
    return runTransaction(dependencies.database, async (transaction) => {
      const id = randomUUID();
      await insertGuestProfile(transaction, { id, locale: language });
      return { token: await createSession(transaction, { id, isGuest: true }) };
    });
  },
});

const signUpRoute = defineRoute({
  operationId: 'signUp',
  method: 'post',
  path: '/auth/signup',
  summary: "Creates an account. With a guest's token, it keeps that guest's id and data",
  authentication: 'optional',
  body: z.object({ email: emailSchema, password: newPasswordSchema }),
  response: sessionSchema,
  errorCodes: ['weak_password', 'already_registered', 'rate_limited'],
  async handleRequest({ user, body, language, clientAddress }, dependencies) {
    checkPasswordStrength(body.password);
    await consumeRateLimit(dependencies, 'signUpsPerAddress', createAddressSubject(clientAddress));
    const token = await registerMember(dependencies.database, {
      currentUser: user,
      language,
      email: body.email,
      passwordHash: await hashSecret(body.password),
    });
    return { token };
  },
});

const signInRoute = defineRoute({
  operationId: 'signIn',
  method: 'post',
  path: '/auth/signin',
  summary: "Creates a session. With a guest's token, it merges that guest into the account",
  authentication: 'optional',
  body: z.object({
    email: emailSchema,
    password: passwordSchema,
    keepGuestConversions: keepGuestConversionsSchema,
  }),
  response: sessionSchema,
  errorCodes: ['invalid_credentials', 'rate_limited'],
  async handleRequest({ user, body, clientAddress }, dependencies) {
    const { database } = dependencies;
    const { email, password, keepGuestConversions } = body;
    await throttleSignIn(dependencies, { email, clientAddress });

    const member = await findMemberByEmail(database, email);
    const isPasswordCorrect = await verifySecret(member?.passwordHash, password);
    if (!member || !isPasswordCorrect) throw createInvalidCredentialsError();

    await resetSignInThrottle(dependencies, { email, clientAddress });
    const token = await signInMember(database, { currentUser: user, member, keepGuestConversions });
    return { token };
  },
});

const signOutRoute = defineRoute({
  operationId: 'signOut',
  method: 'post',
  path: '/auth/signout',
  summary: 'Revokes the session of the bearer token',
  authentication: 'required',
  handleRequest: ({ user }, { database }) => revokeSession(database, user.tokenHash),
});

export const authRoutes = [createGuestRoute, signUpRoute, signInRoute, signOutRoute];
