import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectCachedEntries, selectHasHiddenConversions } from '../redux/cacheSlice';
import { useListConversionsInfiniteQuery } from '../redux/conversionEndpoints';
import { selectIsOffline } from '../redux/deviceSlice';
import { selectDeletedIds, selectSearchText } from '../redux/historySlice';
import { useAppSelector } from '../redux/hooks';
import { selectNotation } from '../redux/preferencesSlice';
import { selectHasSession } from '../redux/sessionSlice';
import type { Conversion } from '../services/api/schema';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 250;

export interface History {
  /** Null while there is neither a response nor a cached copy. */
  conversions: Conversion[] | null;
  isSearching: boolean;
  hasHiddenConversions: boolean;
  /** True if cached rows are shown in a notation that the user has changed since. */
  hasPreviousNotation: boolean;
  /** The failure of the latest request. */
  error: unknown;
  isRefreshing: boolean;
  isLoadingMore: boolean;
  refresh: () => Promise<void>;
  loadMore: () => void;
}

/** Ignores case, and the separators and spacing with which a formula is displayed. */
function toSearchText(text: string): string {
  return text.toLowerCase().replace(/[,;]\s*/g, ',');
}

function matchesSearch({ description, formula }: Conversion, search: string): boolean {
  return toSearchText(`${description}\n${formula}`).includes(toSearchText(search));
}

/** The server's pages for the current search, or the cached rows until those arrive. */
export function useHistory(): History {
  const hasSession = useAppSelector(selectHasSession);
  const isOffline = useAppSelector(selectIsOffline);
  const notation = useAppSelector(selectNotation);
  const cachedEntries = useAppSelector(selectCachedEntries);
  const hasHiddenConversions = useAppSelector(selectHasHiddenConversions);
  const deletedIds = useAppSelector(selectDeletedIds);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const typedSearch = useAppSelector(selectSearchText).trim();
  const debouncedSearch = useDebouncedValue(typedSearch, SEARCH_DELAY_MS);
  const search = typedSearch && debouncedSearch;

  const query = useListConversionsInfiniteQuery({ search, notation }, { skip: !hasSession });
  const fetchedConversions = query.currentData?.pages.flatMap((page) => page.conversions);
  const isUnreachable = isOffline || query.isError;
  const hasPreviousNotation =
    !fetchedConversions &&
    (cachedEntries ?? []).some((entry) => !shallowEqual(entry.notation, notation));

  function getConversions(): Conversion[] | null {
    if (!hasSession) return [];
    if (fetchedConversions) return fetchedConversions;
    if (!cachedEntries) return null;

    const matches = cachedEntries
      .map((entry) => entry.conversion)
      .filter((conversion) => matchesSearch(conversion, search));
    const shouldAwaitResponse = hasPreviousNotation || matches.length === 0;
    return shouldAwaitResponse && !isUnreachable ? null : matches;
  }

  async function refresh(): Promise<void> {
    if (!hasSession) return;
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching && !isUnreachable) void query.fetchNextPage();
  }

  return {
    conversions: getConversions()?.filter(({ id }) => !deletedIds.includes(id)) ?? null,
    isSearching: search !== '',
    hasHiddenConversions,
    hasPreviousNotation,
    error: query.isError ? query.error : undefined,
    isRefreshing,
    isLoadingMore: query.isFetchingNextPage,
    refresh,
    loadMore,
  };
}
