import { useAccountSync } from '../../hooks/useAccountSync';
import { useConnectivitySync } from '../../hooks/useConnectivitySync';
import { useEntitlementRenewal } from '../../hooks/useEntitlementRenewal';
import { useLocaleSync } from '../../hooks/useLocaleSync';
import { useTokenRejection } from '../../hooks/useTokenRejection';

/** The app-wide subscriptions, in a leaf component so that their updates render no screen. */
export function BackgroundSync(): null {
  useLocaleSync();
  useConnectivitySync();
  useAccountSync();
  useEntitlementRenewal();
  useTokenRejection();
  return null;
}
