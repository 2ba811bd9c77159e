import { z } from 'zod';
import type { Database } from '../database/pool.ts';

export const dataSummarySchema = z
  .object({ conversionCount: z.int(), explanationCount: z.int(), sharedLinkCount: z.int() })
  .meta({ id: 'DataSummary' });

type DataSummary = z.infer<typeof dataSummarySchema>;

export async function getDataSummary(database: Database, userId: string): Promise<DataSummary> {
  const { rows } = await database.query<DataSummary>(
    `SELECT count(*)::integer AS "conversionCount",
       count(explanation)::integer AS "explanationCount",
       count(share_slug)::integer AS "sharedLinkCount"
     FROM conversions WHERE user_id = $1 AND deleted_at IS NULL`,
    [userId],
  );
  return rows[0] as DataSummary;
}
