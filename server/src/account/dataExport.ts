import { Readable } from 'node:stream';
import type pg from 'pg';
import { z } from 'zod';
import { PURCHASE_SOURCES } from '../billing/PurchaseVerifier.ts';
import { CONVERSION_COLUMNS, type StoredConversion } from '../conversions/conversionRepository.ts';
import { EXCEL_VERSIONS } from '../formula/dialect.ts';
import { explanationStepSchema, formulaDetailsSchema } from '../generation/verifiedFormula.ts';
import { targetSchema } from '../http/schemas.ts';
import { createDeletedAccountError, lockProfile } from './profileRepository.ts';

const BATCH_SIZE = 100;

const timestampSchema = z.iso.datetime({ offset: true });

export const dataExportSchema = z
  .object({
    exportedAt: timestampSchema,
    profile: z.object({
      id: z.uuid(),
      email: z.string().nullable(),
      locale: z.string(),
      lastTarget: targetSchema,
      createdAt: timestampSchema,
    }),
    linkedIdentities: z.array(z.object({ provider: z.string(), subject: z.string() })),
    sessions: z.array(z.object({ createdAt: timestampSchema, expiresAt: timestampSchema })),
    subscriptions: z.array(
      z.object({
        source: z.enum(PURCHASE_SOURCES),
        subscriptionId: z.string(),
        expiresAt: timestampSchema.nullable(),
      }),
    ),
    dailyUsage: z.array(z.object({ day: z.iso.date(), count: z.int() })),
    conversions: z.array(
      z.object({
        id: z.uuid(),
        description: z.string(),
        target: targetSchema,
        excelVersion: z.enum(EXCEL_VERSIONS),
        formula: z.string().describe('With commas, decimal points and English function names.'),
        details: formulaDetailsSchema,
        createdAt: timestampSchema,
        explanation: z.array(explanationStepSchema).nullable(),
        shareUrl: z.url().nullable(),
      }),
    ),
  })
  .meta({ id: 'DataExport' });

type AccountData = Omit<z.infer<typeof dataExportSchema>, 'conversions'>;

async function getAccountData(pool: pg.Pool, userId: string): Promise<AccountData> {
  const { rows } = await pool.query<AccountData>(
    `SELECT to_json(now()) AS "exportedAt",
       json_build_object('id', id, 'email', email, 'locale', locale, 'lastTarget', last_target,
         'createdAt', created_at) AS profile,
       ARRAY(SELECT json_build_object('provider', provider, 'subject', subject)
         FROM linked_identities WHERE user_id = $1) AS "linkedIdentities",
       ARRAY(SELECT json_build_object('createdAt', created_at, 'expiresAt', expires_at)
         FROM sessions WHERE user_id = $1 ORDER BY created_at) AS sessions,
       ARRAY(SELECT json_build_object('source', source, 'subscriptionId', subscription_id,
           'expiresAt', expires_at)
         FROM entitlements WHERE user_id = $1) AS subscriptions,
       ARRAY(SELECT json_build_object('day', day, 'count', count)
         FROM daily_usage WHERE user_id = $1 ORDER BY day) AS "dailyUsage"
     FROM profiles WHERE id = $1`,
    [userId],
  );
  if (!rows[0]) throw createDeletedAccountError();
  return rows[0];
}

interface ExportRow extends Pick<StoredConversion, 'id' | 'createdAt'> {
  /** Serialized by PostgreSQL, so that the event loop neither decodes nor encodes it. */
  json: string;
}

/** One query for each batch, instead of a cursor: a slow reader holds no database connection. */
async function* readConversionBatches(
  pool: pg.Pool,
  userId: string,
  publicUrl: string,
): AsyncGenerator<ExportRow[]> {
  let lastRow: ExportRow | undefined;
  for (;;) {
    const { rows } = await pool.query<ExportRow>(
      `SELECT id, "createdAt", row_to_json(exported)::text AS json FROM (
         SELECT ${CONVERSION_COLUMNS}, explanation, $2 || share_slug AS "shareUrl" FROM conversions
         WHERE user_id = $1 AND deleted_at IS NULL
           AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4::uuid))
         ORDER BY created_at DESC, id DESC LIMIT $5
       ) AS exported
       ORDER BY "createdAt" DESC, id DESC`,
      [userId, `${publicUrl}/s/`, lastRow?.createdAt, lastRow?.id, BATCH_SIZE],
    );
    if (rows.length === 0) return;
    yield rows;
    lastRow = rows.at(-1);
  }
}

/** Returns the JSON text of `dataExportSchema`, with one conversion on each line, newest first. */
export async function createExportStream(
  pool: pg.Pool,
  userId: string,
  publicUrl: string,
): Promise<Readable> {
  const accountData = await getAccountData(pool, userId);

  async function* generateChunks(): AsyncGenerator<string> {
    const emptyDocument = JSON.stringify({ ...accountData, conversions: [] }, null, 2);
    const insertionIndex = emptyDocument.lastIndexOf(']');
    yield emptyDocument.slice(0, insertionIndex);

    let separator = '';
    for await (const batch of readConversionBatches(pool, userId, publicUrl)) {
      yield separator + batch.map(({ json }) => `\n    ${json}`).join(',');
      separator = ',';
    }
    // A deletion during the export must abort it: a closed document would pass for a complete one.
    await lockProfile(pool, userId);
    yield `\n  ${emptyDocument.slice(insertionIndex)}\n`;
  }

  return Readable.from(generateChunks(), { objectMode: false });
}
