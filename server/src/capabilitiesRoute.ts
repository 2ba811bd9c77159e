import { z } from 'zod';
import { defineRoute } from './http/defineRoute.ts';

export const capabilitiesRoute = defineRoute({
  operationId: 'getCapabilities',
  method: 'get',
  path: '/capabilities',
  summary: 'Returns the outside services that this deployment uses',
  authentication: 'none',
  response: z
    .object({
      aiProvider: z.enum(['none', 'openai', 'anthropic', 'openai-compatible']),
      aiProviderName: z.string().nullable().describe('For display. Null with "none".'),
      isGoogleSignInAvailable: z.boolean(),
    })
    .meta({ id: 'Capabilities' }),
  async handleRequest(_input, { site, googleProvider }) {
    return {
      aiProvider: site.ai.provider,
      aiProviderName: site.ai.name,
      isGoogleSignInAvailable: googleProvider !== null,
    };
  },
});
