import type { Database } from '../database/pool.ts';
import type { ExplanationStep } from '../generation/verifiedFormula.ts';
import type { ConversionKey } from './conversionRepository.ts';

/** Returns null if the conversion does not exist, and null `steps` if it has no explanation. */
export async function findExplanation(
  database: Database,
  { userId, conversionId }: ConversionKey,
): Promise<{ steps: ExplanationStep[] | null } | null> {
  const { rows } = await database.query<{ steps: ExplanationStep[] | null }>(
    `SELECT explanation AS steps FROM conversions
     WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [userId, conversionId],
  );
  return rows[0] ?? null;
}

/** Returns true if the caller is now the only one that may generate the explanation. */
export async function acquireExplanationLease(
  database: Database,
  { userId, conversionId }: ConversionKey,
  durationMs: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE conversions SET explanation_lease_expires_at = now() + make_interval(secs => $3)
     WHERE user_id = $1 AND id = $2 AND explanation IS NULL
       AND (explanation_lease_expires_at IS NULL OR explanation_lease_expires_at < now())`,
    [userId, conversionId, durationMs / 1000],
  );
  return rowCount === 1;
}

/** Stores `steps`, or nothing if generation failed. A stored explanation is never replaced. */
export async function releaseExplanationLease(
  database: Database,
  { userId, conversionId }: ConversionKey,
  steps: ExplanationStep[] | null,
): Promise<void> {
  await database.query(
    `UPDATE conversions
     SET explanation = coalesce(explanation, $3), explanation_lease_expires_at = NULL
     WHERE user_id = $1 AND id = $2`,
    [userId, conversionId, steps && JSON.stringify(steps)],
  );
}
