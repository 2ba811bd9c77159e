import { z } from 'zod';
import { ApiError } from '../http/ApiError.ts';
import { defineRoute } from '../http/defineRoute.ts';
import { createTextSchema } from '../http/schemas.ts';
import { grantPremium } from './grantPremium.ts';
import { PURCHASE_SOURCES } from './PurchaseVerifier.ts';
import { entitlementSchema } from './schemas.ts';

const MAX_RECEIPT_LENGTH = 32_000;

const recordPurchaseRoute = defineRoute({
  operationId: 'recordPurchase',
  method: 'post',
  path: '/billing/purchases',
  summary: 'Grants premium for a receipt that the store confirms',
  authentication: 'required',
  body: z.object({
    source: z.enum(PURCHASE_SOURCES),
    receipt: createTextSchema(1, MAX_RECEIPT_LENGTH),
  }),
  response: entitlementSchema,
  errorCodes: ['invalid_receipt'],
  async handleRequest({ user, body }, { database, purchaseVerifier }) {
    const subscription = await purchaseVerifier.verifyPurchase(body);
    if (!subscription || subscription.expiresAt <= new Date()) {
      throw new ApiError('invalid_receipt', `${body.source} confirms no active subscription`);
    }
    const { source, expiresAt } = await grantPremium(database, user.id, subscription);
    return { tier: 'premium' as const, source, expiresAt: expiresAt.toISOString() };
  },
});

export const billingRoutes = [recordPurchaseRoute];
