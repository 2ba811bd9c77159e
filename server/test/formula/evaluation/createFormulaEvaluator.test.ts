import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFormulaEvaluator } from '../../../src/formula/evaluation/createFormulaEvaluator.ts';

const ENDLESS_FORMULA =
  '=REDUCE(0,SEQUENCE(5000),LAMBDA(a,b,REDUCE(a,SEQUENCE(5000),LAMBDA(c,d,REDUCE(c,SEQUENCE(5000),LAMBDA(e,f,e+f))))))';
const OVERSIZED_FORMULA = '=SUM(SEQUENCE(10000)*SEQUENCE(1,10000))';
const SUM_REQUEST = { formulas: ['=1+1'], sheets: [] };
const SUM_RESULTS = [{ status: 'computed', rows: [[2]] }];
const UNAVAILABLE_RESULTS = [{ status: 'unavailable' }];

async function startEvaluator(options) {
  const evaluator = createFormulaEvaluator({ workerCount: 1, ...options });
  onTestFinished(() => evaluator.terminateWorkers());
  await evaluator.waitUntilReady();
  return evaluator;
}

/** Zombie processes are left out: a container may have no init process that reaps them. */
function listWorkers() {
  return execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,stat=,args='], { encoding: 'utf8' })
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , state, ...args]) => state?.[0] !== 'Z' && args.at(-1)?.endsWith('worker.ts'))
    .map(([pid, parentPid]) => ({ pid: Number(pid), parentPid: Number(parentPid) }));
}

function getWorkerPids(parentPid) {
  return listWorkers()
    .filter((worker) => worker.parentPid === parentPid)
    .map((worker) => worker.pid);
}

test('start-up time does not count against the timeout', async () => {
  const evaluator = createFormulaEvaluator({ workerCount: 1, timeoutMs: 400 });
  onTestFinished(() => evaluator.terminateWorkers());
  expect(await evaluator.evaluateFormulas(SUM_REQUEST)).toEqual(SUM_RESULTS);
});

test.each([
  ['the timeout', ENDLESS_FORMULA, { timeoutMs: 2000 }],
  ['the heap limit', OVERSIZED_FORMULA, { timeoutMs: 50_000 }],
])('a formula that exceeds %s does not fail a queued request', async (_, formula, options) => {
  const evaluator = await startEvaluator({ ...options, queueTimeoutMs: 50_000 });
  const results = await Promise.all([
    evaluator.evaluateFormulas({ formulas: [formula], sheets: [] }),
    evaluator.evaluateFormulas(SUM_REQUEST),
  ]);
  expect(results).toEqual([UNAVAILABLE_RESULTS, SUM_RESULTS]);
});

test('replaces a worker that was killed while idle', async () => {
  const evaluator = await startEvaluator();
  const [pid] = getWorkerPids(process.pid);
  process.kill(pid, 'SIGKILL');
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), 10_000);
  expect(await evaluator.evaluateFormulas(SUM_REQUEST)).toEqual(SUM_RESULTS);
});

test('replaces a worker after maxTaskCount requests', async () => {
  const evaluator = await startEvaluator({ maxTaskCount: 1 });
  const [firstPid] = getWorkerPids(process.pid);
  await evaluator.evaluateFormulas(SUM_REQUEST);
  expect(await evaluator.evaluateFormulas(SUM_REQUEST)).toEqual(SUM_RESULTS);
  expect(getWorkerPids(process.pid)).not.toContain(firstPid);
});

test('refuses a request when the queue is full', async () => {
  const evaluator = await startEvaluator({ maxQueueLength: 1 });
  const results = await Promise.all([1, 2].map(() => evaluator.evaluateFormulas(SUM_REQUEST)));
  expect(results).toEqual([SUM_RESULTS, UNAVAILABLE_RESULTS]);
});

test('waitUntilReady rejects if a worker cannot start', async () => {
  const startup = startEvaluator({ maxHeapMegabytes: 4 });
  await expect(startup).rejects.toThrow('did not start');
});

test('terminateWorkers ends every worker process', async () => {
  const evaluator = await startEvaluator({ workerCount: 2 });
  expect(getWorkerPids(process.pid)).toHaveLength(2);
  await evaluator.terminateWorkers();
  expect(getWorkerPids(process.pid)).toEqual([]);
});

test('an idle and a busy worker both exit after their parent gets SIGKILL', async () => {
  const moduleUrl = new URL(
    '../../../src/formula/evaluation/createFormulaEvaluator.ts',
    import.meta.url,
  );
  const script = `
    const { createFormulaEvaluator } = await import(${JSON.stringify(moduleUrl)});
    const evaluator = createFormulaEvaluator({ workerCount: 2, timeoutMs: 3000 });
    await evaluator.waitUntilReady();
    evaluator.evaluateFormulas({ formulas: [${JSON.stringify(ENDLESS_FORMULA)}], sheets: [] });
    setImmediate(() => console.log('busy'));`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script]);
  onTestFinished(() => void parent.kill('SIGKILL'));
  await once(parent.stdout, 'data');
  const workerPids = getWorkerPids(parent.pid);
  expect(workerPids).toHaveLength(2);

  parent.kill('SIGKILL');

  await vi.waitFor(
    () => expect(listWorkers().filter(({ pid }) => workerPids.includes(pid))).toEqual([]),
    { timeout: 20_000, interval: 200 },
  );
});
