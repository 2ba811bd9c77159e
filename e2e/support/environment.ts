import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export const API_PORT = process.env.E2E_API_PORT ?? '3900';
export const API_URL = `http://localhost:${API_PORT}`;

/** E2E_APP_URL names a running preview, which saves the export. It must use API_PORT. */
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${Number(API_PORT) + 1}`;

// In the environment, so that Playwright's workers and its teardown get the same name.
process.env.E2E_DATABASE_NAME ??= `formulark_e2e_${randomBytes(6).toString('hex')}`;
export const DATABASE_NAME = process.env.E2E_DATABASE_NAME;

export function getDatabaseUrl(databaseName: string) {
  const serverUrl = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

export const DATABASE_URL = getDatabaseUrl(DATABASE_NAME);

/** The server's standard output, to which its dev entry prints every mail. */
export const SERVER_LOG_PATH = path.join(tmpdir(), `${DATABASE_NAME}.log`);

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);

  if (!executablePath) throw new Error('No Chromium is on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
