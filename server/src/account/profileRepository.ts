import type { Database } from '../database/pool.ts';
import type { Target } from '../formula/dialect.ts';
import type { Language } from '../formula/notation.ts';
import { ApiError } from '../http/ApiError.ts';

export function createDeletedAccountError(): ApiError {
  return new ApiError('unauthorized', 'The account of the bearer token was deleted');
}

export async function insertGuestProfile(
  database: Database,
  profile: { id: string; locale: Language },
): Promise<void> {
  await database.query('INSERT INTO profiles (id, locale) VALUES ($1, $2)', [
    profile.id,
    profile.locale,
  ]);
}

export async function updatePreferences(
  database: Database,
  userId: string,
  preferences: { locale?: Language; lastTarget?: Target },
): Promise<void> {
  await database.query(
    `UPDATE profiles SET locale = coalesce($2, locale), last_target = coalesce($3, last_target)
     WHERE id = $1`,
    [userId, preferences.locale, preferences.lastTarget],
  );
}

/**
 * Blocks the deletion of the account until the transaction ends, and throws `unauthorized` if it is
 * already deleted. A transaction calls this first, so that it cannot deadlock with the cascade.
 */
export async function lockProfile(database: Database, userId: string): Promise<void> {
  const { rowCount } = await database.query('SELECT FROM profiles WHERE id = $1 FOR KEY SHARE', [
    userId,
  ]);
  if (!rowCount) throw createDeletedAccountError();
}
