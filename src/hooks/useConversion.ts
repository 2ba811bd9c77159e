import { shallowEqual } from 'react-redux';
import { selectCachedEntry } from '../redux/cacheSlice';
import { useGetConversionQuery } from '../redux/conversionEndpoints';
import { useAppSelector } from '../redux/hooks';
import { selectNotation } from '../redux/preferencesSlice';
import { selectHasSession } from '../redux/sessionSlice';
import { getErrorCode } from '../services/api/ApiError';
import type { Conversion } from '../services/api/schema';

export type ConversionState =
  | { status: 'loaded'; conversion: Conversion; hasPreviousNotation: boolean }
  | { status: 'loading' | 'missing' | 'locked' }
  | { status: 'failed'; error: unknown; retry: () => void };

/** A conversion is immutable, so a cached copy in the current notation needs no request. */
export function useConversion(id: string): ConversionState {
  const hasSession = useAppSelector(selectHasSession);
  const notation = useAppSelector(selectNotation);
  const entry = useAppSelector((state) => selectCachedEntry(state, id));
  const isCurrent = shallowEqual(entry?.notation, notation);

  const query = useGetConversionQuery(
    { id, notation },
    { skip: !hasSession || isCurrent, refetchOnMountOrArgChange: true },
  );
  const errorCode = query.isError ? getErrorCode(query.error) : null;

  if (entry && isCurrent) {
    return { status: 'loaded', conversion: entry.conversion, hasPreviousNotation: false };
  }
  // The server answers "invalid" for an id that is not a UUID.
  if (!hasSession || errorCode === 'not_found' || errorCode === 'invalid') {
    return { status: 'missing' };
  }
  if (errorCode === 'premium_required') return { status: 'locked' };
  if (query.currentData) {
    return { status: 'loaded', conversion: query.currentData, hasPreviousNotation: false };
  }
  if (!errorCode) return { status: 'loading' };
  if (entry) return { status: 'loaded', conversion: entry.conversion, hasPreviousNotation: true };
  return { status: 'failed', error: query.error, retry: query.refetch };
}
