// The version 3 API is a fifth of the size of version 4 in the bundle.
import { z } from 'zod/v3';
import { LANGUAGES } from '../i18n/languages';
import type { Conversion, Me } from '../services/api/schema';
import type { CachedConversion, CacheState } from './cacheSlice';
import type { DraftState } from './draftSlice';
import { EXCEL_VERSIONS, SEPARATOR_STYLES, TARGETS, type Preferences } from './preferencesSlice';

/** Checks the fields of a server response that the tabs read at start-up, and keeps the others. */
function createResponseSchema<Response>(shape: z.ZodRawShape): z.ZodType<Response> {
  const schema = z.object(shape);
  return z.custom<Response>((value) => schema.safeParse(value).success);
}

const meSchema = createResponseSchema<Me>({
  email: z.string().nullable(),
  lastTarget: z.enum(TARGETS),
  entitlement: z.object({ expiresAt: z.string().datetime().nullable() }),
  usage: z.object({ remainingCount: z.number().nullable(), renewsAt: z.string().datetime() }),
});

const conversionSchema = createResponseSchema<Conversion>({
  id: z.string(),
  description: z.string(),
  formula: z.string(),
  target: z.enum(TARGETS),
  tokens: z.custom(Array.isArray),
  createdAt: z.string().datetime(),
});

export const cacheSchema: z.ZodType<CacheState> = z.object({
  me: meSchema.nullable(),
  entries: z
    .array(createResponseSchema<CachedConversion>({ conversion: conversionSchema }))
    .nullable(),
  hasHiddenConversions: z.boolean(),
});

export const draftSchema: z.ZodType<DraftState> = z.object({
  description: z.string(),
  isEdited: z.boolean(),
  headerRow: z.object({ columnNames: z.array(z.string()), startColumn: z.string() }).nullable(),
  unansweredRequest: z.object({ inputKey: z.string(), requestId: z.string() }).nullable(),
});

export const preferencesSchema: z.ZodType<Preferences> = z.object({
  target: z.enum(TARGETS).nullable(),
  excelVersion: z.enum(EXCEL_VERSIONS),
  separatorStyle: z.enum(SEPARATOR_STYLES).nullable(),
  functionLanguage: z.enum(LANGUAGES).nullable(),
  language: z.enum(LANGUAGES).nullable(),
});
