import { createSlice, original } from '@reduxjs/toolkit';
import type { Notation } from '../services/api/operations';
import type { Conversion, Me } from '../services/api/schema';
import { billingApi } from './billingEndpoints';
import { conversionApi } from './conversionEndpoints';
import { profileApi } from './profileEndpoints';

export const MAX_CACHED_CONVERSION_COUNT = 100;

/** Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHED_JSON_LENGTH = 600_000;

export interface CachedConversion {
  conversion: Conversion;
  /** The notation in which `conversion` was fetched. */
  notation: Notation;
}

/** The latest server state, persisted for start-up and offline use. */
export interface CacheState {
  me: Me | null;
  /** The newest conversions, newest first; null until the history has been fetched. */
  entries: CachedConversion[] | null;
  hasHiddenConversions: boolean;
}

const initialState: CacheState = { me: null, entries: null, hasHiddenConversions: false };

function limitEntries(entries: CachedConversion[]): CachedConversion[] {
  let jsonLength = 0;

  return entries.slice(0, MAX_CACHED_CONVERSION_COUNT).filter((entry) => {
    jsonLength += JSON.stringify(entry).length;
    return jsonLength <= MAX_CACHED_JSON_LENGTH;
  });
}

function omitEntry(state: CacheState, conversionId: string): CachedConversion[] {
  // Without `original`, measuring the entries would create a draft proxy for every token.
  return (original(state)?.entries ?? []).filter((entry) => entry.conversion.id !== conversionId);
}

const { convert, listConversions, deleteConversion } = conversionApi.endpoints;

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addMatcher(profileApi.endpoints.getMe.matchFulfilled, (state, { payload: me }) => {
        state.me = me;
      })
      .addMatcher(billingApi.endpoints.recordPurchase.matchFulfilled, (state, { payload }) => {
        if (state.me) state.me.entitlement = payload;
      })
      .addMatcher(convert.matchFulfilled, (state, { payload: { conversion, usage }, meta }) => {
        const entry = { conversion, notation: meta.arg.originalArgs.notation };
        state.entries = limitEntries([entry, ...omitEntry(state, conversion.id)]);
        if (state.me) state.me.usage = usage;
      })
      .addMatcher(listConversions.matchFulfilled, (state, { payload: { pages }, meta }) => {
        const { search, notation } = meta.arg.originalArgs;
        if (search) return;

        const conversions = pages.flatMap((page) => page.conversions);
        state.entries = limitEntries(conversions.map((conversion) => ({ conversion, notation })));
        state.hasHiddenConversions = pages.some((page) => page.hasHiddenConversions);
      })
      .addMatcher(deleteConversion.matchFulfilled, (state, { meta }) => {
        state.entries = omitEntry(state, meta.arg.originalArgs);
      });
  },
  selectors: {
    selectMe: (state) => state.me,
    selectCachedEntries: (state) => state.entries,
    selectHasHiddenConversions: (state) => state.hasHiddenConversions,
    selectCachedEntry: (state, conversionId: string) =>
      state.entries?.find((entry) => entry.conversion.id === conversionId),
  },
});

export const { selectMe, selectCachedEntries, selectHasHiddenConversions, selectCachedEntry } =
  cacheSlice.selectors;
