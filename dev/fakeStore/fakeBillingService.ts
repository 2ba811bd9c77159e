import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import type { BillingService, Plan, Purchase } from '../../src/services/BillingService';
import { showStorePrompt } from './storePrompt';

/** The store account's subscription, which outlives the app's sessions as a real one does. */
const STORAGE_KEY = 'formulark.dev.subscription';

/** Holds "empty", "failure" or "pending" to select the result of `getPlans`. */
const PLANS_RESULT_KEY = 'formulark.dev.plansResult';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const PERIODS_MS = { year: 365 * DAY_MS, month: 30 * DAY_MS };

const PLANS: Plan[] = [
  { id: 'premium.yearly', period: 'year', price: 29.99, formattedPrice: '$29.99' },
  { id: 'premium.monthly', period: 'month', price: 4.99, formattedPrice: '$4.99' },
];

interface Subscription {
  id: string;
  periodMs: number;
  expiryMs: number;
  isRenewing: boolean;
}

function writeSubscription(subscription: Subscription): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(subscription));
}

/** Renews an expired subscription first, unless it was cancelled. */
async function readActiveSubscription(): Promise<Subscription | null> {
  const subscription: Subscription | null = JSON.parse(
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null',
  );
  if (!subscription || subscription.expiryMs > Date.now()) return subscription;
  if (!subscription.isRenewing) return null;

  const renewedSubscription = { ...subscription, expiryMs: Date.now() + subscription.periodMs };
  await writeSubscription(renewedSubscription);
  return renewedSubscription;
}

function toPurchase({ id, expiryMs }: Subscription): Purchase {
  return {
    tier: 'premium',
    expiresAt: new Date(expiryMs).toISOString(),
    source: Platform.OS === 'android' ? 'play_store' : 'app_store',
    // The format that the verifier of the server's dev entry accepts.
    receipt: `fake-receipt:${id}:${expiryMs}`,
  };
}

/** Stands in for the app stores. The person at the screen chooses each outcome on a sheet. */
export const fakeBillingService: BillingService = {
  async getPlans() {
    const result = await AsyncStorage.getItem(PLANS_RESULT_KEY);
    if (result === 'failure') throw new Error(`${PLANS_RESULT_KEY} is "failure".`);
    if (result === 'pending') return new Promise(() => undefined);
    return result === 'empty' ? [] : PLANS;
  },

  async purchasePlan(planId) {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Error(`The test store has no planId "${planId}".`);

    const choice = await showStorePrompt(
      `Formulark Premium, ${plan.formattedPrice} a ${plan.period}`,
      {
        confirm: 'Confirm purchase',
        confirmBriefly: 'Confirm for 1 minute',
        fail: 'Fail purchase',
      },
    );
    if (choice === null) return null;
    if (choice === 'fail')
      throw new Error(`The test store declined planId "${planId}" on request.`);

    const periodMs = choice === 'confirm' ? PERIODS_MS[plan.period] : MINUTE_MS;
    const subscription = {
      id: nanoid(),
      periodMs,
      expiryMs: Date.now() + periodMs,
      isRenewing: true,
    };
    await writeSubscription(subscription);
    return toPurchase(subscription);
  },

  async restorePurchases() {
    const subscription = await readActiveSubscription();
    return subscription && toPurchase(subscription);
  },

  async manageSubscription() {
    const subscription = await readActiveSubscription();
    if (!subscription) {
      await showStorePrompt('No subscription was bought on this device', {});
      return;
    }

    const { isRenewing, expiryMs } = subscription;
    const choice = await showStorePrompt(
      `${isRenewing ? 'Renews' : 'Ends'} ${new Date(expiryMs).toLocaleString()}`,
      { toggleRenewal: isRenewing ? 'Stop renewing' : 'Resume renewing' },
    );
    if (choice) await writeSubscription({ ...subscription, isRenewing: !isRenewing });
  },
};
