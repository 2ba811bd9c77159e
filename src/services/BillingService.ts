export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** In the store's currency. Only for comparing plans. */
  price: number;
  /** As the store displays it, such as "$4.99". */
  formattedPrice: string;
}

/** An active subscription. The server grants premium only if its verifier accepts `receipt`. */
export interface Purchase {
  tier: 'premium';
  /** ISO 8601. */
  expiresAt: string;
  source: 'app_store' | 'play_store';
  receipt: string;
}

/** The app store's billing. Every method rejects if the store fails. */
export interface BillingService {
  /** In display order. Resolves with an empty array if subscriptions are unavailable. */
  getPlans(): Promise<Plan[]>;
  /** Shows the store's purchase sheet. Resolves with null if the user cancels. */
  purchasePlan(planId: string): Promise<Purchase | null>;
  /**
   * Resolves with the store account's active subscription, or null.
   * Must show no prompt, because renewal calls it without a user action.
   */
  restorePurchases(): Promise<Purchase | null>;
  /** Opens the store's subscription settings. */
  manageSubscription(): Promise<void>;
}
