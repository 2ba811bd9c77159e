import type { BillingService, Purchase } from '../../src/services/BillingService';
import type { FakeServer } from './fakeServer';

export function createPurchase(expiresAt = '2028-03-10T15:00:00.000Z'): Purchase {
  return { tier: 'premium', expiresAt, source: 'app_store', receipt: `receipt until ${expiresAt}` };
}

/** A store that confirms every purchase and has nothing to restore. */
export function createTestBilling(): jest.Mocked<BillingService> {
  return {
    getPlans: jest.fn().mockResolvedValue([
      { id: 'yearly', period: 'year', price: 29.99, formattedPrice: '$29.99' },
      { id: 'monthly', period: 'month', price: 4.99, formattedPrice: '$4.99' },
    ]),
    purchasePlan: jest.fn().mockResolvedValue(createPurchase()),
    restorePurchases: jest.fn().mockResolvedValue(null),
    manageSubscription: jest.fn().mockResolvedValue(undefined),
  };
}

/** Makes `server` accept the receipts of `createPurchase`. */
export function addBillingRoute(server: FakeServer) {
  server.handlers['POST /billing/purchases'] = server.requireSession(({ body }) => {
    const expiresAt = String(body.receipt).replace('receipt until ', '');
    server.account.entitlement = { tier: 'premium', expiresAt, source: 'app_store' };
    return server.account.entitlement;
  });
  return server;
}
