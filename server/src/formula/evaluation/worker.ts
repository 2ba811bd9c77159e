import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { evaluateWorkbook } from './evaluateWorkbook.ts';
import type { EvaluationRequest } from './types.ts';

export interface WorkerTask {
  request: EvaluationRequest;
  timeoutMs: number;
}

const WARM_UP_REQUEST: EvaluationRequest = {
  formulas: ['=IF(SUMIF(A:A,">0")>0,INDEX(A:A,MATCH(1,A:A,0)),"")'],
  sheets: [{ name: null, cells: { A1: { type: 'number', value: 1 } } }],
};

// The worker enforces its own timeout, so it also ends if the server is killed during a task.
const watchdog = new Worker(new URL('./watchdog.js', import.meta.url), { execArgv: [] });
await Promise.all([once(watchdog, 'online'), evaluateWorkbook(WARM_UP_REQUEST)]);
watchdog.unref();

// The IPC channel is the only handle that keeps this process alive.
process.on('message', async ({ request, timeoutMs }: WorkerTask) => {
  watchdog.postMessage(timeoutMs);
  const results = await evaluateWorkbook(request);
  watchdog.postMessage(null);
  process.send?.(results);
});
process.send?.('ready');
