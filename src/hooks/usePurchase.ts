import { useState } from 'react';
import { useRecordPurchaseMutation } from '../redux/billingEndpoints';
import { useAppDispatch } from '../redux/hooks';
import { ensureSession } from '../redux/sessionThunks';
import type { Purchase } from '../services/BillingService';
import { useServices } from './useServices';

export type PurchaseOutcome =
  | 'cancelled'
  | 'failed'
  | 'nothingToRestore'
  | 'restoreFailed'
  /** The store has the subscription, but the server has not recorded it. */
  | 'notActivated';

type PurchaseState =
  | { status: 'idle' | 'purchasing' | 'restoring' }
  | { status: 'ended'; outcome: PurchaseOutcome; error?: unknown };

export interface PurchaseActions {
  state: PurchaseState;
  purchasePlan: (planId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

const OUTCOMES = {
  purchasing: { withoutPurchase: 'cancelled', withError: 'failed' },
  restoring: { withoutPurchase: 'nothingToRestore', withError: 'restoreFailed' },
} as const;

/** Gets a subscription from the store, and calls `onActivated` once the server has accepted it. */
export function usePurchase(onActivated: () => void): PurchaseActions {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [recordPurchase] = useRecordPurchaseMutation();
  const [state, setState] = useState<PurchaseState>({ status: 'idle' });

  async function activatePremium(
    status: keyof typeof OUTCOMES,
    requestPurchase: () => Promise<Purchase | null>,
  ): Promise<void> {
    let purchase: Purchase | null = null;
    setState({ status });

    try {
      // First, so that the store charges nobody who has no account to receive the subscription.
      await dispatch(ensureSession());
      purchase = await requestPurchase();
      if (!purchase) {
        setState({ status: 'ended', outcome: OUTCOMES[status].withoutPurchase });
        return;
      }

      await recordPurchase(purchase).unwrap();
      setState({ status: 'idle' });
      onActivated();
    } catch (error) {
      const outcome = purchase ? 'notActivated' : OUTCOMES[status].withError;
      setState({ status: 'ended', outcome, error });
    }
  }

  return {
    state,
    purchasePlan: (planId) => activatePremium('purchasing', () => billing.purchasePlan(planId)),
    restorePurchases: () => activatePremium('restoring', () => billing.restorePurchases()),
  };
}
