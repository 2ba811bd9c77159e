import { selectMe } from '../redux/cacheSlice';
import { useAppSelector } from '../redux/hooks';
import { useHasPassed } from './useHasPassed';

export function useIsPremium(): boolean {
  const entitlement = useAppSelector((state) => selectMe(state)?.entitlement);
  const hasExpired = useHasPassed(entitlement?.expiresAt);

  return entitlement?.tier === 'premium' && !hasExpired;
}
