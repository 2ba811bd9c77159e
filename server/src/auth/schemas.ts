import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './passwords.ts';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine((email) => z.regexes.email.test(email), 'Invalid email address')
  .describe('Case and surrounding spaces are ignored.');

/** Keyboards encode an accented letter as one code point or as two; both must match. */
export const passwordSchema = z.string().normalize('NFC');

export const newPasswordSchema = passwordSchema.describe(
  `${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} code points, and not a common password.`,
);

export const emailCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replaceAll(/\D/g, ''))
  .describe('The emailed code. Characters other than digits are ignored.');

export const keepGuestConversionsSchema = z
  .boolean()
  .optional()
  .describe(
    "With a guest's bearer token: true, the default, moves the guest's " +
      'conversions to the account, and false erases them.',
  );

export const sessionSchema = z.object({ token: z.string() });
