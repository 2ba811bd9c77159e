import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { EvaluationResult } from './types.ts';
import type { WorkerTask } from './worker.ts';

const MODULE_EXTENSION = extname(import.meta.filename);
const WORKER_URL = new URL(`./worker${MODULE_EXTENSION}`, import.meta.url);
const LOADER_ARGUMENTS = MODULE_EXTENSION === '.ts' ? ['--import', 'tsx'] : [];
/** The default of 16 MB would add about 40 MB to each worker. */
const YOUNG_GENERATION_ARGUMENT = '--max-semi-space-size=2';
const RESTART_DELAY_MS = 500;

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
    execArgv: [
      ...LOADER_ARGUMENTS,
      YOUNG_GENERATION_ARGUMENT,
      `--max-old-space-size=${maxHeapMegabytes}`,
    ],
    // TODAY() reads the time zone. The worker needs none of the server's secrets.
    env: { TZ: 'UTC' },
    // The engine's error output can quote a formula, which must not reach the log.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  try {
    await receiveMessage(worker);
    return worker;
  } catch (error) {
    // The pool retries at once, which would block the event loop while `fork` keeps failing.
    await setTimeout(RESTART_DELAY_MS);
    throw error;
  }
}

export function runTask(worker: ChildProcess, task: WorkerTask): Promise<EvaluationResult[]> {
  // Without a callback, a failed send is an unhandled 'error' event. The exit rejects instead.
  worker.send(task, () => undefined);
  return receiveMessage(worker);
}

export async function stopWorker(worker: ChildProcess): Promise<void> {
  if (!isWorkerRunning(worker)) return;
  worker.kill('SIGKILL');
  await once(worker, 'exit');
}
