import { z } from 'zod';
import { diagnosticSummarySchema } from '../generation/verifiedFormula.ts';

export const ERROR_STATUSES = {
  invalid: 400,
  invalid_credentials: 400,
  invalid_code: 400,
  invalid_receipt: 400,
  weak_password: 400,
  already_registered: 400,
  unverified_email: 400,
  rephrase: 400,
  unauthorized: 401,
  premium_required: 403,
  not_found: 404,
  payload_too_large: 413,
  daily_limit: 429,
  rate_limited: 429,
  internal_error: 500,
  generation_failed: 502,
  unavailable: 503,
  generation_timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string().describe('Technical English; clients translate `code` instead.'),
    details: z
      .object({
        unrecognizedText: z.string().optional(),
        ambiguousText: z.string().optional(),
        suggestion: z.string().optional(),
        question: z.string().optional(),
        diagnostics: z.array(diagnosticSummarySchema).optional(),
      })
      .optional()
      .describe('With `rephrase`.'),
    renewsAt: z.iso.datetime().optional().describe('With `daily_limit`.'),
    retryAfterSeconds: z.int().optional().describe('With `rate_limited`.'),
    reason: z
      .enum(['too_short', 'too_long', 'too_common'])
      .optional()
      .describe('With `weak_password`.'),
  })
  .meta({ id: 'ApiError' });

type ErrorFields = Omit<z.infer<typeof errorBodySchema>, 'code' | 'message'>;

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields: ErrorFields = {},
  ) {
    super(message);
  }
}
