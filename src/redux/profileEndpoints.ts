import type { RequestBody, ResponseBody } from '../services/api/operations';
import type { Me } from '../services/api/schema';
import { api } from './api';

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    createGuest: build.mutation<ResponseBody<'createGuest'>, void>({
      query: () => ({ method: 'POST', url: '/auth/guest', isPublic: true }),
    }),
    getCapabilities: build.query<ResponseBody<'getCapabilities'>, void>({
      query: () => ({ url: '/capabilities', isPublic: true }),
    }),
    getMe: build.query<Me, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
    }),
    updateMe: build.mutation<void, RequestBody<'updateMe'>>({
      query: (changes) => ({ method: 'PATCH', url: '/me', data: changes }),
      invalidatesTags: (_result, error) => (error ? [] : ['Me']),
    }),
  }),
});

export const { useGetCapabilitiesQuery, useGetMeQuery, useUpdateMeMutation } = profileApi;
