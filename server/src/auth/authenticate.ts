import type { PurchaseSource } from '../billing/PurchaseVerifier.ts';
import { getUtcDay } from '../conversions/dailyUsage.ts';
import type { Database } from '../database/pool.ts';
import type { Target } from '../formula/dialect.ts';
import type { Language } from '../formula/notation.ts';
import { ApiError } from '../http/ApiError.ts';
import { extendSession, hashToken } from './sessions.ts';

export interface AuthenticatedUser {
  id: string;
  email: string | null;
  isGuest: boolean;
  hasPassword: boolean;
  locale: Language;
  lastTarget: Target;
  /** True while an unexpired premium entitlement exists. */
  isPremium: boolean;
  /** Also set for an expired entitlement, which the app may be able to renew. */
  entitlementExpiresAt: Date | null;
  entitlementSource: PurchaseSource | null;
  /** Conversions on the current UTC day. */
  usageCount: number;
  tokenHash: Buffer;
}

type SessionRow = Omit<AuthenticatedUser, 'tokenHash'> & { sessionExpiresAt: Date };

/** Loads everything that a request needs to know about its user in one query. */
export async function authenticateBearer(
  database: Database,
  authorizationHeader: string | undefined,
): Promise<AuthenticatedUser> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');

  const tokenHash = hashToken(token);
  const { rows } = await database.query<SessionRow>({
    // A named statement is planned once for each connection.
    name: 'authenticate',
    text: `SELECT profiles.id, email, is_guest AS "isGuest", locale, last_target AS "lastTarget",
             password_hash IS NOT NULL AS "hasPassword",
             coalesce(tier = 'premium' AND entitlements.expires_at > now(), false) AS "isPremium",
             entitlements.expires_at AS "entitlementExpiresAt", source AS "entitlementSource",
             coalesce(daily_usage.count, 0) AS "usageCount",
             sessions.expires_at AS "sessionExpiresAt"
           FROM sessions
           JOIN profiles ON profiles.id = sessions.user_id
           LEFT JOIN entitlements ON entitlements.user_id = profiles.id
           LEFT JOIN daily_usage ON daily_usage.user_id = profiles.id AND day = $2
           WHERE token_hash = $1 AND sessions.expires_at > now()`,
    values: [tokenHash, getUtcDay()],
  });
  const [row] = rows;
  if (!row) throw new ApiError('unauthorized', 'The bearer token is unknown or expired');

  await extendSession(database, row, { tokenHash, expiresAt: row.sessionExpiresAt });
  return { ...row, tokenHash };
}
