// Runs on its own thread in a worker process, because a runaway formula blocks the main thread.
// It is JavaScript so that the thread needs no TypeScript loader.
import process from 'node:process';
import { clearTimeout, setTimeout } from 'node:timers';
import { parentPort } from 'node:worker_threads';

let timer;

// A number starts the timeout; null cancels it.
parentPort.on('message', (timeoutMs) => {
  clearTimeout(timer);
  if (timeoutMs !== null) {
    timer = setTimeout(() => process.kill(process.pid, 'SIGKILL'), timeoutMs);
  }
});
