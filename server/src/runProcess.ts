import type { RunningServer } from './startServer.ts';

/** Runs an entry point: a start-up failure prints one line, and a signal stops the server. */
export async function runProcess(startEntry: () => Promise<RunningServer>): Promise<void> {
  try {
    const server = await startEntry();
    await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    await server.stopServer();
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
