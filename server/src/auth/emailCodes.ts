import { randomInt } from 'node:crypto';
import type pg from 'pg';
import { runTransaction } from '../database/transaction.ts';
import type { ServerDependencies } from '../dependencies.ts';
import type { Language } from '../formula/notation.ts';
import { ApiError } from '../http/ApiError.ts';
import { getTranslator } from '../i18n/translator.ts';
import { describeError } from '../logging.ts';
import type { Mail } from '../mail/Mailer.ts';
import { lockProfilesExclusively, type Member } from './memberRepository.ts';
import { hashSecret, verifySecret } from './passwords.ts';
import { throttleCodeUse, type EmailAttempt } from './throttling.ts';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;

export interface CodeRequest extends EmailAttempt {
  purpose: 'passwordReset' | 'accountDeletion';
}

function createCodeMail({ email, purpose }: CodeRequest, code: string, language: Language): Mail {
  const translate = getTranslator(language);
  const paragraphs = [
    translate(`mail.${purpose}.introduction`),
    code,
    translate('mail.validity', { minuteCount: CODE_LIFETIME_MINUTES }),
    translate(`mail.${purpose}.notRequested`),
  ];
  return {
    to: email,
    subject: translate(`mail.${purpose}.subject`),
    text: paragraphs.join('\n\n'),
  };
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code is wrong, expired or already used');
}

/** Mails a code that replaces any earlier one. An unknown email gets the same work and no mail. */
export async function sendEmailCode(
  dependencies: ServerDependencies,
  request: CodeRequest,
  language: Language,
): Promise<void> {
  const { database, mailer, logger } = dependencies;
  await throttleCodeUse(dependencies, 'codeRequests', request);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { rowCount } = await database.query(
    `INSERT INTO email_codes (user_id, purpose, code_hash, expires_at)
     SELECT id, $2, $3, now() + make_interval(mins => $4) FROM profiles
     WHERE email = $1 FOR KEY SHARE
     ON CONFLICT (user_id, purpose) DO UPDATE
       SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
    [request.email, request.purpose, await hashSecret(code), CODE_LIFETIME_MINUTES],
  );
  if (!rowCount) return;

  // Not awaited: the duration or failure of the delivery would reveal that the account exists.
  mailer.sendMail(createCodeMail(request, code, language)).catch((error: unknown) => {
    logger.error({ error: describeError(error) }, 'mail delivery failed');
  });
}

/** Consumes the code and runs `applyAction` in one transaction, or throws `invalid_code`. */
export async function redeemEmailCode(
  dependencies: ServerDependencies,
  request: CodeRequest & { code: string },
  applyAction: (transaction: pg.PoolClient, member: Member) => Promise<void>,
): Promise<void> {
  const { database } = dependencies;
  await throttleCodeUse(dependencies, 'codeAttempts', request);

  const { rows } = await database.query<{ userId: string; codeHash: string }>(
    `SELECT user_id AS "userId", code_hash AS "codeHash"
     FROM email_codes JOIN profiles ON id = user_id
     WHERE email = $1 AND purpose = $2 AND expires_at > now()`,
    [request.email, request.purpose],
  );
  const [storedCode] = rows;
  const isCodeCorrect = await verifySecret(storedCode?.codeHash, request.code);
  if (!storedCode || !isCodeCorrect) throw createInvalidCodeError();

  await runTransaction(database, async (transaction) => {
    const [member] = await lockProfilesExclusively(transaction, [storedCode.userId]);
    const { rowCount } = await transaction.query(
      'DELETE FROM email_codes WHERE user_id = $1 AND code_hash = $2',
      [storedCode.userId, storedCode.codeHash],
    );
    if (!member || !rowCount) throw createInvalidCodeError();
    await applyAction(transaction, member);
  });
}
