export const PURCHASE_SOURCES = ['app_store', 'play_store'] as const;
export type PurchaseSource = (typeof PURCHASE_SOURCES)[number];

export interface Purchase {
  source: PurchaseSource;
  receipt: string;
}

export interface VerifiedSubscription {
  source: PurchaseSource;
  /** The store's identifier of the subscription; it must stay the same across renewals. */
  subscriptionId: string;
  expiresAt: Date;
}

export interface PurchaseVerifier {
  /** Resolves with null if the store does not confirm the receipt. */
  verifyPurchase(purchase: Purchase): Promise<VerifiedSubscription | null>;
}

/** The verifier of a deployment without a store adapter: no receipt grants premium. */
export const rejectingPurchaseVerifier: PurchaseVerifier = {
  verifyPurchase: () => Promise.resolve(null),
};
