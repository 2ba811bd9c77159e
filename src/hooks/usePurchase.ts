import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useRecordPurchaseMutation } from '../redux/billingEndpoints';
import { useAppDispatch } from '../redux/hooks';
import { ensureSession } from '../redux/sessionThunks';
import type { Purchase } from '../services/BillingService';
import { useFinishScreen } from './useFinishScreen';
import { useServices } from './useServices';
import { useShowToast } from './useShowToast';
import { useTranslate } from './useTranslate';

export type PurchaseOutcome =
  | 'cancelled'
  | 'failed'
  | 'nothingToRestore'
  | 'restoreFailed'
  /** The store has the subscription, but the server has not recorded it. */
  | 'notActivated';

type PurchaseState =
  | { status: 'idle' | 'purchasing' | 'restoring' }
  | { status: 'ended'; outcome: PurchaseOutcome; purchase?: Purchase | null; error?: unknown };

export interface PurchaseActions {
  state: PurchaseState;
  purchasePlan: (planId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Resends the receipt of a purchase whose activation failed. */
  retryActivation: (purchase: Purchase) => Promise<void>;
}

const OUTCOMES = {
  purchasing: { withoutPurchase: 'cancelled', withError: 'failed' },
  restoring: { withoutPurchase: 'nothingToRestore', withError: 'restoreFailed' },
} as const;

/**
 * Gets a subscription from the store, and calls `onActivated` once the server has accepted it.
 * If the user has closed the screen by then, only a toast reports the result.
 */
export function usePurchase(onActivated: () => void): PurchaseActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const finishScreen = useFinishScreen();
  const showToast = useShowToast();
  const translate = useTranslate();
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
      finishScreen(translate('paywall.active'), onActivated);
    } catch (error) {
      const outcome = purchase ? 'notActivated' : OUTCOMES[status].withError;
      setState({ status: 'ended', outcome, purchase, error });
      if (purchase && !navigation.isFocused()) {
        showToast({ message: translate('paywall.restoreLater'), isError: true });
      }
    }
  }

  return {
    state,
    purchasePlan: (planId) => activatePremium('purchasing', () => billing.purchasePlan(planId)),
    restorePurchases: () => activatePremium('restoring', () => billing.restorePurchases()),
    retryActivation: (purchase) => activatePremium('purchasing', async () => purchase),
  };
}
