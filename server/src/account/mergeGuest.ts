import type pg from 'pg';
import { eraseAccount } from './eraseAccount.ts';

interface GuestMerge {
  guestId: string;
  memberId: string;
  keepGuestConversions: boolean;
}

/** The subscription that lasts longer stays; the store can restore the other one. */
async function moveEntitlement(
  transaction: pg.PoolClient,
  { guestId, memberId }: GuestMerge,
): Promise<void> {
  await transaction.query(
    `DELETE FROM entitlements WHERE user_id IN (
       SELECT user_id FROM entitlements WHERE user_id IN ($1, $2)
       ORDER BY expires_at DESC NULLS LAST OFFSET 1)`,
    [guestId, memberId],
  );
  await transaction.query(
    'UPDATE entitlements SET user_id = $2, updated_at = now() WHERE user_id = $1',
    [guestId, memberId],
  );
}

/**
 * Ends a guest who signs in to an existing account; the caller holds locks on both profiles.
 * The guest never stays behind, since nobody could reach or delete its data once the device has
 * replaced its token. The subscription and the usage move even if the conversions are erased.
 */
export async function mergeGuest(transaction: pg.PoolClient, merge: GuestMerge): Promise<void> {
  const { guestId, memberId } = merge;
  if (merge.keepGuestConversions) {
    // A request id is unique only within one user, and a lease belongs to a request of the guest.
    await transaction.query(
      `UPDATE conversions SET user_id = $2, request_id = NULL, explanation_lease_expires_at = NULL
       WHERE user_id = $1`,
      [guestId, memberId],
    );
  }
  await transaction.query(
    `INSERT INTO daily_usage (user_id, day, count)
     SELECT $2, day, count FROM daily_usage WHERE user_id = $1
     ON CONFLICT (user_id, day) DO UPDATE SET count = daily_usage.count + excluded.count`,
    [guestId, memberId],
  );
  await moveEntitlement(transaction, merge);
  await eraseAccount(transaction, guestId);
}
