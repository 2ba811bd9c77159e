import { randomUUID } from 'node:crypto';
import { queryDatabase } from './database';
import { API_URL } from './environment';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export async function callApi(method: string, path: string, token?: string, body?: object) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();

  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** A new guest on the real server, so that tests share no state. */
export async function createUser({ isPremium = false } = {}) {
  const { token } = await callApi('POST', '/auth/guest');
  const { id } = await callApi('GET', '/me', token);

  if (isPremium) {
    const receipt = `fake-receipt:${randomUUID()}:${Date.now() + YEAR_MS}`;
    await callApi('POST', '/billing/purchases', token, { source: 'app_store', receipt });
  }

  async function setUsedCount(count: number) {
    await queryDatabase('DELETE FROM daily_usage WHERE user_id = $1', [id]);
    if (count === 0) return;
    await queryDatabase(
      `INSERT INTO daily_usage (user_id, day, count)
       VALUES ($1, (now() AT TIME ZONE 'UTC')::date, $2)`,
      [id, count],
    );
  }

  /** Saves a conversion through the real pipeline, and leaves today's usage at zero. */
  async function addConversion(description: string, input: object = {}) {
    const body = { description, target: 'excel', ...input };
    const { conversion } = await callApi('POST', '/convert', token, body);
    await setUsedCount(0);
    return conversion;
  }

  return { id, token, setUsedCount, addConversion };
}

export type User = Awaited<ReturnType<typeof createUser>>;
