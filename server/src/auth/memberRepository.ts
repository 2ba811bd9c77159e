import pg from 'pg';
import type { Database } from '../database/pool.ts';
import { ApiError } from '../http/ApiError.ts';

const EMAIL_CONSTRAINT = 'profiles_email_key';

export interface Member {
  id: string;
  passwordHash: string | null;
}

const MEMBER_COLUMNS = 'id, password_hash AS "passwordHash"';

export async function findMemberByEmail(
  database: Database,
  email: string | null,
): Promise<Member | null> {
  const { rows } = await database.query<Member>(
    `SELECT ${MEMBER_COLUMNS} FROM profiles WHERE email = $1`,
    [email],
  );
  return rows[0] ?? null;
}

export async function findMemberByGoogleSubject(
  database: Database,
  subject: string,
): Promise<Member | null> {
  const { rows } = await database.query<Member>(
    `SELECT ${MEMBER_COLUMNS} FROM linked_identities JOIN profiles ON id = user_id
     WHERE provider = 'google' AND subject = $1`,
    [subject],
  );
  return rows[0] ?? null;
}

export async function linkGoogleSubject(
  database: Database,
  userId: string,
  subject: string,
): Promise<void> {
  await database.query(
    `INSERT INTO linked_identities (provider, subject, user_id) VALUES ('google', $1, $2)`,
    [subject, userId],
  );
}

export async function unlinkIdentities(database: Database, userId: string): Promise<void> {
  await database.query('DELETE FROM linked_identities WHERE user_id = $1', [userId]);
}

/** Returns false if the profile is no longer a guest. Throws `already_registered`. */
export async function upgradeGuest(
  database: Database,
  member: Member & { email: string },
): Promise<boolean> {
  try {
    const { rowCount } = await database.query(
      `UPDATE profiles SET is_guest = false, email = $2, password_hash = $3
       WHERE id = $1 AND is_guest`,
      [member.id, member.email, member.passwordHash],
    );
    return rowCount === 1;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === EMAIL_CONSTRAINT) {
      throw new ApiError('already_registered', 'email already has an account');
    }
    throw error;
  }
}

/** Returns false if the member was deleted, or its password changed, since it was read. */
export async function replacePasswordHash(
  database: Database,
  member: Member,
  newPasswordHash: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE profiles SET password_hash = $3
     WHERE id = $1 AND password_hash IS NOT DISTINCT FROM $2`,
    [member.id, member.passwordHash, newPasswordHash],
  );
  return rowCount === 1;
}

/** Locks the profiles that still exist, in id order so that concurrent calls cannot deadlock. */
export async function lockProfilesExclusively(
  transaction: pg.PoolClient,
  userIds: string[],
): Promise<(Member & { isGuest: boolean })[]> {
  const { rows } = await transaction.query<Member & { isGuest: boolean }>(
    `SELECT ${MEMBER_COLUMNS}, is_guest AS "isGuest" FROM profiles
     WHERE id = ANY($1) ORDER BY id FOR UPDATE`,
    [userIds],
  );
  return rows;
}
