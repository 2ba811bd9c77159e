import { lockProfile } from '../account/profileRepository.ts';
import type { AuthenticatedUser } from '../auth/authenticate.ts';
import type { Database } from '../database/pool.ts';
import { runTransaction } from '../database/transaction.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { CANONICAL_DIALECT, type Dialect } from '../formula/dialect.ts';
import type { Language, Notation } from '../formula/notation.ts';
import { toColumnIndex, toColumnLetter } from '../formula/syntax/columnLetters.ts';
import { convertDescription } from '../generation/convertDescription.ts';
import type { NamedColumn } from '../generation/types.ts';
import type { VerifiedFormula } from '../generation/verifiedFormula.ts';
import { ApiError } from '../http/ApiError.ts';
import { checkRateLimit, consumeRateLimit } from '../http/rateLimits.ts';
import { createAiCallContext } from './aiCallContext.ts';
import {
  findConversionByRequestId,
  insertConversion,
  type StoredConversion,
} from './conversionRepository.ts';
import {
  createDailyLimitError,
  describeUsage,
  getDailyUsageCount,
  incrementDailyUsage,
} from './dailyUsage.ts';
import type { ConvertBody } from './schemas.ts';

interface ConversionRequest {
  user: AuthenticatedUser;
  body: ConvertBody;
  notation: Notation;
  language: Language;
}

interface CountedConversion {
  conversion: StoredConversion;
  usageCount: number;
}

function getDialect({ target, excelVersion }: ConvertBody): Dialect {
  return { target, excelVersion: excelVersion ?? CANONICAL_DIALECT.excelVersion };
}

function getNamedColumns({ columnNames = [], startColumn = 'A' }: ConvertBody): NamedColumn[] {
  const startIndex = toColumnIndex(startColumn);
  return columnNames
    .map((name, offset) => ({ name, letter: toColumnLetter(startIndex + offset) }))
    .filter(({ name }) => name !== '');
}

/** Returns the result of an earlier request with the same `requestId`, if there is one. */
async function findEarlierResult(
  database: Database,
  { user, body }: ConversionRequest,
): Promise<CountedConversion | null> {
  if (!body.requestId) return null;
  const conversion = await findConversionByRequestId(database, user.id, body.requestId);
  if (!conversion) return null;

  const isSameInput =
    conversion.description === body.description &&
    conversion.target === body.target &&
    conversion.excelVersion === getDialect(body).excelVersion;
  if (!isSameInput) throw new ApiError('invalid', 'requestId was already used for another input');
  return { conversion, usageCount: await getDailyUsageCount(database, user.id) };
}

/** Failures are free of the daily limit, so they have a rate limit of their own. */
async function generateVerifiedFormula(
  dependencies: ServerDependencies,
  { user, body, notation, language }: ConversionRequest,
): Promise<VerifiedFormula> {
  const subject = { key: user.id, userId: user.id };
  await checkRateLimit(dependencies, 'failedConversionsPerUser', subject);
  try {
    const request = {
      ...createAiCallContext(dependencies, user.id, language),
      description: body.description,
      dialect: getDialect(body),
      notation,
      columns: getNamedColumns(body),
    };
    const result = await convertDescription(request, dependencies);
    if (result.status === 'verified') return result;
    throw new ApiError('rephrase', 'No formula was generated for description', {
      details: result.details,
    });
  } catch (error) {
    await consumeRateLimit(dependencies, 'failedConversionsPerUser', subject);
    throw error;
  }
}

/** Saves and counts in one transaction: at the daily limit, both are rolled back. */
function saveConversion(
  { database }: ServerDependencies,
  request: ConversionRequest,
  { formula, details }: VerifiedFormula,
): Promise<CountedConversion> {
  const { user, body } = request;
  return runTransaction(database, async (transaction) => {
    await lockProfile(transaction, user.id);
    const conversion = await insertConversion(transaction, {
      userId: user.id,
      requestId: body.requestId,
      description: body.description,
      ...getDialect(body),
      formula,
      details,
    });
    if (conversion) return { conversion, usageCount: await incrementDailyUsage(transaction, user) };

    const concurrentResult = await findEarlierResult(transaction, request);
    if (!concurrentResult) throw new Error('The conversion with this requestId was erased');
    return concurrentResult;
  });
}

/** No database connection is held while the generator runs. */
export async function createConversion(
  dependencies: ServerDependencies,
  request: ConversionRequest,
): Promise<CountedConversion> {
  const earlierResult = await findEarlierResult(dependencies.database, request);
  if (earlierResult) return earlierResult;
  if (describeUsage(request.user).remainingCount === 0) throw createDailyLimitError();

  const verifiedFormula = await generateVerifiedFormula(dependencies, request);
  return saveConversion(dependencies, request, verifiedFormula);
}
