import { DEFAULT_RATE_LIMITS, type RateLimits } from '../src/http/rateLimits.ts';

const UNREACHABLE_COUNT = 1_000_000_000;

/** Every request-rate limit raised for tests and benchmarks. The daily limit is not among them. */
export const RELAXED_RATE_LIMITS = Object.fromEntries(
  Object.entries(DEFAULT_RATE_LIMITS).map(([name, limit]) => [
    name,
    { ...limit, maxCount: UNREACHABLE_COUNT },
  ]),
) as RateLimits;
