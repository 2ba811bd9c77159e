import { vi } from 'vitest';
import { explainFromTree } from '../../src/generation/explanation/explainFromTree.ts';

/** Evaluates nothing, so a test that does not look at examples starts no worker. */
export const unavailableEvaluator = {
  evaluateFormulas: async ({ formulas }) => formulas.map(() => ({ status: 'unavailable' })),
  waitUntilReady: async () => undefined,
  terminateWorkers: async () => undefined,
};

/** Answers every description with `formula`, after awaiting `beforeAnswer`. Records its calls. */
export function createFakeGenerator({ formula = '=SUM(B:B)', beforeAnswer = async () => {} } = {}) {
  return {
    maxRepairCount: 0,
    generateFormula: vi.fn(async (request) => {
      await request.reserveAiCall();
      await beforeAnswer(request);
      const candidate = { formula, placementKind: 'single', columns: [], notes: [], example: null };
      return { status: 'answered', ...candidate };
    }),
    explainFormula: vi.fn(async (request) => {
      await request.reserveAiCall();
      await beforeAnswer(request);
      return explainFromTree(request.formula, request.dialect);
    }),
  };
}

/** A fake generator whose calls block between `pauseCalls` and `resumeCalls`. */
export function createPausableGenerator() {
  let resumed = Promise.resolve();
  let resolveResumed = () => {};
  let blockedCallCount = 0;
  const generator = createFakeGenerator({
    async beforeAnswer() {
      blockedCallCount += 1;
      await resumed;
      blockedCallCount -= 1;
    },
  });

  return {
    ...generator,
    pauseCalls() {
      resumed = new Promise((resolve) => (resolveResumed = resolve));
    },
    resumeCalls: () => resolveResumed(),
    waitForBlockedCalls: (callCount = 1) =>
      vi.waitUntil(() => blockedCallCount >= callCount, { timeout: 30_000, interval: 10 }),
  };
}
