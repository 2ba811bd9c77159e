import { randomInt } from 'node:crypto';
import {
  CONVERSION_COLUMNS,
  type ConversionKey,
  type StoredConversion,
} from '../conversions/conversionRepository.ts';
import type { Database } from '../database/pool.ts';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const SLUG_LENGTH = 10;
const SLUG_PATTERN = new RegExp(`^[${SLUG_ALPHABET}]{${SLUG_LENGTH}}$`);

function generateSlug(): string {
  const pickCharacter = (): string => SLUG_ALPHABET.charAt(randomInt(SLUG_ALPHABET.length));
  return Array.from({ length: SLUG_LENGTH }, pickCharacter).join('');
}

/** Returns the conversion's slug, created on the first call, or null if it does not exist. */
export async function ensureShareSlug(
  database: Database,
  { userId, conversionId }: ConversionKey,
): Promise<string | null> {
  // A single statement, so concurrent calls agree on one slug.
  const { rows } = await database.query<{ slug: string }>(
    `UPDATE conversions SET share_slug = coalesce(share_slug, $3)
     WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL
     RETURNING share_slug AS slug`,
    [userId, conversionId, generateSlug()],
  );
  return rows[0]?.slug ?? null;
}

/** `slug` may be any text: a truncated or altered link is a dead link, not a bad request. */
export async function findSharedConversion(
  database: Database,
  slug: string,
): Promise<StoredConversion | null> {
  if (!SLUG_PATTERN.test(slug)) return null;
  const { rows } = await database.query<StoredConversion>({
    name: 'find-shared-conversion',
    text: `SELECT ${CONVERSION_COLUMNS} FROM conversions
           WHERE share_slug = $1 AND deleted_at IS NULL`,
    values: [slug],
  });
  return rows[0] ?? null;
}
