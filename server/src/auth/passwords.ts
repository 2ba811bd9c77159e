import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { ApiError } from '../http/ApiError.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
const DUMMY_HASH = await hashSecret(randomUUID());

/** The library's defaults are argon2id with OWASP's parameters: 19 MiB, 2 passes, 1 lane. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret);
}

/** Without a `storedHash` it does the same work, so timing does not reveal that none exists. */
export function verifySecret(
  storedHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  return verify(storedHash ?? DUMMY_HASH, secret);
}

/** Throws `weak_password` with the reason. */
export function checkPasswordStrength(password: string): void {
  const length = [...password].length;
  const lengthMessage = `password length must be ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH}`;
  if (length < MIN_PASSWORD_LENGTH) {
    throw new ApiError('weak_password', lengthMessage, { reason: 'too_short' });
  }
  if (length > MAX_PASSWORD_LENGTH) {
    throw new ApiError('weak_password', lengthMessage, { reason: 'too_long' });
  }
  if (COMMON_PASSWORDS.has(password.trim().toLowerCase())) {
    throw new ApiError('weak_password', 'password is a common one', { reason: 'too_common' });
  }
}
