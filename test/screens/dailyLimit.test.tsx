import { act, screen } from '@testing-library/react-native';
import {
  DESCRIPTION,
  getConvertBodies,
  getDescriptionField,
  submitDescription,
} from '../support/convertActions';
import { setDeviceLocale, setOnline } from '../support/fakeDevice';
import { NoResponse } from '../support/fakeHttpClient';
import { createServerWithSession } from '../support/fakeServer';
import { PREMIUM_ENTITLEMENT } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';

function renderWithUsedCount(usedCount: number) {
  return renderApp({ server: createServerWithSession({ usedCount }) });
}

test('a conversion at 4 uses leaves the counter at "0 conversions left today"', async () => {
  const app = await renderWithUsedCount(4);
  expect(screen.getByText('1 conversion left today')).toBeOnTheScreen();

  await submitDescription(app);
  await app.pressButton('New');

  expect(screen.getByText('0 conversions left today')).toBeOnTheScreen();
});

test('at 5 uses, Convert shows the local renewal time and sends no request', async () => {
  const app = await renderWithUsedCount(5);

  await submitDescription(app);

  expect(screen.getByText(/^Free conversions renew at 7:00\sPM\.$/)).toBeOnTheScreen();
  expect(getConvertBodies(app)).toEqual([]);
});

test("the renewal time follows the phone's 24-hour setting", async () => {
  setDeviceLocale('en-US', { uses24hourClock: true });

  await submitDescription(await renderWithUsedCount(5));

  expect(screen.getByText('Free conversions renew at 19:00.')).toBeOnTheScreen();
});

test('dismissing the limit sheet keeps the text', async () => {
  const app = await renderWithUsedCount(5);
  await submitDescription(app);

  await app.pressButton('Not now');

  expect(screen.queryByText("That's all 5 for today")).toBeNull();
  expect(getDescriptionField()).toHaveDisplayValue(DESCRIPTION);
});

test("the limit sheet's Upgrade opens Paywall", async () => {
  const app = await renderWithUsedCount(5);
  await submitDescription(app);

  await app.user.press(screen.getAllByRole('button', { name: 'Upgrade' }).at(-1) as never);
  await advanceTime();

  expect(app.getPathname()).toBe('/paywall');
});

test('a limit reached on another device opens the sheet and updates the counter', async () => {
  const app = await renderWithUsedCount(3);
  app.server.account.usedCount = 5;

  await submitDescription(app);
  await app.pressButton('Not now');

  expect(screen.getByText('0 conversions left today')).toBeOnTheScreen();
});

test('a request whose lost response reached the limit is repeated', async () => {
  const app = await renderWithUsedCount(4);
  app.server.failOnce('POST /convert', new NoResponse());
  app.server.account.usedCount = 5;
  await submitDescription(app);
  expect(screen.getByText('0 conversions left today')).toBeOnTheScreen();

  await app.pressButton('Convert');

  expect(getConvertBodies(app)).toHaveLength(2);
});

test('the counter renews at UTC midnight without a restart or a request', async () => {
  jest.setSystemTime(new Date('2027-03-10T23:59:50Z'));
  await renderWithUsedCount(5);
  act(() => setOnline(false));

  await advanceTime(10_000);

  expect(screen.getByText('5 conversions left today')).toBeOnTheScreen();
});

test('a premium user sees no counter and no Upgrade', async () => {
  await renderApp({ server: createServerWithSession({ entitlement: PREMIUM_ENTITLEMENT }) });

  expect(screen.queryByText(/left today/)).toBeNull();
  expect(screen.queryByText('Upgrade')).toBeNull();
});

test('the counter returns when Premium expires', async () => {
  const expiresAt = new Date(Date.now() + 5000).toISOString();
  const entitlement = { ...PREMIUM_ENTITLEMENT, expiresAt };
  await renderApp({ server: createServerWithSession({ entitlement }) });

  await advanceTime(5000);

  expect(screen.getByText('5 conversions left today')).toBeOnTheScreen();
});
