import { selectMe } from '../redux/cacheSlice';
import { useAppSelector } from '../redux/hooks';
import { FREE_DAILY_LIMIT } from '../services/limits';
import { useHasPassed } from './useHasPassed';
import { useIsPremium } from './useIsPremium';

/** The free conversions left today, or null for Premium. Renews without a request. */
export function useRemainingCount(): number | null {
  const isPremium = useIsPremium();
  const usage = useAppSelector((state) => selectMe(state)?.usage);
  const hasRenewed = useHasPassed(usage?.renewsAt);

  if (isPremium) return null;
  return hasRenewed ? FREE_DAILY_LIMIT : (usage?.remainingCount ?? FREE_DAILY_LIMIT);
}
