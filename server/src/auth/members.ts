import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { mergeGuest } from '../account/mergeGuest.ts';
import { insertGuestProfile } from '../account/profileRepository.ts';
import { runTransaction } from '../database/transaction.ts';
import type { Language } from '../formula/notation.ts';
import { ApiError } from '../http/ApiError.ts';
import type { AuthenticatedUser } from './authenticate.ts';
import {
  linkGoogleSubject,
  lockProfilesExclusively,
  upgradeGuest,
  type Member,
} from './memberRepository.ts';
import { createSession, revokeUserSessions } from './sessions.ts';

interface Registration {
  /** The bearer of the request, if any. Only a guest affects the result. */
  currentUser: AuthenticatedUser | null;
  language: Language;
  email: string;
  passwordHash: string | null;
  googleSubject?: string;
  /** False if the user chose to discard them before knowing that the account would be new. */
  keepGuestConversions?: boolean;
}

interface SignIn {
  currentUser: AuthenticatedUser | null;
  /** As read when the credentials were verified. */
  member: Member;
  keepGuestConversions?: boolean;
}

export function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'The credentials match no account');
}

function createEndedGuestError(): ApiError {
  return new ApiError('unauthorized', 'The guest of the bearer token signed in or was deleted');
}

/** Creates a member and returns its token. A guest keeps its id and data, and loses its token. */
export function registerMember(pool: pg.Pool, registration: Registration): Promise<string> {
  const { currentUser, language, email, passwordHash, googleSubject } = registration;
  const id = currentUser?.isGuest ? currentUser.id : randomUUID();

  return runTransaction(pool, async (transaction) => {
    if (!currentUser?.isGuest) await insertGuestProfile(transaction, { id, locale: language });
    const wasUpgraded = await upgradeGuest(transaction, { id, email, passwordHash });
    if (!wasUpgraded) throw createEndedGuestError();

    if (registration.keepGuestConversions === false) {
      await transaction.query('DELETE FROM conversions WHERE user_id = $1', [id]);
    }
    if (googleSubject) await linkGoogleSubject(transaction, id, googleSubject);
    await revokeUserSessions(transaction, id);
    return createSession(transaction, { id, isGuest: false });
  });
}

/** Returns a new token for a member whose credentials are verified, and merges a guest into it. */
export function signInMember(pool: pg.Pool, signIn: SignIn): Promise<string> {
  const { currentUser, member, keepGuestConversions = true } = signIn;
  const guestId = currentUser?.isGuest ? currentUser.id : null;

  return runTransaction(pool, async (transaction) => {
    const userIds = guestId ? [member.id, guestId] : [member.id];
    const profiles = await lockProfilesExclusively(transaction, userIds);
    // A deletion or a password reset may have committed since the credentials were verified.
    const lockedMember = profiles.find(({ id }) => id === member.id);
    if (lockedMember?.passwordHash !== member.passwordHash) throw createInvalidCredentialsError();

    if (guestId) {
      if (!profiles.some(({ isGuest }) => isGuest)) throw createEndedGuestError();
      await mergeGuest(transaction, { guestId, memberId: member.id, keepGuestConversions });
    }
    return createSession(transaction, { id: member.id, isGuest: false });
  });
}
