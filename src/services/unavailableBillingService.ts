import { Linking, Platform } from 'react-native';
import type { BillingService } from './BillingService';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** The billing of a build without a store adapter: it sells nothing and restores nothing. */
export const unavailableBillingService: BillingService = {
  getPlans: async () => [],
  restorePurchases: async () => null,

  async purchasePlan(planId) {
    throw new Error(`Cannot purchase planId "${planId}": this build has no store adapter.`);
  },

  async manageSubscription() {
    await Linking.openURL(
      Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL,
    );
  },
};
