import type { ChildProcess } from 'node:child_process';
import { createPool } from 'generic-pool';
import type { EvaluationRequest, EvaluationResult, FormulaEvaluator } from './types.ts';
import { isWorkerRunning, runTask, startWorker, stopWorker } from './workerProcess.ts';

interface PooledWorker {
  worker: ChildProcess;
  taskCount: number;
}

const DEFAULT_OPTIONS = {
  workerCount: 2,
  /** For one request, from the moment a started worker receives it. */
  timeoutMs: 2000,
  maxHeapMegabytes: 128,
  /** The engine retains a few kilobytes for each workbook, so a worker is then replaced. */
  maxTaskCount: 3000,
  maxQueueLength: 500,
  queueTimeoutMs: 15_000,
};

export function createFormulaEvaluator(
  options: Partial<typeof DEFAULT_OPTIONS> = {},
): FormulaEvaluator {
  const { workerCount, timeoutMs, ...limits } = { ...DEFAULT_OPTIONS, ...options };
  const pool = createPool<PooledWorker>(
    {
      create: async () => ({ worker: await startWorker(limits.maxHeapMegabytes), taskCount: 0 }),
      validate: async ({ worker, taskCount }) =>
        isWorkerRunning(worker) && taskCount < limits.maxTaskCount,
      destroy: ({ worker }) => stopWorker(worker),
    },
    {
      min: workerCount,
      max: workerCount,
      // Reusing the most recent worker keeps the workers from reaching maxTaskCount together.
      fifo: false,
      testOnBorrow: true,
      maxWaitingClients: limits.maxQueueLength,
      acquireTimeoutMillis: limits.queueTimeoutMs,
    },
  );

  async function evaluateFormulas(request: EvaluationRequest): Promise<EvaluationResult[]> {
    try {
      // `use` replaces the worker if the task rejects.
      return await pool.use((pooledWorker) => {
        pooledWorker.taskCount += 1;
        return runTask(pooledWorker.worker, { request, timeoutMs });
      });
    } catch {
      return request.formulas.map(() => ({ status: 'unavailable' }));
    }
  }

  /** Has no timeout, because a busy machine can take longer to start a worker than a queue allows. */
  function waitUntilReady(): Promise<void> {
    return new Promise((resolve, reject) => {
      pool.once('factoryCreateError', (cause: unknown) => {
        reject(new Error('An evaluation worker did not start', { cause }));
      });
      pool.ready().then(resolve, reject);
    });
  }

  async function terminateWorkers(): Promise<void> {
    await pool.drain();
    await pool.clear();
  }

  return { evaluateFormulas, waitUntilReady, terminateWorkers };
}
