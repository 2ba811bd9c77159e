import { expect, test } from 'vitest';
import { fakeGoogleProvider } from '../../dev/fakeGoogle.ts';
import { API_ROUTES } from '../../src/routes.ts';
import { createPkcePair } from '../auth/googleSupport.ts';
import {
  createEmail,
  createIsolatedDatabase,
  createReceipt,
  PASSWORD,
  startTestServer,
} from '../support/testServer.ts';
import { readAllTables } from './support.ts';

const OWNER_EMAIL = 'owner@example.com';
const OWNER_PASSWORD = 'known to the owner only';
const OWNER_REQUEST_ID = 'request-1';
const NEW_PASSWORD = 'chosen by another user';
const { codeVerifier, codeChallenge } = createPkcePair();

/**
 * For each route, the request of another premium member that comes closest to the owner's data.
 * Path parameters name the owner's shared conversion, or its deleted one with `isDeleted`.
 */
const CASES = {
  getHealth: { status: 200 },
  getCapabilities: { status: 200 },
  getMe: { status: 200 },
  updateMe: { body: { locale: 'pl', lastTarget: 'numbers' }, status: 204 },
  getDataSummary: { status: 200, expectedBody: { conversionCount: 0, sharedLinkCount: 0 } },
  exportData: { status: 200 },
  deleteMe: { status: 204 },
  convert: {
    body: { description: 'sum column B', target: 'excel', requestId: OWNER_REQUEST_ID },
    status: 200,
  },
  listConversions: { query: '?search=zanzibar', status: 200 },
  getConversion: { status: 404 },
  deleteConversion: { status: 404 },
  restoreConversion: { isDeleted: true, status: 404 },
  explainConversion: { status: 404 },
  shareConversion: { status: 404 },
  getSharedFormula: { status: 200, isTextPublic: true },
  recordPurchase: { body: createReceipt(), status: 200 },
  createGuest: { status: 200 },
  signUp: { body: { email: OWNER_EMAIL, password: NEW_PASSWORD }, status: 400 },
  signIn: { body: { email: OWNER_EMAIL, password: PASSWORD }, status: 400 },
  signInWithGoogle: {
    body: { code: `${codeChallenge}:${OWNER_EMAIL}`, codeVerifier },
    status: 400,
  },
  signOut: { status: 204 },
  requestPasswordReset: { body: { email: createEmail() }, status: 204 },
  confirmPasswordReset: {
    body: { email: OWNER_EMAIL, code: 'not the code', newPassword: NEW_PASSWORD },
    status: 400,
  },
  changePassword: { body: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD }, status: 204 },
};

async function createOwner(server) {
  const owner = await server.createMemberClient(OWNER_EMAIL);
  await owner.post('/me/password', { currentPassword: PASSWORD, newPassword: OWNER_PASSWORD });
  await owner.post('/auth/password-reset', { email: OWNER_EMAIL });
  await owner.post('/billing/purchases', createReceipt());
  const shared = await owner.convert('sum of zanzibar', { requestId: OWNER_REQUEST_ID });
  const deleted = await owner.convert('count of zanzibar');
  const [sharedId, deletedId] = [shared, deleted].map(({ body }) => body.conversion.id);
  await owner.delete(`/conversions/${deletedId}`);
  await owner.post(`/conversions/${sharedId}/explain`);
  const { slug } = (await owner.post(`/conversions/${sharedId}/share`)).body;
  return { userId: owner.userId, sharedId, deletedId, slug };
}

test('the table has a case for every route', () => {
  const operationIds = API_ROUTES.map(({ operationId }) => operationId);
  expect(Object.keys(CASES).sort()).toEqual(operationIds.sort());
});

test.each(API_ROUTES)(
  "$method $path neither reads nor changes another user's data",
  async (route) => {
    const testCase = CASES[route.operationId];
    const databaseUrl = await createIsolatedDatabase();
    const server = await startTestServer({ databaseUrl, googleProvider: fakeGoogleProvider });
    const owner = await createOwner(server);
    const otherMember = await server.createMemberClient();
    await otherMember.post('/billing/purchases', createReceipt());
    const readOwnerRows = async () =>
      Object.values(await readAllTables(server.database))
        .flat()
        .filter((row) => row.includes(owner.userId));
    const rowsBefore = await readOwnerRows();

    const path = route.path
      .replace('{id}', testCase.isDeleted ? owner.deletedId : owner.sharedId)
      .replace('{slug}', owner.slug);
    const body = testCase.body && { ...testCase.body, id: owner.userId, userId: owner.userId };
    const response = await otherMember.sendRequest(
      route.method,
      path + (testCase.query ?? ''),
      body,
    );

    expect(response).toMatchObject({ status: testCase.status, body: testCase.expectedBody ?? {} });
    const secrets = [owner.userId, OWNER_EMAIL, ...(testCase.isTextPublic ? [] : ['zanzibar'])];
    expect(secrets.filter((secret) => response.text.includes(secret))).toEqual([]);
    expect(await readOwnerRows()).toEqual(rowsBefore);
  },
);

test.each(API_ROUTES.filter(({ authentication }) => authentication === 'required'))(
  '$method $path refuses a request without a token',
  async ({ method, path }) => {
    const server = await startTestServer();
    expect((await server.anonymous.sendRequest(method, path.replace('{id}', '1'))).status).toBe(
      401,
    );
  },
);
