import type { PurchaseVerifier } from '../src/billing/PurchaseVerifier.ts';

const FAKE_RECEIPT_PATTERN = /^fake-receipt:([\w-]+):(\d{1,13})$/;

/** Accepts "fake-receipt:SUBSCRIPTION_ID:EXPIRY_MS", which the app's billing stand-in issues. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyPurchase({ source, receipt }) {
    const [, subscriptionId, expiryMs] = receipt.match(FAKE_RECEIPT_PATTERN) ?? [];
    if (!subscriptionId) return null;
    return { source, subscriptionId, expiresAt: new Date(Number(expiryMs)) };
  },
};
