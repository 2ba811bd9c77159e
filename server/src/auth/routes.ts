import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { insertGuestProfile } from '../account/profileRepository.ts';
import { runTransaction } from '../database/transaction.ts';
import { defineRoute } from '../http/defineRoute.ts';
import { consumeRateLimit } from '../http/rateLimits.ts';
import { createSession } from './sessions.ts';

const createGuestRoute = defineRoute({
  operationId: 'createGuest',
  method: 'post',
  path: '/auth/guest',
  summary: 'Creates a guest and its session',
  authentication: 'none',
  response: z.object({ token: z.string() }),
  errorCodes: ['rate_limited'],
  async handleRequest({ language, clientAddress }, dependencies) {
    await consumeRateLimit(dependencies, 'guestCreationsPerAddress', { key: clientAddress });
    return runTransaction(dependencies.database, async (transaction) => {
      const id = randomUUID();
      await insertGuestProfile(transaction, { id, locale: language });
      return { token: await createSession(transaction, { id, isGuest: true }) };
    });
  },
});

export const authRoutes = [createGuestRoute];
