import { accountRoutes } from './account/routes.ts';
import { googleSignInRoute } from './auth/google/routes.ts';
import { passwordRoutes } from './auth/passwordRoutes.ts';
import { authRoutes } from './auth/routes.ts';
import { billingRoutes } from './billing/routes.ts';
import { capabilitiesRoute } from './capabilitiesRoute.ts';
import { conversionRoutes } from './conversions/routes.ts';
import type { Route } from './http/defineRoute.ts';
import { healthRoute } from './http/healthRoute.ts';
import { sharingRoutes } from './sharing/routes.ts';

export const API_ROUTES: Route[] = [
  healthRoute,
  ...accountRoutes,
  ...sharingRoutes,
  ...conversionRoutes,
  ...authRoutes,
  ...passwordRoutes,
  googleSignInRoute,
  ...billingRoutes,
  capabilitiesRoute,
];
