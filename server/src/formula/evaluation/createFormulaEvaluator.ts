import type { ChildProcess } from 'node:child_process';
import { createPool } from 'generic-pool';
import type { EvaluationRequest, EvaluationResult, FormulaEvaluator } from './types.ts';
import { isWorkerRunning, runTask, startWorker, stopWorker } from './workerProcess.ts';

const DEFAULT_OPTIONS = {
  workerCount: 2,
  /** For one request, from the moment a started worker receives it. */
  timeoutMs: 2000,
  maxHeapMegabytes: 128,
  maxQueueLength: 500,
  queueTimeoutMs: 15_000,
};

export function createFormulaEvaluator(
  options: Partial<typeof DEFAULT_OPTIONS> = {},
): FormulaEvaluator {
  const { workerCount, timeoutMs, maxHeapMegabytes, maxQueueLength, queueTimeoutMs } = {
    ...DEFAULT_OPTIONS,
    ...options,
  };
  const pool = createPool<ChildProcess>(
    {
      create: () => startWorker(maxHeapMegabytes),
      validate: async (worker) => isWorkerRunning(worker),
      destroy: stopWorker,
    },
    {
      min: workerCount,
      max: workerCount,
      testOnBorrow: true,
      maxWaitingClients: maxQueueLength,
      acquireTimeoutMillis: queueTimeoutMs,
    },
  );

  async function evaluateFormulas(request: EvaluationRequest): Promise<EvaluationResult[]> {
    try {
      // `use` replaces the worker if the task rejects.
      return await pool.use((worker) => runTask(worker, { request, timeoutMs }));
    } catch {
      return request.formulas.map(() => ({ status: 'unavailable' }));
    }
  }

  async function waitUntilReady(): Promise<void> {
    // Unlike `pool.ready`, `pool.acquire` has a timeout.
    const workers = await Promise.all(Array.from({ length: workerCount }, () => pool.acquire()));
    await Promise.all(workers.map((worker) => pool.release(worker)));
  }

  async function terminateWorkers(): Promise<void> {
    await pool.drain();
    await pool.clear();
  }

  return { evaluateFormulas, waitUntilReady, terminateWorkers };
}
