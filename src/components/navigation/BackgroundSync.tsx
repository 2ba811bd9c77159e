import { useAccountSync } from '../../hooks/useAccountSync';
import { useConnectivitySync } from '../../hooks/useConnectivitySync';
import { useLocaleSync } from '../../hooks/useLocaleSync';
import { useTokenRejection } from '../../hooks/useTokenRejection';

/** The app-wide subscriptions, in a leaf component so that their updates render no screen. */
export function BackgroundSync(): null {
  useLocaleSync();
  useConnectivitySync();
  useAccountSync();
  useTokenRejection();
  return null;
}
