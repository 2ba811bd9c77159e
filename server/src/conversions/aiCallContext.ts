import type { ServerDependencies } from '../dependencies.ts';
import type { Language } from '../formula/notation.ts';
import type { AiCallContext } from '../generation/types.ts';
import { consumeRateLimit } from '../http/rateLimits.ts';

export const GENERATION_TIMEOUT_MS = 30_000;

/** Starts the generation deadline and bounds the AI calls made for `userId`. */
export function createAiCallContext(
  dependencies: ServerDependencies,
  userId: string,
  language: Language,
): AiCallContext {
  return {
    language,
    abortSignal: AbortSignal.timeout(dependencies.generationTimeoutMs),
    async reserveAiCall() {
      // The user's limit comes first, so a user who exceeds it cannot exhaust the overall cap.
      await consumeRateLimit(dependencies, 'aiCallsPerUser', { key: userId, userId });
      await consumeRateLimit(dependencies, 'aiCallsOverall', { key: 'all users' });
    },
  };
}
