import { useGetDataSummaryQuery } from '../redux/accountEndpoints';
import { selectCachedEntries, selectMe } from '../redux/cacheSlice';
import { useAppSelector } from '../redux/hooks';

/** How many conversions a sign-up or sign-in would take along, hidden ones included. */
export function useGuestConversionCount(): number {
  const isGuest = useAppSelector((state) => selectMe(state)?.isGuest ?? false);
  const cachedCount = useAppSelector((state) => selectCachedEntries(state)?.length ?? 0);
  const { currentData: summary } = useGetDataSummaryQuery(undefined, { skip: !isGuest });

  return isGuest ? (summary?.conversionCount ?? cachedCount) : 0;
}
