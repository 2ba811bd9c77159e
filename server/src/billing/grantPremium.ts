import type pg from 'pg';
import { lockProfile } from '../account/profileRepository.ts';
import { runTransaction } from '../database/transaction.ts';
import type { VerifiedSubscription } from './PurchaseVerifier.ts';

type StoredEntitlement = Pick<VerifiedSubscription, 'source' | 'expiresAt'>;

/**
 * Moves `subscription` to the user, taking it from any other account. If the user already has
 * another subscription that lasts longer, nothing changes. Returns the user's entitlement.
 */
export function grantPremium(
  pool: pg.Pool,
  userId: string,
  subscription: VerifiedSubscription,
): Promise<StoredEntitlement> {
  const { source, subscriptionId, expiresAt } = subscription;
  return runTransaction(pool, async (transaction) => {
    await lockProfile(transaction, userId);
    // Serializes accounts that restore the same subscription at once.
    await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [subscriptionId]);

    const { rows: longerEntitlements } = await transaction.query<StoredEntitlement>(
      `SELECT source, expires_at AS "expiresAt" FROM entitlements
       WHERE user_id = $1 AND (source, subscription_id) <> ($2, $3) AND expires_at > $4`,
      [userId, source, subscriptionId, expiresAt],
    );
    if (longerEntitlements[0]) return longerEntitlements[0];

    await transaction.query('DELETE FROM entitlements WHERE source = $1 AND subscription_id = $2', [
      source,
      subscriptionId,
    ]);
    await transaction.query(
      `INSERT INTO entitlements (user_id, tier, source, subscription_id, expires_at)
       VALUES ($1, 'premium', $2, $3, $4)
       ON CONFLICT (user_id) DO UPDATE SET
         tier = 'premium', source = $2, subscription_id = $3, expires_at = $4, updated_at = now()`,
      [userId, source, subscriptionId, expiresAt],
    );
    return subscription;
  });
}
