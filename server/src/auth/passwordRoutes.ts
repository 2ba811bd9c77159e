import { z } from 'zod';
import { runTransaction } from '../database/transaction.ts';
import { defineRoute } from '../http/defineRoute.ts';
import { consumeRateLimit } from '../http/rateLimits.ts';
import { redeemEmailCode, sendEmailCode } from './emailCodes.ts';
import { findMemberByEmail, replacePasswordHash, unlinkIdentities } from './memberRepository.ts';
import { createInvalidCredentialsError } from './members.ts';
import { checkPasswordStrength, hashSecret, verifySecret } from './passwords.ts';
import { emailCodeSchema, emailSchema, newPasswordSchema, passwordSchema } from './schemas.ts';
import { revokeUserSessions } from './sessions.ts';
import { resetSignInThrottle } from './throttling.ts';

const requestPasswordResetRoute = defineRoute({
  operationId: 'requestPasswordReset',
  method: 'post',
  path: '/auth/password-reset',
  summary: 'Mails a reset code. The response is the same for an unknown email',
  authentication: 'none',
  body: z.object({ email: emailSchema }),
  errorCodes: ['rate_limited'],
  async handleRequest({ body: { email }, clientAddress, language }, dependencies) {
    await sendEmailCode(dependencies, { email, clientAddress, purpose: 'passwordReset' }, language);
  },
});

const confirmPasswordResetRoute = defineRoute({
  operationId: 'confirmPasswordReset',
  method: 'post',
  path: '/auth/password-reset/confirm',
  summary: 'Sets a new password, and revokes every session and linked identity',
  authentication: 'none',
  body: z.object({ email: emailSchema, code: emailCodeSchema, newPassword: newPasswordSchema }),
  errorCodes: ['invalid_code', 'weak_password', 'rate_limited'],
  async handleRequest({ body: { email, code, newPassword }, clientAddress }, dependencies) {
    checkPasswordStrength(newPassword);
    const request = { email, code, clientAddress, purpose: 'passwordReset' } as const;
    await redeemEmailCode(dependencies, request, async (transaction, member) => {
      await replacePasswordHash(transaction, member, await hashSecret(newPassword));
      // Whoever registered this email before its owner must keep no access.
      await unlinkIdentities(transaction, member.id);
      await revokeUserSessions(transaction, member.id);
    });
    await resetSignInThrottle(dependencies, request);
  },
});

const changePasswordRoute = defineRoute({
  operationId: 'changePassword',
  method: 'post',
  path: '/me/password',
  summary: 'Changes the password, and revokes every other session',
  authentication: 'required',
  body: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
  errorCodes: ['invalid_credentials', 'weak_password', 'rate_limited'],
  async handleRequest({ user, body }, dependencies) {
    const { database } = dependencies;
    checkPasswordStrength(body.newPassword);
    const subject = { key: user.id, userId: user.id };
    await consumeRateLimit(dependencies, 'passwordChangesPerUser', subject);

    const member = await findMemberByEmail(database, user.email);
    const isPasswordCorrect = await verifySecret(member?.passwordHash, body.currentPassword);
    if (member?.id !== user.id || !isPasswordCorrect) throw createInvalidCredentialsError();

    const newPasswordHash = await hashSecret(body.newPassword);
    await runTransaction(database, async (transaction) => {
      const wasReplaced = await replacePasswordHash(transaction, member, newPasswordHash);
      if (!wasReplaced) throw createInvalidCredentialsError();
      await revokeUserSessions(transaction, user.id, user.tokenHash);
    });
  },
});

export const passwordRoutes = [
  requestPasswordResetRoute,
  confirmPasswordResetRoute,
  changePasswordRoute,
];
