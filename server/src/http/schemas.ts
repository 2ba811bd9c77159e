import { z } from 'zod';
import { TARGETS } from '../formula/dialect.ts';

/** PostgreSQL's text type cannot store NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Trimmed text whose length is counted in code points, as PostgreSQL and the app count it. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains NUL or an unpaired surrogate')
    .refine((text) => {
      const length = [...text].length;
      return length >= minLength && length <= maxLength;
    }, `Length must be ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

export const targetSchema = z.enum(TARGETS).meta({ id: 'Target' });
