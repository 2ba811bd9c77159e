import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { schedulePurge } from './account/purge.ts';
import type { ServerDependencies } from './dependencies.ts';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;
/** Added to the generation timeout, so that only a stalled client is cut off at shutdown. */
const SHUTDOWN_MARGIN_MS = 5000;

export interface RunningServer {
  port: number;
  /** Refuses new connections, lets running requests finish, then releases the dependencies. */
  stopServer(): Promise<void>;
}

export async function startServer(
  app: Express,
  port: number,
  dependencies: ServerDependencies,
): Promise<RunningServer> {
  const { database, evaluator, generationTimeoutMs } = dependencies;
  const server = app.listen(port);
  await once(server, 'listening');
  const stopPurge = schedulePurge(dependencies);

  async function stopServer(): Promise<void> {
    stopPurge();
    server.close();
    // close() ends only the keep-alive connections that are idle at that moment.
    const idleTimer = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CONNECTION_CHECK_INTERVAL_MS,
    );
    const deadlineTimer = setTimeout(
      () => server.closeAllConnections(),
      generationTimeoutMs + SHUTDOWN_MARGIN_MS,
    );
    await once(server, 'close');
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
    await Promise.all([database.end(), evaluator.terminateWorkers()]);
  }

  return { port: (server.address() as AddressInfo).port, stopServer };
}
