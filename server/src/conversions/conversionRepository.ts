import type { Database } from '../database/pool.ts';
import type { ExcelVersion, Target } from '../formula/dialect.ts';
import type { FormulaDetails } from '../generation/verifiedFormula.ts';
import { toSearchText } from './searchText.ts';

/** How long a deleted conversion can be restored before the purge erases it. */
export const UNDO_PERIOD_MINUTES = 10;

export interface StoredConversion {
  id: string;
  description: string;
  target: Target;
  excelVersion: ExcelVersion;
  formula: string;
  details: FormulaDetails;
  createdAt: Date;
}

export interface ConversionKey {
  userId: string;
  conversionId: string;
}

export type NewConversion = Omit<StoredConversion, 'id' | 'createdAt'> & {
  userId: string;
  requestId?: string;
};

export const CONVERSION_COLUMNS = `id, description, target, excel_version AS "excelVersion",
  formula, details, created_at AS "createdAt"`;

/** Returns null if the user already has a conversion with this `requestId`. */
export async function insertConversion(
  database: Database,
  conversion: NewConversion,
): Promise<StoredConversion | null> {
  const { userId, requestId, description, target, excelVersion, formula, details } = conversion;
  const searchText = toSearchText(description, formula);
  const { rows } = await database.query<Pick<StoredConversion, 'id' | 'createdAt'>>(
    `INSERT INTO conversions
       (user_id, request_id, description, target, excel_version, formula, search_text, details)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (user_id, request_id) DO NOTHING
     RETURNING id, created_at AS "createdAt"`,
    [userId, requestId, description, target, excelVersion, formula, searchText, details],
  );
  return rows[0] ? { ...conversion, ...rows[0] } : null;
}

export async function findConversion(
  database: Database,
  { userId, conversionId }: ConversionKey,
): Promise<StoredConversion | null> {
  const { rows } = await database.query<StoredConversion>(
    `SELECT ${CONVERSION_COLUMNS} FROM conversions
     WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [userId, conversionId],
  );
  return rows[0] ?? null;
}

export async function findConversionByRequestId(
  database: Database,
  userId: string,
  requestId: string,
): Promise<StoredConversion | null> {
  const { rows } = await database.query<StoredConversion>(
    `SELECT ${CONVERSION_COLUMNS} FROM conversions WHERE user_id = $1 AND request_id = $2`,
    [userId, requestId],
  );
  return rows[0] ?? null;
}

/** Returns false if the user has no such conversion. A repeat keeps the first deletion time. */
export async function markConversionDeleted(
  database: Database,
  { userId, conversionId }: ConversionKey,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE conversions SET deleted_at = coalesce(deleted_at, now())
     WHERE user_id = $1 AND id = $2`,
    [userId, conversionId],
  );
  return rowCount === 1;
}

/** Returns false if the user has no such conversion or its undo period is over. */
export async function restoreConversion(
  database: Database,
  { userId, conversionId }: ConversionKey,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE conversions SET deleted_at = NULL
     WHERE user_id = $1 AND id = $2
       AND (deleted_at IS NULL OR deleted_at > now() - make_interval(mins => $3))`,
    [userId, conversionId, UNDO_PERIOD_MINUTES],
  );
  return rowCount === 1;
}
