import { z } from 'zod';
import type { AuthenticatedUser } from '../auth/authenticate.ts';
import type { Database } from '../database/pool.ts';
import { ApiError } from '../http/ApiError.ts';
import {
  CONVERSION_COLUMNS,
  findConversion,
  type StoredConversion,
} from './conversionRepository.ts';
import { toSearchPattern } from './searchText.ts';

export const FREE_HISTORY_LIMIT = 10;
const PAGE_SIZE = 20;

/** The sort key of a conversion in the history. */
type HistoryPosition = Pick<StoredConversion, 'createdAt' | 'id'>;

interface HistoryQuery {
  cursor?: HistoryPosition;
  search?: string;
}

interface HistoryPage {
  conversions: StoredConversion[];
  nextCursor: string | null;
  hasHiddenConversions: boolean;
}

/** A cursor is the creation time in milliseconds and the id of a page's last conversion. */
export const cursorSchema = z
  .string()
  .regex(/^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
  .transform((cursor): HistoryPosition => {
    const [milliseconds, id = ''] = cursor.split('_');
    return { createdAt: new Date(Number(milliseconds)), id };
  });

function formatCursor({ createdAt, id }: HistoryPosition): string {
  return `${createdAt.getTime()}_${id}`;
}

/** Returns the newest conversion that the user's plan hides, or null if it hides none. */
async function findFirstHiddenPosition(
  database: Database,
  user: AuthenticatedUser,
): Promise<HistoryPosition | null> {
  if (user.isPremium) return null;
  const { rows } = await database.query<HistoryPosition>(
    `SELECT created_at AS "createdAt", id FROM conversions
     WHERE user_id = $1 AND deleted_at IS NULL
     ORDER BY created_at DESC, id DESC OFFSET $2 LIMIT 1`,
    [user.id, FREE_HISTORY_LIMIT],
  );
  return rows[0] ?? null;
}

export async function listHistoryPage(
  database: Database,
  user: AuthenticatedUser,
  { cursor, search }: HistoryQuery,
): Promise<HistoryPage> {
  const firstHidden = await findFirstHiddenPosition(database, user);
  // The statement is unnamed, so it is planned with its values and an unused condition is dropped.
  // The subquery reads only indexed columns, so a search does not visit rows that do not match.
  const { rows } = await database.query<StoredConversion>(
    `SELECT ${CONVERSION_COLUMNS} FROM conversions
     WHERE id = ANY (ARRAY(
       SELECT id FROM conversions
       WHERE user_id = $1 AND deleted_at IS NULL
         AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
         AND ($4::timestamptz IS NULL OR (created_at, id) > ($4, $5::uuid))
         AND ($6::text IS NULL OR search_text LIKE $6)
       ORDER BY created_at DESC, id DESC LIMIT $7
     ))
     ORDER BY created_at DESC, id DESC`,
    [
      user.id,
      cursor?.createdAt,
      cursor?.id,
      firstHidden?.createdAt,
      firstHidden?.id,
      search ? toSearchPattern(search) : null,
      PAGE_SIZE + 1,
    ],
  );
  const conversions = rows.slice(0, PAGE_SIZE);
  const lastConversion = conversions.at(-1);
  return {
    conversions,
    nextCursor: lastConversion && rows.length > PAGE_SIZE ? formatCursor(lastConversion) : null,
    hasHiddenConversions: firstHidden !== null,
  };
}

export function createNotFoundError(conversionId: string): ApiError {
  return new ApiError('not_found', `conversionId ${conversionId} not found`);
}

/** Throws `not_found`, or `premium_required` if the free plan hides the conversion. */
export async function getVisibleConversion(
  database: Database,
  user: AuthenticatedUser,
  conversionId: string,
): Promise<StoredConversion> {
  const conversion = await findConversion(database, { userId: user.id, conversionId });
  if (!conversion) throw createNotFoundError(conversionId);
  if (user.isPremium) return conversion;

  const { conversions } = await listHistoryPage(database, user, {});
  if (conversions.some(({ id }) => id === conversion.id)) return conversion;
  throw new ApiError(
    'premium_required',
    `conversionId ${conversionId} is older than the newest ${FREE_HISTORY_LIMIT}`,
  );
}
