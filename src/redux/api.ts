import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/** Each resource injects its endpoints from a file of its own. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Me', 'History', 'Conversion'],
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
