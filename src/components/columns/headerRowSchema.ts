import { z } from 'zod/v3';
import { countCharacters, MAX_COLUMN_COUNT, MAX_COLUMN_NAME_LENGTH } from '../../services/limits';
import { parseHeaderRow } from './parseHeaderRow';

/** The messages of the schema: keys under `convert.columns.errors`. */
export type HeaderRowError = 'noNames' | 'tooManyNames' | 'nameTooLong' | 'invalidStartColumn';

export const headerRowSchema = z.object({
  columnNames: z
    .string()
    .transform(parseHeaderRow)
    .refine((names) => names.length > 0, 'noNames')
    .refine((names) => names.length <= MAX_COLUMN_COUNT, 'tooManyNames')
    .refine(
      (names) => names.every((name) => countCharacters(name) <= MAX_COLUMN_NAME_LENGTH),
      'nameTooLong',
    ),
  startColumn: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{1,2}$/, 'invalidStartColumn'),
});

export type HeaderRowFields = z.input<typeof headerRowSchema>;
