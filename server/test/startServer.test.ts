import express from 'express';
import { expect, test, vi } from 'vitest';
import { startServer } from '../src/startServer.ts';
import { unavailableEvaluator } from './support/fakeGenerator.ts';

test('a response that never ends does not keep the server from stopping', async () => {
  const app = express().get('/', (_request, response) => void response.write('['));
  const database = { end: vi.fn() };
  const dependencies = { database, evaluator: unavailableEvaluator, generationTimeoutMs: 0 };
  const { port, stopServer } = await startServer(app, 0, dependencies);
  const response = await fetch(`http://127.0.0.1:${port}`);

  await stopServer();

  await expect(response.text()).rejects.toThrow('terminated');
  expect(database.end).toHaveBeenCalledOnce();
});
