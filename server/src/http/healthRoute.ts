import { z } from 'zod';
import { ApiError } from './ApiError.ts';
import { defineRoute } from './defineRoute.ts';

export const healthRoute = defineRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Succeeds when the database answers',
  authentication: 'none',
  response: z.object({ status: z.literal('ok') }),
  errorCodes: ['unavailable'],
  async handleRequest(_input, { database }) {
    await database.query('SELECT 1').catch(() => {
      throw new ApiError('unavailable', 'The database does not answer');
    });
    return { status: 'ok' as const };
  },
});
