import { expect, test, type Page } from '@playwright/test';
import { getButton, getStoredToken, getVisibleText, openApp } from '../support/app';
import { getDescriptionField, submitDescription } from '../support/convert';
import { queryDatabase } from '../support/database';
import { callApi, createUser } from '../support/users';

async function subscribe(page: Page, storeChoice = 'Confirm purchase') {
  await getButton(page, 'Subscribe').click();
  await getButton(page, storeChoice).click();
}

async function getEntitlement(page: Page) {
  const token = (await getStoredToken(page)) ?? '';
  return (await callApi('GET', '/me', token)).entitlement;
}

test('a purchase before any session returns to Settings with Premium active', async ({ page }) => {
  await openApp(page, '/settings');

  await getButton(page, 'Upgrade to Premium').click();
  await subscribe(page);

  await expect(getButton(page, 'Manage subscription')).toBeVisible();
  expect(await getEntitlement(page)).toMatchObject({ tier: 'premium' });
});

test('a purchase from Explain goes on to the explanation', async ({ page }) => {
  await openApp(page);
  await submitDescription(page, 'Sum B where A is North');

  await getButton(page, /^Explain/).click();
  await subscribe(page);

  await expect(page).toHaveURL(/\/explanation$/);
  await expect(page.getByRole('radio', { name: /SUMIF/ })).toBeVisible();
});

for (const { storeChoice, expectedText } of [
  { storeChoice: 'Cancel', expectedText: 'Purchase cancelled.' },
  { storeChoice: 'Fail purchase', expectedText: "The purchase didn't go through." },
]) {
  test(`"${storeChoice}" in the test store leaves the plan free`, async ({ page }) => {
    await openApp(page, '/paywall');

    await subscribe(page, storeChoice);

    await expect(getVisibleText(page, expectedText)).toBeVisible();
    expect(await getEntitlement(page)).toMatchObject({ tier: 'free' });
  });
}

test('Restore moves the subscription from the previous account to this one', async ({ page }) => {
  const previousUser = await createUser();
  await openApp(page, '/paywall', previousUser);
  await subscribe(page);
  await expect(getDescriptionField(page)).toBeVisible();

  await openApp(page, '/paywall', await createUser());
  await getButton(page, 'Restore').click();

  await expect.poll(() => getEntitlement(page)).toMatchObject({ tier: 'premium' });
  const { entitlement } = await callApi('GET', '/me', previousUser.token);
  expect(entitlement.tier).toBe('free');
});

test("an expired entitlement is renewed from the store's subscription", async ({ page }) => {
  const user = await createUser();
  await openApp(page, '/paywall', user);
  await subscribe(page);
  await expect(getDescriptionField(page)).toBeVisible();

  await queryDatabase('UPDATE entitlements SET expires_at = now() WHERE user_id = $1', [user.id]);
  await page.reload();

  await expect.poll(() => getEntitlement(page)).toMatchObject({ tier: 'premium' });
});

test('the deletion sheet leads to the store, where the renewal can be stopped', async ({
  page,
}) => {
  await openApp(page, '/settings', await createUser());
  await getButton(page, 'Upgrade to Premium').click();
  await subscribe(page);
  await getButton(page, 'Delete my data').click();
  await expect(getButton(page, 'Keep my data')).toBeVisible();

  await getButton(page, 'Manage subscription').click();
  await getButton(page, 'Stop renewing').click();
  await getButton(page, 'Manage subscription').click();

  await expect(getButton(page, 'Resume renewing')).toBeVisible();
});
