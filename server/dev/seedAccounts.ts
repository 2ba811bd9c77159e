import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { insertGuestProfile } from '../src/account/profileRepository.ts';
import { findMemberByEmail, upgradeGuest } from '../src/auth/memberRepository.ts';
import { hashSecret } from '../src/auth/passwords.ts';
import { grantPremium } from '../src/billing/grantPremium.ts';
import { GENERATION_TIMEOUT_MS } from '../src/conversions/aiCallContext.ts';
import { insertConversion, type NewConversion } from '../src/conversions/conversionRepository.ts';
import { runTransaction } from '../src/database/transaction.ts';
import type { ServerDependencies } from '../src/dependencies.ts';
import { CANONICAL_DIALECT, type Target } from '../src/formula/dialect.ts';
import type { FormulaEvaluator } from '../src/formula/evaluation/types.ts';
import { DEFAULT_NOTATION } from '../src/formula/notation.ts';
import { convertDescription } from '../src/generation/convertDescription.ts';
import { createGrammarGenerator } from '../src/generation/grammar/createGrammarGenerator.ts';
import seedHistory from './seedHistory.json' with { type: 'json' };
import testLogins from './testLogins.json' with { type: 'json' };

const HOUR_MS = 60 * 60 * 1000;
const YEAR_MS = 365 * 24 * HOUR_MS;

type Tier = keyof typeof testLogins;
type SeedEntry = (typeof seedHistory)[Tier][number];

/** Uses the grammar whatever AI_PROVIDER is, so that seeding is free and works offline. */
async function convertEntry(
  { description, target }: SeedEntry,
  evaluator: FormulaEvaluator,
): Promise<Omit<NewConversion, 'userId'>> {
  const dialect = { ...CANONICAL_DIALECT, target: target as Target };
  const result = await convertDescription(
    {
      description,
      dialect,
      notation: DEFAULT_NOTATION,
      columns: [],
      language: 'en',
      abortSignal: AbortSignal.timeout(GENERATION_TIMEOUT_MS),
      reserveAiCall: () => Promise.resolve(),
    },
    { generator: createGrammarGenerator(), evaluator },
  );
  if (result.status !== 'verified') {
    throw new Error(`seedHistory.json: the grammar refuses "${description}" for ${target}`);
  }
  return { description, ...dialect, formula: result.formula, details: result.details };
}

/** Returns the account's id. An account that exists is left as it is. */
async function ensureAccount(
  transaction: pg.PoolClient,
  tier: Tier,
  evaluator: FormulaEvaluator,
): Promise<string> {
  const { email, password } = testLogins[tier];
  // Instances that start together take turns.
  await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [email]);
  const existingMember = await findMemberByEmail(transaction, email);
  if (existingMember) return existingMember.id;

  const userId = randomUUID();
  await insertGuestProfile(transaction, { id: userId, locale: 'en' });
  await upgradeGuest(transaction, { id: userId, email, passwordHash: await hashSecret(password) });
  for (const entry of seedHistory[tier]) {
    const conversion = { ...(await convertEntry(entry, evaluator)), userId };
    const storedConversion = await insertConversion(transaction, conversion);
    await transaction.query('UPDATE conversions SET created_at = $2 WHERE id = $1', [
      storedConversion?.id,
      new Date(Date.now() - entry.hoursAgo * HOUR_MS),
    ]);
  }
  return userId;
}

/** Adds the missing accounts of testLogins.json, and renews the premium one for a year. */
export async function seedAccounts({ database, evaluator }: ServerDependencies): Promise<void> {
  const seedAccount = (tier: Tier): Promise<string> =>
    runTransaction(database, (transaction) => ensureAccount(transaction, tier, evaluator));

  await seedAccount('free');
  await grantPremium(database, await seedAccount('premium'), {
    source: 'app_store',
    subscriptionId: 'test-login',
    expiresAt: new Date(Date.now() + YEAR_MS),
  });
}
