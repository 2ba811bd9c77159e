import { setTimeout as sleep } from 'node:timers/promises';
import { lockProfile } from '../account/profileRepository.ts';
import type { ServerDependencies } from '../dependencies.ts';
import type { Language } from '../formula/notation.ts';
import { explainConversion } from '../generation/explainConversion.ts';
import type { ExplanationStep } from '../generation/verifiedFormula.ts';
import { ApiError } from '../http/ApiError.ts';
import { createAiCallContext } from './aiCallContext.ts';
import type { StoredConversion } from './conversionRepository.ts';
import {
  acquireExplanationLease,
  findExplanation,
  releaseExplanationLease,
} from './explanationRepository.ts';
import { createNotFoundError } from './history.ts';

const POLL_INTERVAL_MS = 100;
/** Added to the generation timeout, so that a lease expires only after its holder has crashed. */
const LEASE_MARGIN_MS = 5000;

/**
 * Returns the stored explanation, generating it first if there is none. Concurrent requests, on
 * any instance, wait for the one that holds the lease. A lease is used instead of a row lock
 * because a lock would hold a database connection during the AI call.
 */
export async function getExplanation(
  dependencies: ServerDependencies,
  request: { userId: string; conversion: StoredConversion; language: Language },
): Promise<ExplanationStep[]> {
  const { database, generationTimeoutMs } = dependencies;
  const { userId, conversion, language } = request;
  const key = { userId, conversionId: conversion.id };
  const aiCallContext = createAiCallContext(dependencies, userId, language);

  async function generateExplanation(): Promise<void> {
    const { formula, target, excelVersion, details } = conversion;
    const explanationRequest = { ...aiCallContext, formula, dialect: { target, excelVersion } };
    let steps: ExplanationStep[] | null = null;
    try {
      steps = await explainConversion(explanationRequest, details, dependencies);
    } finally {
      await releaseExplanationLease(database, key, steps);
      // If the account was deleted meanwhile, the answer is 401 whatever the generator did.
      await lockProfile(database, userId);
    }
  }

  for (;;) {
    const explanation = await findExplanation(database, key);
    if (explanation?.steps) return explanation.steps;
    if (!explanation) {
      await lockProfile(database, userId);
      throw createNotFoundError(conversion.id);
    }
    if (aiCallContext.abortSignal.aborted) {
      throw new ApiError('generation_timeout', `No explanation after ${generationTimeoutMs} ms`);
    }

    const leaseDurationMs = generationTimeoutMs + LEASE_MARGIN_MS;
    if (await acquireExplanationLease(database, key, leaseDurationMs)) await generateExplanation();
    else await sleep(POLL_INTERVAL_MS);
  }
}
