import { createHash } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import type { Database } from '../database/pool.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { ApiError } from './ApiError.ts';

export interface RateLimit {
  maxCount: number;
  /** The window starts with the first counted event. */
  windowSeconds: number;
}

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;
/** 56 bits: the prefix that providers commonly delegate to one subscriber. */
const IPV6_PREFIX_BYTE_COUNT = 7;
/** Some proxies forward the client's port, which differs for each connection. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

export const DEFAULT_RATE_LIMITS = {
  guestCreationsPerAddress: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  signUpsPerAddress: { maxCount: 20, windowSeconds: HOUR_SECONDS },
  signInsPerAddress: { maxCount: 100, windowSeconds: HOUR_SECONDS / 4 },
  signInsPerEmailAndAddress: { maxCount: 10, windowSeconds: HOUR_SECONDS / 4 },
  signInsPerEmail: { maxCount: 50, windowSeconds: HOUR_SECONDS },
  codeRequestsPerAddress: { maxCount: 20, windowSeconds: HOUR_SECONDS },
  codeRequestsPerEmailAndAddress: { maxCount: 4, windowSeconds: HOUR_SECONDS },
  codeRequestsPerEmail: { maxCount: 12, windowSeconds: HOUR_SECONDS },
  codeAttemptsPerAddress: { maxCount: 60, windowSeconds: HOUR_SECONDS },
  codeAttemptsPerEmailAndAddress: { maxCount: 5, windowSeconds: HOUR_SECONDS },
  codeAttemptsPerEmail: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  passwordChangesPerUser: { maxCount: 10, windowSeconds: HOUR_SECONDS },
  exportsPerUser: { maxCount: 10, windowSeconds: HOUR_SECONDS },
  failedConversionsPerUser: { maxCount: 60, windowSeconds: HOUR_SECONDS },
  aiCallsPerUser: { maxCount: 300, windowSeconds: HOUR_SECONDS },
  aiCallsOverall: { maxCount: 50_000, windowSeconds: DAY_SECONDS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;

export interface RateLimitSubject {
  /** What is counted: a user id, an address or an email. Only its hash is stored. */
  key: string;
  /** The user whom `key` identifies, if any. The counter is erased with that account. */
  userId?: string;
  /** The email that `key` contains, if any. The counter is erased with that email's account. */
  email?: string;
}

export type RateLimitDependencies = Pick<ServerDependencies, 'database' | 'rateLimits'>;

interface Counter {
  count: number;
  retryAfterSeconds: number;
}

const COUNTER_COLUMNS = `count,
  ceil(extract(epoch FROM expires_at - now()))::integer AS "retryAfterSeconds"`;

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Counts IPv6 clients by prefix, since one subscriber controls every address in it. */
export function createAddressSubject(clientAddress: string): RateLimitSubject {
  const address = clientAddress.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  // A proxy can forward text that is not an address, such as "unknown".
  if (!ipaddr.isValid(address)) return { key: address };
  const addressBytes = ipaddr.process(address).toByteArray();
  return { key: addressBytes.slice(0, IPV6_PREFIX_BYTE_COUNT).join('.') };
}

export function createRateLimitError(
  name: RateLimitName,
  { retryAfterSeconds }: Counter,
): ApiError {
  return new ApiError('rate_limited', `Rate limit ${name} is reached`, { retryAfterSeconds });
}

/** Counts one event, and returns the counter without enforcing the limit. */
export async function incrementCounter(
  { database, rateLimits }: RateLimitDependencies,
  name: RateLimitName,
  { key, userId, email }: RateLimitSubject,
): Promise<Counter> {
  const { rows } = await database.query<Counter>(
    `INSERT INTO rate_limits AS stored (name, subject_hash, user_id, email_hash, count, expires_at)
     VALUES ($1, $2, $3, $4, 1, now() + make_interval(secs => $5))
     ON CONFLICT (name, subject_hash) DO UPDATE SET
       count = CASE WHEN stored.expires_at > now() THEN stored.count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > now()
         THEN stored.expires_at ELSE excluded.expires_at END
     RETURNING ${COUNTER_COLUMNS}`,
    [name, hashText(key), userId, email && hashText(email), rateLimits[name].windowSeconds],
  );
  return rows[0] as Counter;
}

/** Counts one event, and throws `rate_limited` if it exceeds the limit. */
export async function consumeRateLimit(
  dependencies: RateLimitDependencies,
  name: RateLimitName,
  subject: RateLimitSubject,
): Promise<Counter> {
  const counter = await incrementCounter(dependencies, name, subject);
  if (counter.count > dependencies.rateLimits[name].maxCount) {
    throw createRateLimitError(name, counter);
  }
  return counter;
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
    [name, hashText(subject.key)],
  );
  const [counter] = rows;
  if (counter && counter.count >= rateLimits[name].maxCount) {
    throw createRateLimitError(name, counter);
  }
}

export async function resetRateLimit(
  database: Database,
  name: RateLimitName,
  subject: RateLimitSubject,
): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE name = $1 AND subject_hash = $2', [
    name,
    hashText(subject.key),
  ]);
}

export async function deleteEmailCounters(database: Database, email: string): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE email_hash = $1', [hashText(email)]);
}
