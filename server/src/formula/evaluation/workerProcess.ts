import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import type { EvaluationResult } from './types.ts';
import type { WorkerTask } from './worker.ts';

const MODULE_EXTENSION = extname(import.meta.filename);
const WORKER_URL = new URL(`./worker${MODULE_EXTENSION}`, import.meta.url);
const LOADER_ARGUMENTS = MODULE_EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

export function isWorkerRunning(worker: ChildProcess): boolean {
  return worker.exitCode === null && worker.signalCode === null;
}

/** Rejects if `worker` exits or its IPC channel fails before the next message. */
async function receiveMessage<Message>(worker: ChildProcess): Promise<Message> {
  const listeners = new AbortController();
  const { signal } = listeners;

  async function rejectOnExit(): Promise<never> {
    const [exitCode, signalCode] = await once(worker, 'exit', { signal });
    throw new Error(`Evaluation worker exited with ${signalCode ?? `code ${exitCode}`}`);
  }

  try {
    const [message] = await Promise.race([once(worker, 'message', { signal }), rejectOnExit()]);
    return message as Message;
  } finally {
    listeners.abort();
  }
}

/**
 * Resolves when the engine has loaded. The worker is a process, not a thread, because V8 aborts
 * the whole process if one large allocation exceeds a thread's heap limit.
 */
export async function startWorker(maxHeapMegabytes: number): Promise<ChildProcess> {
  const worker = fork(WORKER_URL, {
    cwd: import.meta.dirname,
    execArgv: [...LOADER_ARGUMENTS, `--max-old-space-size=${maxHeapMegabytes}`],
    // TODAY() reads the time zone. The worker needs none of the server's secrets.
    env: { TZ: 'UTC' },
    // The engine's error output can quote a formula, which must not reach the log.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  await receiveMessage(worker);
  return worker;
}

export function runTask(worker: ChildProcess, task: WorkerTask): Promise<EvaluationResult[]> {
  worker.send(task);
  return receiveMessage(worker);
}

export async function stopWorker(worker: ChildProcess): Promise<void> {
  if (!isWorkerRunning(worker)) return;
  worker.kill('SIGKILL');
  await once(worker, 'exit');
}
