import type { Conversion, HistoryPage, Me, Step } from '../../src/services/api/schema';
import {
  createFakeHttpClient,
  ErrorResponse,
  type FakeRequest,
  type Handler,
} from './fakeHttpClient';
import { createConversion, FREE_ENTITLEMENT } from './fixtures';

const DAILY_LIMIT = 5;
const FREE_HISTORY_LENGTH = 10;
const PAGE_SIZE = 20;
const DAY_MS = 24 * 60 * 60 * 1000;

function createAccount() {
  return {
    /** The one valid token, or null if no user exists. */
    token: null as string | null,
    email: null as string | null,
    locale: 'en' as Me['locale'],
    lastTarget: 'excel' as Me['lastTarget'],
    entitlement: FREE_ENTITLEMENT,
    usedCount: 0,
    conversions: [] as Conversion[],
    deletedIds: new Set<string>(),
    steps: [] as Step[],
  };
}

export type FakeAccount = ReturnType<typeof createAccount>;

/** The API for one user, in memory. The browser tests cover the same flows on the real server. */
export function createFakeServer(overrides: Partial<FakeAccount> = {}) {
  const account = { ...createAccount(), ...overrides };
  const requests: FakeRequest[] = [];
  const isPremium = () => account.entitlement.tier === 'premium';
  const listConversions = () => account.conversions.filter(({ id }) => !account.deletedIds.has(id));

  function getUsage() {
    return {
      remainingCount: isPremium() ? null : DAILY_LIMIT - account.usedCount,
      renewsAt: new Date((Math.floor(Date.now() / DAY_MS) + 1) * DAY_MS).toISOString(),
    };
  }

  function getConversion(id: string) {
    const conversion = listConversions().find((candidate) => candidate.id === id);
    if (!conversion) throw new ErrorResponse(404, 'not_found');
    return conversion;
  }

  function getHistoryPage({ cursor = '0', search = '' }: FakeRequest['query']): HistoryPage {
    const matches = listConversions()
      .slice(0, isPremium() ? undefined : FREE_HISTORY_LENGTH)
      .filter(({ description }) => description.includes(search));
    const endIndex = Number(cursor) + PAGE_SIZE;

    return {
      conversions: matches.slice(Number(cursor), endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
      hasHiddenConversions: !isPremium() && listConversions().length > FREE_HISTORY_LENGTH,
    };
  }

  function requireSession(handler: Handler): Handler {
    return (request) => {
      if (!request.token || request.token !== account.token) {
        throw new ErrorResponse(401, 'unauthorized');
      }
      return handler(request);
    };
  }

  const handlers: Record<string, Handler> = {
    'GET /capabilities': () => ({ aiProvider: 'none', isGoogleSignInAvailable: true }),
    'POST /auth/guest': () => {
      Object.assign(account, createAccount(), { token: `guest-token-${requests.length}` });
      return { token: account.token };
    },
    'GET /me': requireSession(() => {
      const { email, locale, lastTarget, entitlement } = account;
      const profile = { id: 'user-1', email, isGuest: email === null, locale, lastTarget };
      return { ...profile, hasPassword: email !== null, entitlement, usage: getUsage() };
    }),
    'PATCH /me': requireSession(({ body }) => void Object.assign(account, body)),
    'POST /convert': requireSession(({ body: { description, target } }) => {
      if (getUsage().remainingCount === 0) throw new ErrorResponse(429, 'daily_limit');
      const conversion = createConversion({ description, target } as Partial<Conversion>);
      account.conversions.unshift(conversion);
      account.usedCount += 1;
      return { conversion, usage: getUsage() };
    }),
    'GET /conversions': requireSession(({ query }) => getHistoryPage(query)),
    'GET /conversions/:id': requireSession(({ pathParameter }) => getConversion(pathParameter)),
    'DELETE /conversions/:id': requireSession(
      ({ pathParameter }) => void account.deletedIds.add(pathParameter),
    ),
    'POST /conversions/:id/restore': requireSession(
      ({ pathParameter }) => void account.deletedIds.delete(pathParameter),
    ),
    'POST /conversions/:id/explain': requireSession(() => {
      if (!isPremium()) throw new ErrorResponse(403, 'premium_required');
      return { steps: account.steps };
    }),
    'POST /conversions/:id/share': requireSession(({ pathParameter: id }) => ({
      slug: id,
      url: `https://formulark.test/s/${id}`,
    })),
    'GET /share/:slug': ({ pathParameter }) => getConversion(pathParameter),
  };

  return {
    account,
    /** Assign to add a route or to replace its handler. */
    handlers,
    requireSession,
    httpClient: createFakeHttpClient(handlers, requests),
    getRequests: (route?: string) =>
      requests.filter((request) => route === undefined || request.route === route),

    /** Makes the next request to `route` throw `failure`. */
    failOnce(route: string, failure: object) {
      const handler = handlers[route] as Handler;
      handlers[route] = () => {
        handlers[route] = handler;
        throw failure;
      };
    },

    /** Handles requests to `route` at once, but delivers their responses only on release. */
    delayResponses(route: string) {
      const handler = handlers[route] as Handler;
      let release = () => {};
      const released = new Promise<void>((resolve) => (release = resolve));
      handlers[route] = (request) =>
        new Promise((resolve) => resolve(handler(request))).finally(() => released);
      return release;
    },
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;

/** A server on which the user already has a session. */
export function createServerWithSession(overrides: Partial<FakeAccount> = {}) {
  return createFakeServer({ token: 'stored-token', ...overrides });
}
