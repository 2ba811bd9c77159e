import { Router } from 'express';
import { PURGE_INTERVAL_MINUTES, USAGE_RETENTION_DAYS } from '../account/purge.ts';
import { CODE_LIFETIME_MINUTES } from '../auth/emailCodes.ts';
import { SESSION_IDLE_DAYS } from '../auth/sessions.ts';
import { UNDO_PERIOD_MINUTES } from '../conversions/conversionRepository.ts';
import { FREE_DAILY_LIMIT } from '../conversions/dailyUsage.ts';
import { FREE_HISTORY_LIMIT } from '../conversions/history.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { renderPage } from './renderPage.ts';

/** The pages print the constants that the code runs on, so the two cannot disagree. */
export function createLegalRouter({ site, googleProvider }: ServerDependencies): Router {
  const pageData = {
    ...site,
    language: 'en',
    isGoogleSignInAvailable: googleProvider !== null,
    sessionIdleDays: SESSION_IDLE_DAYS,
    codeLifetimeMinutes: CODE_LIFETIME_MINUTES,
    undoPeriodMinutes: UNDO_PERIOD_MINUTES,
    purgeIntervalMinutes: PURGE_INTERVAL_MINUTES,
    usageRetentionDays: USAGE_RETENTION_DAYS,
    freeDailyLimit: FREE_DAILY_LIMIT,
    freeHistoryLimit: FREE_HISTORY_LIMIT,
  } as const;

  return Router()
    .get('/privacy', (_request, response) => renderPage(response, 'privacy', pageData))
    .get('/terms', (_request, response) => renderPage(response, 'terms', pageData));
}
