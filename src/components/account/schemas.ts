import { z } from 'zod/v3';

// The server enforces the same rules, and also refuses common passwords.
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const CODE_LENGTH = 8;

/** Counts as the server does: code points in NFC, spaces included. */
function getPasswordLength(password: string): number {
  return [...password.normalize('NFC')].length;
}

// Each message is a key under `account.errors`.

const emailSchema = z.string().trim().email('invalid_email').max(MAX_EMAIL_LENGTH, 'invalid_email');

const currentPasswordSchema = z.string().min(1, 'missing_password');

const newPasswordSchema = z
  .string()
  .refine((password) => getPasswordLength(password) >= MIN_PASSWORD_LENGTH, 'too_short')
  .refine((password) => getPasswordLength(password) <= MAX_PASSWORD_LENGTH, 'too_long');

const codeSchema = z
  .string()
  .transform((code) => code.normalize('NFKC').replace(/\D/g, ''))
  .refine((digits) => digits.length === CODE_LENGTH, 'incomplete_code');

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmationSchema = z.object({
  code: codeSchema,
  newPassword: newPasswordSchema,
});
export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
