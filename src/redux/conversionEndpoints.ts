import { getErrorCode } from '../services/api/ApiError';
import type { Notation, RequestBody, ResponseBody } from '../services/api/operations';
import type { Conversion, HistoryPage, SharedFormula } from '../services/api/schema';
import { api } from './api';
import { GENERATION_TIMEOUT_MS } from './baseQuery';

interface ConversionQuery {
  id: string;
  notation: Notation;
}

function getConversionPath(id: string): string {
  // The id can come from a deep link.
  return `/conversions/${encodeURIComponent(id)}`;
}

export const conversionApi = api.injectEndpoints({
  endpoints: (build) => ({
    convert: build.mutation<
      ResponseBody<'convert'>,
      { body: RequestBody<'convert'>; notation: Notation }
    >({
      query: ({ body, notation }) => ({
        method: 'POST',
        url: '/convert',
        params: notation,
        data: body,
        timeout: GENERATION_TIMEOUT_MS,
      }),
      // Also after a failure: the server may have saved a conversion whose response was lost.
      invalidatesTags: ['Me', 'History'],
    }),
    listConversions: build.infiniteQuery<
      HistoryPage,
      { search: string; notation: Notation },
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ queryArg: { search, notation }, pageParam: cursor }) => ({
        url: '/conversions',
        params: { ...notation, search: search || undefined, cursor },
      }),
      providesTags: ['History'],
    }),
    getConversion: build.query<Conversion, ConversionQuery>({
      query: ({ id, notation }) => ({ url: getConversionPath(id), params: notation }),
      providesTags: (_result, _error, { id }) => [{ type: 'Conversion', id }],
    }),
    deleteConversion: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: getConversionPath(id) }),
      invalidatesTags: (_result, _error, id) => ['History', { type: 'Conversion', id }],
    }),
    restoreConversion: build.mutation<void, string>({
      query: (id) => ({ method: 'POST', url: `${getConversionPath(id)}/restore` }),
      invalidatesTags: (_result, _error, id) => ['History', { type: 'Conversion', id }],
    }),
    // A query, although a POST: the server generates the steps once and then repeats them.
    explainConversion: build.query<ResponseBody<'explainConversion'>, ConversionQuery>({
      query: ({ id, notation }) => ({
        method: 'POST',
        url: `${getConversionPath(id)}/explain`,
        params: notation,
        timeout: GENERATION_TIMEOUT_MS,
      }),
      providesTags: (_result, _error, { id }) => [{ type: 'Conversion', id }],
      async onQueryStarted(_query, { dispatch, queryFulfilled }) {
        // A 403 shows that the cached entitlement is out of date.
        await queryFulfilled.catch(({ error }) => {
          if (getErrorCode(error) === 'premium_required') dispatch(api.util.invalidateTags(['Me']));
        });
      },
    }),
    shareConversion: build.mutation<ResponseBody<'shareConversion'>, string>({
      query: (id) => ({ method: 'POST', url: `${getConversionPath(id)}/share` }),
    }),
    getSharedFormula: build.query<SharedFormula, { slug: string; notation: Notation }>({
      query: ({ slug, notation }) => ({
        url: `/share/${encodeURIComponent(slug)}`,
        params: notation,
        isPublic: true,
      }),
      // A link can be revoked at any time.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useListConversionsInfiniteQuery,
  useGetConversionQuery,
  useDeleteConversionMutation,
  useRestoreConversionMutation,
  useExplainConversionQuery,
  useShareConversionMutation,
  useGetSharedFormulaQuery,
} = conversionApi;
