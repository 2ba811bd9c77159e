import { z } from 'zod';
import { entitlementSchema } from '../billing/schemas.ts';
import { describeUsage, usageSchema } from '../conversions/dailyUsage.ts';
import { LANGUAGES } from '../formula/notation.ts';
import { defineRoute } from '../http/defineRoute.ts';
import { targetSchema } from '../http/schemas.ts';
import { updatePreferences } from './profileRepository.ts';

const preferencesSchema = z.object({ locale: z.enum(LANGUAGES), lastTarget: targetSchema });

const getMeRoute = defineRoute({
  operationId: 'getMe',
  method: 'get',
  path: '/me',
  summary: "Returns the user's profile, plan and usage",
  authentication: 'required',
  response: z
    .object({
      id: z.uuid(),
      email: z.string().nullable(),
      isGuest: z.boolean(),
      ...preferencesSchema.shape,
      entitlement: entitlementSchema,
      usage: usageSchema,
    })
    .meta({ id: 'Me' }),
  async handleRequest({ user }) {
    return {
      ...user,
      entitlement: {
        tier: user.isPremium ? ('premium' as const) : ('free' as const),
        expiresAt: user.entitlementExpiresAt?.toISOString() ?? null,
        source: user.entitlementSource,
      },
      usage: describeUsage(user),
    };
  },
});

const updateMeRoute = defineRoute({
  operationId: 'updateMe',
  method: 'patch',
  path: '/me',
  summary: "Stores the user's language and last target",
  authentication: 'required',
  body: preferencesSchema.partial(),
  async handleRequest({ user, body }, { database }) {
    await updatePreferences(database, user.id, body);
  },
});

export const accountRoutes = [getMeRoute, updateMeRoute];
