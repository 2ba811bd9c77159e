import { createHash, randomBytes } from 'node:crypto';
import type { Database } from '../database/pool.ts';

const TOKEN_BYTE_COUNT = 32;
const DAY_MS = 24 * 60 * 60 * 1000;

/** A guest cannot sign in again, so a guest session survives a longer pause. */
export const SESSION_IDLE_DAYS = { member: 90, guest: 365 };

interface SessionOwner {
  id: string;
  isGuest: boolean;
}

function getSessionExpiry({ isGuest }: SessionOwner): Date {
  return new Date(Date.now() + SESSION_IDLE_DAYS[isGuest ? 'guest' : 'member'] * DAY_MS);
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the bearer token; only its hash is stored. */
export async function createSession(database: Database, owner: SessionOwner): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [hashToken(token), owner.id, getSessionExpiry(owner)],
  );
  return token;
}

/** Restarts the idle timeout, with at most one write a day. */
export async function extendSession(
  database: Database,
  owner: SessionOwner,
  session: { tokenHash: Buffer; expiresAt: Date },
): Promise<void> {
  const newExpiry = getSessionExpiry(owner);
  if (newExpiry.getTime() - session.expiresAt.getTime() < DAY_MS) return;
  await database.query('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
    session.tokenHash,
    newExpiry,
  ]);
}

export async function revokeSession(database: Database, tokenHash: Buffer): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function revokeUserSessions(
  database: Database,
  userId: string,
  keptTokenHash: Buffer | null = null,
): Promise<void> {
  await database.query(
    'DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2',
    [userId, keptTokenHash],
  );
}
