import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { Purchase } from '../../src/services/BillingService';
import {
  createMemberServer,
  getBodies,
  MEMBER_DESCRIPTION,
  renderSettings,
} from '../support/accountActions';
import { setOnline } from '../support/fakeDevice';
import { PREMIUM_ENTITLEMENT } from '../support/fixtures';
import { advanceTime } from '../support/renderApp';
import { addBillingRoute, createPurchase, createTestBilling } from '../support/testBilling';

const ROUTE = 'POST /billing/purchases';
const HOUR_MS = 60 * 60 * 1000;

let billing: ReturnType<typeof createTestBilling>;

beforeEach(() => {
  billing = createTestBilling();
  billing.restorePurchases.mockResolvedValue(createPurchase());
});

function getTimeIn(hourCount: number) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

function renderSubscriber(expiresAt: string) {
  const server = createMemberServer({ entitlement: { ...PREMIUM_ENTITLEMENT, expiresAt } });
  return renderSettings(addBillingRoute(server), { billing });
}

test('does not ask the store for an account that never subscribed', async () => {
  await renderSettings(createMemberServer(), { billing });

  expect(billing.restorePurchases).not.toHaveBeenCalled();
});

test('asks the store only once the last 24 hours begin', async () => {
  await renderSubscriber(getTimeIn(25));
  expect(billing.restorePurchases).not.toHaveBeenCalled();

  await advanceTime(HOUR_MS);
  await advanceTime();

  expect(screen.getByText('until Mar 10, 2028')).toBeOnTheScreen();
});

test('renews an entitlement that expired while the app was closed', async () => {
  await renderSubscriber(getTimeIn(-100));

  expect(await screen.findByText('until Mar 10, 2028')).toBeOnTheScreen();
});

test('sends no receipt until the store has a later expiry', async () => {
  const expiresAt = getTimeIn(1);
  billing.restorePurchases.mockResolvedValueOnce(createPurchase(expiresAt));
  const app = await renderSubscriber(expiresAt);
  expect(getBodies(app, ROUTE)).toEqual([]);

  await advanceTime(HOUR_MS);
  await advanceTime();

  expect(getBodies(app, ROUTE)).toHaveLength(1);
});

test('retries on reconnection after a store failure', async () => {
  billing.restorePurchases.mockRejectedValueOnce(new Error('The store failed.'));
  const app = await renderSubscriber(getTimeIn(1));

  act(() => setOnline(false));
  act(() => setOnline(true));
  await advanceTime();

  expect(getBodies(app, ROUTE)).toHaveLength(1);
});

test('retries on return to the foreground after a store failure', async () => {
  billing.restorePurchases.mockRejectedValueOnce(new Error('The store failed.'));
  const app = await renderSubscriber(getTimeIn(1));

  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('active')));
  await advanceTime();

  expect(getBodies(app, ROUTE)).toHaveLength(1);
});

test('a receipt that arrives after sign-out is not sent', async () => {
  let resolveRestore = (_purchase: Purchase) => {};
  billing.restorePurchases.mockReturnValue(new Promise((resolve) => (resolveRestore = resolve)));
  const app = await renderSubscriber(getTimeIn(1));
  await app.pressButton('Sign out');

  resolveRestore(createPurchase());
  await advanceTime();

  expect(getBodies(app, ROUTE)).toEqual([]);
});

test('expiry without a renewal returns the account to free and keeps its history', async () => {
  billing.restorePurchases.mockResolvedValue(null);
  const app = await renderSubscriber(getTimeIn(1));

  await advanceTime(HOUR_MS);

  expect(screen.getByText('Premium ended Mar 10, 2027')).toBeOnTheScreen();
  await app.openTab('History');
  expect(screen.getByText(MEMBER_DESCRIPTION)).toBeOnTheScreen();
});
