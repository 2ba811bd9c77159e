import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';
import { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { ApiError } from '../services/api/ApiError';
import type { ApiError as ServerError } from '../services/api/schema';
import { selectIsOffline } from './deviceSlice';
import { selectLanguage } from './preferencesSlice';
import { selectToken, tokenRejected } from './sessionSlice';
import type { RootState, ThunkExtra } from './store';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Exceeds the server's 30 s generation deadline, so that its 504 arrives first. */
export const GENERATION_TIMEOUT_MS = 35_000;

interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params' | 'data' | 'timeout' | 'transformResponse'
> {
  /** Sends no token, and accepts the response even if the session has changed since. */
  isPublic?: boolean;
}

function toApiError(error: unknown, isOffline: boolean): ApiError {
  if (!isAxiosError<ServerError | undefined>(error)) throw error;
  if (!error.response) return { code: isOffline ? 'offline' : 'unreachable', status: null };

  const { data, status } = error.response;
  // A proxy or captive portal answers with a body of its own.
  if (typeof data?.code !== 'string') return { code: 'unavailable', status };
  return { ...data, status };
}

/**
 * A pending mutation may have rotated the token on the server before its response has arrived.
 * If the token is in fact revoked, that mutation receives a 401 of its own.
 */
function hasOtherPendingMutation(queryApi: BaseQueryApi): boolean {
  const { mutations } = (queryApi.getState() as RootState).api;
  const pendingMutations = Object.values(mutations).filter(
    (mutation) => mutation?.status === 'pending',
  );
  return pendingMutations.length > (queryApi.type === 'mutation' ? 1 : 0);
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { isPublic = false, ...request },
  queryApi,
) => {
  const getState = queryApi.getState as () => RootState;
  const { httpClient } = (queryApi.extra as ThunkExtra).services;
  const token = isPublic ? null : selectToken(getState());

  const result = await httpClient
    .request({
      timeout: DEFAULT_TIMEOUT_MS,
      ...request,
      signal: queryApi.signal,
      headers: {
        'Accept-Language': selectLanguage(getState()),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    })
    .then(
      (response) => ({ data: response.data, error: undefined }),
      (error: unknown) => ({ error: toApiError(error, selectIsOffline(getState())) }),
    );

  // A late response must neither restore an ended session's data nor end the current session.
  if (token !== null && token !== selectToken(getState())) {
    return { error: { code: 'session_changed', status: null } };
  }
  if (token && result.error?.code === 'unauthorized' && !hasOtherPendingMutation(queryApi)) {
    queryApi.dispatch(tokenRejected());
  }
  return result;
};
