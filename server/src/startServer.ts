import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import type { ServerDependencies } from './dependencies.ts';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Refuses new connections, lets running requests finish, then releases the dependencies. */
  stopServer(): Promise<void>;
}

export async function startServer(
  app: Express,
  port: number,
  { database, evaluator }: ServerDependencies,
): Promise<RunningServer> {
  const server = app.listen(port);
  await once(server, 'listening');

  async function stopServer(): Promise<void> {
    server.close();
    // close() ends only the keep-alive connections that are idle at that moment.
    const timer = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CONNECTION_CHECK_INTERVAL_MS,
    );
    await once(server, 'close');
    clearInterval(timer);
    await Promise.all([database.end(), evaluator.terminateWorkers()]);
  }

  return { port: (server.address() as AddressInfo).port, stopServer };
}
