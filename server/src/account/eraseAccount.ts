import type pg from 'pg';
import { deleteEmailCounters } from '../http/rateLimits.ts';
import { createDeletedAccountError } from './profileRepository.ts';

/**
 * Erases everything that belongs to the user. Every table with a user's data references `profiles`
 * with ON DELETE CASCADE, and the same foreign keys refuse the writes of requests still in flight.
 * Throws `unauthorized` if a concurrent request has already erased or merged the account.
 */
export async function eraseAccount(transaction: pg.PoolClient, userId: string): Promise<void> {
  const { rows } = await transaction.query<{ email: string | null }>(
    'DELETE FROM profiles WHERE id = $1 RETURNING email',
    [userId],
  );
  const [profile] = rows;
  if (!profile) throw createDeletedAccountError();
  if (profile.email) await deleteEmailCounters(transaction, profile.email);
}
