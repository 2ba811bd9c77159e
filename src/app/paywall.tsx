import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PaywallScreen } from '../components/paywall/PaywallScreen';

export default function PaywallRoute(): ReactElement {
  const { conversionId } = useLocalSearchParams<{ conversionId?: string }>();
  return <PaywallScreen conversionId={conversionId} />;
}
