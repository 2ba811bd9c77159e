import type { DataSummary } from '../services/api/schema';
import { api } from './api';
import type { RootState } from './rootReducer';

/** The export and the deletion take time in proportion to the history's length. */
const EXPORT_TIMEOUT_MS = 120_000;
const DELETION_TIMEOUT_MS = 30_000;

/** Keeps the state of the deletion request until the session ends. */
export const DELETION_CACHE_KEY = 'accountDeletion';

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDataSummary: build.query<DataSummary, void>({
      query: () => ({ url: '/me/summary' }),
      // Any conversion, deletion or share changes the counts.
      keepUnusedDataFor: 0,
    }),
    exportData: build.mutation<string, void>({
      query: () => ({
        url: '/me/export',
        timeout: EXPORT_TIMEOUT_MS,
        // The document can be tens of megabytes, so only an error body is parsed.
        transformResponse: (body, _headers, status) => (status === 200 ? body : JSON.parse(body)),
      }),
    }),
    deleteMe: build.mutation<void, void>({
      query: () => ({ method: 'DELETE', url: '/me', timeout: DELETION_TIMEOUT_MS }),
    }),
  }),
});

export const { useGetDataSummaryQuery, useExportDataMutation, useDeleteMeMutation } = accountApi;

const selectDeletionRequest = accountApi.endpoints.deleteMe.select(DELETION_CACHE_KEY);

export function selectWasDeletionRequested(state: RootState): boolean {
  return !selectDeletionRequest(state).isUninitialized;
}
