import type { RequestBody } from '../services/api/operations';
import { api } from './api';
import { selectToken } from './sessionSlice';
import type { AppThunk } from './store';

interface SessionResponse {
  token: string;
}

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<SessionResponse, RequestBody<'signUp'>>({
      query: (body) => ({ method: 'POST', url: '/auth/signup', data: body }),
    }),
    signIn: build.mutation<SessionResponse, RequestBody<'signIn'>>({
      query: (body) => ({ method: 'POST', url: '/auth/signin', data: body }),
    }),
    signInWithGoogle: build.mutation<SessionResponse, RequestBody<'signInWithGoogle'>>({
      query: (body) => ({ method: 'POST', url: '/auth/google', data: body }),
    }),
    requestPasswordReset: build.mutation<void, RequestBody<'requestPasswordReset'>>({
      query: (body) => ({
        method: 'POST',
        url: '/auth/password-reset',
        data: body,
        isPublic: true,
      }),
    }),
    confirmPasswordReset: build.mutation<void, RequestBody<'confirmPasswordReset'>>({
      query: (body) => ({
        method: 'POST',
        url: '/auth/password-reset/confirm',
        data: body,
        isPublic: true,
      }),
    }),
    changePassword: build.mutation<void, RequestBody<'changePassword'>>({
      query: (body) => ({ method: 'POST', url: '/me/password', data: body }),
    }),
  }),
});

export const {
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useChangePasswordMutation,
} = authApi;

/** Revokes the current token. Not an endpoint, because ending the session aborts those. */
export function revokeToken(): AppThunk {
  return (_dispatch, getState, { services }) => {
    const headers = { Authorization: `Bearer ${selectToken(getState())}` };
    // Sign-out must work offline. An unrevoked token is stored nowhere, and expires on the server.
    services.httpClient.post('/auth/signout', undefined, { headers }).catch(() => undefined);
  };
}
