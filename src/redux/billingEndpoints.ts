import type { Entitlement } from '../services/api/schema';
import type { Plan, Purchase } from '../services/BillingService';
import { api } from './api';
import type { ThunkExtra } from './store';

export const billingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPlans: build.query<Plan[], void>({
      async queryFn(_argument, { extra }) {
        try {
          return { data: await (extra as ThunkExtra).services.billing.getPlans() };
        } catch {
          return { error: { code: 'unavailable', status: null } };
        }
      },
    }),
    recordPurchase: build.mutation<Entitlement, Purchase>({
      query: ({ source, receipt }) => ({
        method: 'POST',
        url: '/billing/purchases',
        data: { source, receipt },
      }),
      // 'Conversion' discards the 403 responses that the free plan received.
      invalidatesTags: (_result, error) => (error ? [] : ['Me', 'History', 'Conversion']),
    }),
  }),
});

export const { useGetPlansQuery, useRecordPurchaseMutation } = billingApi;
