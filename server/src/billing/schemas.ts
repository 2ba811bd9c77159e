import { z } from 'zod';
import { PURCHASE_SOURCES } from './PurchaseVerifier.ts';

export const entitlementSchema = z
  .object({
    tier: z.enum(['free', 'premium']),
    expiresAt: z.iso.datetime().nullable().describe('In the past after a subscription ends.'),
    source: z.enum(PURCHASE_SOURCES).nullable(),
  })
  .meta({ id: 'Entitlement' });
