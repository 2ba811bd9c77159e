import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { PurchaseActions, PurchaseOutcome } from '../../hooks/usePurchase';
import { useTranslate } from '../../hooks/useTranslate';
import { selectIsOffline } from '../../redux/deviceSlice';
import { useAppSelector } from '../../redux/hooks';
import { isApiError } from '../../services/api/ApiError';
import type { Plan } from '../../services/BillingService';
import { LegalLinks } from '../account/LegalLinks';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/theme';

const OUTCOME_STYLES: Record<PurchaseOutcome, { icon: IconName; tone?: Tone }> = {
  cancelled: { icon: 'information-circle-outline' },
  nothingToRestore: { icon: 'information-circle-outline' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  restoreFailed: { icon: 'alert-circle', tone: 'danger' },
  notActivated: { icon: 'alert-circle', tone: 'premium' },
};

function describeOutcome(outcome: PurchaseOutcome, error: unknown, translate: TFunction): string {
  const advice = translate(`paywall.outcomes.${outcome}.message`);
  if (!isApiError(error)) return advice;

  // The advice of the other outcomes concerns the store, which is not what failed.
  const reason = translate(`errors.${error.code}`);
  return outcome === 'notActivated' ? `${reason} ${advice}` : reason;
}

function CheckoutNotice({ state }: Pick<PurchaseActions, 'state'>): ReactElement | null {
  const translate = useTranslate();
  const isOffline = useAppSelector(selectIsOffline);

  // Being offline is what disables Subscribe, so it replaces the outcome of an unpaid attempt.
  if (state.status === 'ended' && (!isOffline || state.purchase)) {
    const { outcome, error } = state;

    return (
      <Notice
        {...OUTCOME_STYLES[outcome]}
        title={translate(`paywall.outcomes.${outcome}.title`)}
        message={describeOutcome(outcome, error, translate)}
      />
    );
  }

  if (!isOffline) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      title={translate('common.offline')}
      message={translate('paywall.offlineHint')}
    />
  );
}

interface CheckoutProps {
  /** Undefined while the plans are loading. */
  plan: Plan | undefined;
  purchase: PurchaseActions;
}

/** The main action, with the last outcome above it and the renewal terms below it. */
export function Checkout({ plan, purchase }: CheckoutProps): ReactElement {
  const { state, purchasePlan, retryActivation } = purchase;
  const translate = useTranslate();
  const isOffline = useAppSelector(selectIsOffline);
  const isCompact = useIsCompactHeight();

  // The user has paid, so the button must not offer a second purchase.
  const inactivePurchase = state.status === 'ended' && state.purchase;

  return (
    <View style={styles.checkout}>
      <CheckoutNotice state={state} />
      {inactivePurchase ? (
        <Button
          label={translate('paywall.activate')}
          onPress={() => retryActivation(inactivePurchase)}
        />
      ) : (
        <Button
          label={translate(`paywall.action.${state.status === 'ended' ? 'idle' : state.status}`)}
          isLoading={state.status === 'purchasing' || state.status === 'restoring'}
          isDisabled={!plan || isOffline}
          onPress={() => plan && purchasePlan(plan.id)}
        />
      )}
      <View style={styles.terms}>
        <Text variant="caption" color="textSecondary" isCentered>
          {plan &&
            `${translate(`paywall.plans.${plan.period}.terms`, { price: plan.formattedPrice })}${isCompact ? ' ' : '\n'}`}
          {translate('paywall.optional')}
        </Text>
        <LegalLinks />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: 10 },
  // The links' touch targets are taller than their text.
  terms: { marginBottom: -14 },
});
