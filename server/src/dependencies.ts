import type { Request } from 'express';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { GoogleProvider } from './auth/google/GoogleProvider.ts';
import type { PurchaseVerifier } from './billing/PurchaseVerifier.ts';
import type { FormulaEvaluator } from './formula/evaluation/types.ts';
import type { FormulaGenerator } from './generation/types.ts';
import type { RateLimits } from './http/rateLimits.ts';
import type { Mailer } from './mail/Mailer.ts';
import type { SiteSettings } from './pages/siteSettings.ts';

/** Everything that an entry point hands to the server. */
export interface ServerDependencies {
  database: pg.Pool;
  logger: Logger;
  generator: FormulaGenerator;
  evaluator: FormulaEvaluator;
  purchaseVerifier: PurchaseVerifier;
  mailer: Mailer;
  /** Null if Google sign-in is not configured. */
  googleProvider: GoogleProvider | null;
  site: SiteSettings;
  rateLimits: RateLimits;
  /** The deadline of one conversion or explanation, repairs included. */
  generationTimeoutMs: number;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  getPublicUrl(request: Request): string;
}
