import { act, screen } from '@testing-library/react-native';
import type { Step } from '../../src/services/api/schema';
import type { Purchase } from '../../src/services/BillingService';
import { createServices } from '../../src/services/createServices';
import {
  createAccountServer,
  createGuestServer,
  createMemberServer,
  getBodies,
  renderSettings,
} from '../support/accountActions';
import { setOnline } from '../support/fakeDevice';
import { ErrorResponse, NoResponse } from '../support/fakeHttpClient';
import { createConversion } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { addBillingRoute, createPurchase, createTestBilling } from '../support/testBilling';

const ROUTE = 'POST /billing/purchases';

let billing: ReturnType<typeof createTestBilling>;

beforeEach(() => {
  billing = createTestBilling();
});

async function renderPaywall(server = createMemberServer()) {
  const app = await renderSettings(addBillingRoute(server), { billing });
  await app.pressButton('Upgrade to Premium');
  return app;
}

describe('plans', () => {
  test("show the store's prices and the saving", async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/YearlySave 49%\$29.99/);
    expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/Monthly\$4.99/);
  });

  test("state the selected plan's renewal terms, with Terms and Privacy", async () => {
    const app = await renderPaywall();

    await app.selectOption(/Monthly/);

    expect(screen.getByText(/^\$4.99 a month. Renews until you cancel/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Terms' })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Privacy' })).toBeOnTheScreen();
  });

  test('cannot be bought while they load', async () => {
    billing.getPlans.mockReturnValue(new Promise(() => {}));

    await renderPaywall();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('load on retry after a store failure', async () => {
    billing.getPlans.mockRejectedValueOnce(new Error('The store failed.'));
    const app = await renderPaywall();
    expect(screen.getByText("Couldn't load the prices.")).toBeOnTheScreen();

    await app.pressButton('Try again');

    expect(screen.getByText('$29.99')).toBeOnTheScreen();
  });

  test('cannot be bought offline', async () => {
    await renderPaywall();

    act(() => setOnline(false));

    expect(screen.getByText('Connect to subscribe.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test("are unavailable with the production entry's billing", async () => {
    const services = { billing: createServices('https://formulark.test').billing };

    await renderApp({ services, url: '/paywall' });

    expect(screen.getByText('Subscriptions are unavailable.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
  });
});

describe('a purchase', () => {
  test('buys the selected plan and sends its receipt', async () => {
    const app = await renderPaywall();

    await app.selectOption(/Monthly/);
    await app.pressButton('Subscribe');

    expect(billing.purchasePlan).toHaveBeenCalledWith('monthly');
    expect(getBodies(app, ROUTE)).toEqual([
      { source: 'app_store', receipt: createPurchase().receipt },
    ]);
  });

  test('returns to the previous screen with Premium active, before the profile reloads', async () => {
    const app = await renderPaywall();
    app.server.delayResponses('GET /me');

    await app.pressButton('Subscribe');

    expect(app.getPathname()).toBe('/settings');
    expect(screen.getByText('until Mar 10, 2028')).toBeOnTheScreen();
  });

  test('creates a guest first when there is no session', async () => {
    const app = await renderPaywall(createAccountServer());

    await app.pressButton('Subscribe');

    expect(app.server.getRequests(ROUTE)).toMatchObject([
      { token: expect.stringMatching(/^guest/) },
    ]);
  });

  test('does not reach the store when no guest can be created', async () => {
    const app = await renderPaywall(createAccountServer());
    app.server.failOnce('POST /auth/guest', new NoResponse());

    await app.pressButton('Subscribe');

    expect(screen.getByText(/^Can't reach Formulark/)).toBeOnTheScreen();
    expect(billing.purchasePlan).not.toHaveBeenCalled();
  });

  test('blocks a second purchase and Restore while it runs', async () => {
    billing.purchasePlan.mockReturnValue(new Promise(() => {}));
    const app = await renderPaywall();

    await app.pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribing…' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('is recorded even if the user has closed the screen', async () => {
    let confirmPurchase = (_purchase: Purchase) => {};
    billing.purchasePlan.mockReturnValue(new Promise((resolve) => (confirmPurchase = resolve)));
    const app = await renderPaywall();
    await app.pressButton('Subscribe');
    await app.pressButton('Close');

    confirmPurchase(createPurchase());
    await advanceTime();

    expect(app.getPathname()).toBe('/settings');
    expect(screen.getByText('until Mar 10, 2028')).toBeOnTheScreen();
  });

  test('that fails to activate after the screen was closed points to Restore', async () => {
    const app = await renderPaywall();
    app.server.failOnce(ROUTE, new NoResponse());
    const releaseResponse = app.server.delayResponses(ROUTE);
    await app.pressButton('Subscribe');
    await app.pressButton('Close');

    releaseResponse();
    await advanceTime();

    expect(screen.getByText(/^Your purchase isn't active yet/)).toBeOnTheScreen();
  });

  test('that the user cancels sends no receipt', async () => {
    billing.purchasePlan.mockResolvedValue(null);
    const app = await renderPaywall();

    await app.pressButton('Subscribe');

    expect(screen.getByText('Purchase cancelled.')).toBeOnTheScreen();
    expect(getBodies(app, ROUTE)).toEqual([]);
  });

  test('that fails in the store can be tried again', async () => {
    billing.purchasePlan.mockRejectedValue(new Error('The store failed.'));
    const app = await renderPaywall();

    await app.pressButton('Subscribe');

    expect(screen.getByText("The purchase didn't go through.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('grants nothing if the server refuses the receipt', async () => {
    const app = await renderPaywall();
    app.server.failOnce(ROUTE, new ErrorResponse(400, 'invalid_receipt'));

    await app.pressButton('Subscribe');
    expect(screen.getByText(/^The store couldn't confirm this purchase/)).toBeOnTheScreen();
    await app.pressButton('Close');

    expect(screen.getByText('Free')).toBeOnTheScreen();
  });

  test('whose receipt did not reach the server is activated without a second charge', async () => {
    const app = await renderPaywall();
    app.server.failOnce(ROUTE, new NoResponse());
    await app.pressButton('Subscribe');

    await app.pressButton('Activate Premium');

    expect(screen.getByText('until Mar 10, 2028')).toBeOnTheScreen();
    expect(billing.purchasePlan).toHaveBeenCalledTimes(1);
  });

  test('unlocks the hidden history', async () => {
    const server = addBillingRoute(createGuestServer(12));
    const app = await renderApp({ server, services: { billing }, url: '/history' });
    await app.pressButton(/Older items unlock with Premium/);

    await app.pressButton('Subscribe');

    expect(app.getPathname()).toBe('/history');
    expect(screen.queryByText('Older items unlock with Premium')).toBeNull();
  });
});

describe('on the way to an explanation', () => {
  const STEP_TEXT = 'Adds up column B.';

  async function subscribeFrom(pathSuffix: string) {
    const conversion = createConversion({ formula: '=SUM(B:B)' });
    const step = {
      order: 1,
      part: 'SUM(B:B)',
      text: STEP_TEXT,
      tokenRange: { start: 1, end: 5 },
    } as Step;
    const server = addBillingRoute(
      createMemberServer({ conversions: [conversion], steps: [step] }),
    );
    const app = await renderApp({
      server,
      services: { billing },
      url: `/conversions/${conversion.id}${pathSuffix}`,
    });

    if (!pathSuffix) await app.pressButton(/^Explain/);
    await app.pressButton('Subscribe');
    return app;
  }

  test('a purchase goes on to the steps, and Back skips the paywall', async () => {
    const app = await subscribeFrom('');
    expect(await screen.findByText(STEP_TEXT)).toBeOnTheScreen();

    await app.pressButton('Back');

    expect(app.getPathname()).toMatch(/^\/conversions\/[\w-]+$/);
  });

  test('the earlier 403 does not send the subscriber back to the paywall', async () => {
    await subscribeFrom('/explanation');

    expect(await screen.findByText(STEP_TEXT)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test("activates the store account's subscription", async () => {
    billing.restorePurchases.mockResolvedValue(createPurchase());
    const app = await renderPaywall();

    await app.pressButton('Restore');

    expect(screen.getByText('until Mar 10, 2028')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    const app = await renderPaywall();

    await app.pressButton('Restore');

    expect(screen.getByText('Nothing to restore.')).toBeOnTheScreen();
  });

  test('tells a store failure from an absent subscription', async () => {
    billing.restorePurchases.mockRejectedValue(new Error('The store failed.'));
    const app = await renderPaywall();

    await app.pressButton('Restore');

    expect(screen.getByText("Couldn't restore.")).toBeOnTheScreen();
  });
});
