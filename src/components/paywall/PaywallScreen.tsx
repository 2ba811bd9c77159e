import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useIsPremium } from '../../hooks/useIsPremium';
import { usePurchase } from '../../hooks/usePurchase';
import { useTranslate } from '../../hooks/useTranslate';
import { useGetPlansQuery } from '../../redux/billingEndpoints';
import { selectIsOffline } from '../../redux/deviceSlice';
import { useAppSelector } from '../../redux/hooks';
import { goBack } from '../navigation/navigate';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { TextButton } from '../ui/TextButton';
import { BenefitList } from './BenefitList';
import { Checkout } from './Checkout';
import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';
import { PlansPlaceholder, type PlansStatus } from './PlansPlaceholder';

/** Above this font scale, a fixed footer would leave too little room for the plans. */
const MAX_FIXED_FOOTER_FONT_SCALE = 1.3;

interface PaywallScreenProps {
  /** The conversion whose explanation the user asked for. */
  conversionId: string | undefined;
}

export function PaywallScreen({ conversionId }: PaywallScreenProps): ReactElement {
  const translate = useTranslate();
  const isPremium = useIsPremium();
  const isOffline = useAppSelector(selectIsOffline);
  const isCompact = useIsCompactHeight();
  const isFooterFixed = useWindowDimensions().fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;

  const { data: plans, isError, isFetching, refetch } = useGetPlansQuery();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const selectedPlan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];

  function leavePaywall(): void {
    if (conversionId) router.replace(`/conversions/${conversionId}/explanation`);
    else goBack();
  }

  const purchase = usePurchase(leavePaywall);
  const isBusy = purchase.state.status === 'purchasing' || purchase.state.status === 'restoring';
  // On a short phone, a notice takes the room of the benefits, so that the plans stay in view.
  const hasNotice = isOffline || purchase.state.status === 'ended';
  const canRestore = !isPremium && !isBusy && selectedPlan !== undefined;

  function renderPlans(): ReactNode {
    if (isPremium) return <Notice icon="star" tone="premium" title={translate('paywall.active')} />;
    // A plan has been paid for, so there is none to choose.
    if (purchase.state.status === 'ended' && purchase.state.purchase) return null;

    if (plans && selectedPlan) {
      return (
        <PlanPicker
          plans={plans}
          selectedPlan={selectedPlan}
          isDisabled={isBusy}
          onSelect={setSelectedPlanId}
        />
      );
    }
    return <PlansPlaceholder status={getPlaceholderStatus()} />;
  }

  function getPlaceholderStatus(): PlansStatus {
    if (plans) return 'unavailable';
    return isError && !isFetching ? 'failed' : 'loading';
  }

  function renderFooter(): ReactElement {
    if (isPremium) return <Button label={translate('paywall.continue')} onPress={leavePaywall} />;
    if (selectedPlan || getPlaceholderStatus() === 'loading')
      return <Checkout plan={selectedPlan} purchase={purchase} />;
    if (plans) return <Button label={translate('paywall.continueFree')} onPress={goBack} />;
    return <Button label={translate('common.tryAgain')} onPress={refetch} />;
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          dismissKind="close"
          action={
            canRestore && (
              <TextButton
                variant={isCompact ? 'secondary' : 'body'}
                label={translate('paywall.restore')}
                onPress={purchase.restorePurchases}
              />
            )
          }
        />
      }
      footer={isFooterFixed && renderFooter()}
    >
      <PaywallHero />
      {!(isCompact && hasNotice) && <BenefitList />}
      {renderPlans()}
      {!isFooterFixed && renderFooter()}
    </ScrollScreen>
  );
}
