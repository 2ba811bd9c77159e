import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRecordPurchaseMutation } from '../redux/billingEndpoints';
import { selectMe } from '../redux/cacheSlice';
import { selectIsOffline } from '../redux/deviceSlice';
import { useAppSelector } from '../redux/hooks';
import { useHasPassed } from './useHasPassed';
import { useServices } from './useServices';

/** The stores charge for the next period within the last 24 hours of the current one. */
const RENEWAL_WINDOW_MS = 24 * 60 * 60 * 1000;

function getRenewalWindowStart(expiresAt: string): string {
  return new Date(Date.parse(expiresAt) - RENEWAL_WINDOW_MS).toISOString();
}

/**
 * Sends the store's newest receipt for a subscription that is about to expire or has expired.
 * Runs when the renewal window starts, at expiry, on reconnection and on return to the foreground.
 */
export function useEntitlementRenewal(): void {
  const { billing } = useServices();
  const [recordPurchase] = useRecordPurchaseMutation();
  const isOffline = useAppSelector(selectIsOffline);
  const expiresAt = useAppSelector((state) => selectMe(state)?.entitlement.expiresAt);
  const isRenewalDue = useHasPassed(expiresAt && getRenewalWindowStart(expiresAt));
  const hasExpired = useHasPassed(expiresAt);

  useEffect(() => {
    if (!expiresAt || !isRenewalDue || isOffline) return;
    const expiryMs = Date.parse(expiresAt);
    // False once the session has changed, so that the receipt does not move to the next account.
    let isCurrent = true;

    async function renewEntitlement(): Promise<void> {
      // A store failure needs no message: the next trigger retries.
      const purchase = await billing.restorePurchases().catch(() => null);
      if (isCurrent && purchase && Date.parse(purchase.expiresAt) > expiryMs) {
        await recordPurchase(purchase);
      }
    }

    void renewEntitlement();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void renewEntitlement();
    });

    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [billing, recordPurchase, expiresAt, isRenewalDue, hasExpired, isOffline]);
}
