import { createHash } from 'node:crypto';
import type { ServerDependencies } from '../dependencies.ts';
import { ApiError } from './ApiError.ts';

export interface RateLimit {
  maxCount: number;
  /** The window starts with the first counted event. */
  windowSeconds: number;
}

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const DEFAULT_RATE_LIMITS = {
  guestCreationsPerAddress: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  failedConversionsPerUser: { maxCount: 60, windowSeconds: HOUR_SECONDS },
  aiCallsPerUser: { maxCount: 300, windowSeconds: HOUR_SECONDS },
  aiCallsOverall: { maxCount: 50_000, windowSeconds: DAY_SECONDS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;

interface RateLimitSubject {
  /** What is counted: a user id, an address or an email. Only its hash is stored. */
  key: string;
  /** The user whom `key` identifies, if any. The counter is erased with that account. */
  userId?: string;
}

type RateLimitDependencies = Pick<ServerDependencies, 'database' | 'rateLimits'>;

interface Counter {
  count: number;
  retryAfterSeconds: number;
}

const COUNTER_COLUMNS = `count,
  ceil(extract(epoch FROM expires_at - now()))::integer AS "retryAfterSeconds"`;

function hashSubject({ key }: RateLimitSubject): Buffer {
  return createHash('sha256').update(key).digest();
}

function createRateLimitError(name: RateLimitName, { retryAfterSeconds }: Counter): ApiError {
  return new ApiError('rate_limited', `Rate limit ${name} is reached`, { retryAfterSeconds });
}

/** Counts one event, and throws `rate_limited` if it exceeds the limit. */
export async function consumeRateLimit(
  { database, rateLimits }: RateLimitDependencies,
  name: RateLimitName,
  subject: RateLimitSubject,
): Promise<void> {
  const { maxCount, windowSeconds } = rateLimits[name];
  const { rows } = await database.query<Counter>(
    `INSERT INTO rate_limits AS stored (name, subject_hash, user_id, count, expires_at)
     VALUES ($1, $2, $3, 1, now() + make_interval(secs => $4))
     ON CONFLICT (name, subject_hash) DO UPDATE SET
       user_id = excluded.user_id,
       count = CASE WHEN stored.expires_at > now() THEN stored.count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > now()
         THEN stored.expires_at ELSE excluded.expires_at END
     RETURNING ${COUNTER_COLUMNS}`,
    [name, hashSubject(subject), subject.userId, windowSeconds],
  );
  const [counter] = rows;
  if (counter && counter.count > maxCount) throw createRateLimitError(name, counter);
}

/** Throws `rate_limited` if the limit is reached, without counting an event. */
export async function checkRateLimit(
  { database, rateLimits }: RateLimitDependencies,
  name: RateLimitName,
  subject: RateLimitSubject,
): Promise<void> {
  const { rows } = await database.query<Counter>(
    `SELECT ${COUNTER_COLUMNS} FROM rate_limits
     WHERE name = $1 AND subject_hash = $2 AND expires_at > now()`,
    [name, hashSubject(subject)],
  );
  const [counter] = rows;
  if (counter && counter.count >= rateLimits[name].maxCount) {
    throw createRateLimitError(name, counter);
  }
}
