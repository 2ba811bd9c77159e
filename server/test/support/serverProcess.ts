import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);

/** The production entry's required settings, apart from DATABASE_URL. No mail is sent. */
export const PRODUCTION_ENVIRONMENT = {
  NODE_ENV: 'production',
  PORT: '0',
  PUBLIC_URL: 'https://formulark.test',
  TRUSTED_PROXY_COUNT: '0',
  AI_PROVIDER: 'none',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  OPERATOR_NAME: 'Test operator',
  OPERATOR_EMAIL: 'operator@formulark.test',
};

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves with the exit code, or null if `signal` killed the process. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Runs `entryPath`, relative to server/, until it logs its port as JSON. If it exits first, the
 * rejection's message is its standard error output.
 */
export async function startServerProcess(
  entryPath: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, entryPath], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
  const errorOutput = text(child.stderr);
  const exit = once(child, 'exit');

  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  for await (const line of createInterface(child.stdout)) {
    const port = line.match(/"port":(\d+)/)?.[1];
    if (!port) continue;
    // The log is discarded from here on, so that a full pipe cannot block the server.
    setImmediate(() => child.stdout.resume());
    return { url: `http://127.0.0.1:${port}`, child, stopProcess };
  }
  throw new Error(await errorOutput);
}
