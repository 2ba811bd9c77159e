import { expect } from '@playwright/test';
import { getButton, openApp } from '../support/app';
import { abortRequests, stallRequests } from '../support/network';
import { defineScene } from '../support/scenes';
import { createUser } from '../support/users';

defineScene('paywall', async ({ page, translate, capture }) => {
  const subscribeButton = getButton(page, translate('paywall.action.idle'));
  await openApp(page, '/paywall', await createUser());
  await capture('paywall');

  await getButton(page, translate('paywall.restore')).click();
  await capture('paywall-nothing-to-restore');

  await subscribeButton.click();
  await capture('paywall-test-store');
  await getButton(page, 'Cancel').click();
  await capture('paywall-cancelled');

  await subscribeButton.click();
  await getButton(page, 'Fail purchase').click();
  await capture('paywall-failed');

  await abortRequests(page, /purchases$/);
  await subscribeButton.click();
  await getButton(page, 'Confirm purchase').click();
  await capture('paywall-not-activated');

  await stallRequests(page, /purchases$/);
  await getButton(page, translate('paywall.activate')).click();
  await capture('paywall-purchasing');
});

defineScene('paywall offline', async ({ page, capture }) => {
  await openApp(page, '/paywall');
  await page.context().setOffline(true);
  await capture('paywall-offline');
});

defineScene('paywall with Premium', async ({ page, translate, capture }) => {
  await openApp(page, '/paywall', await createUser({ isPremium: true }));
  await expect(getButton(page, translate('paywall.continue'))).toBeVisible();
  await capture('paywall-active');
});

defineScene('paywall without plans', async ({ page, capture }) => {
  await openApp(page);

  for (const result of ['pending', 'failure', 'empty']) {
    await page.evaluate(
      (value) => localStorage.setItem('formulark.dev.plansResult', value),
      result,
    );
    await openApp(page, '/paywall');
    await capture(`paywall-plans-${result}`);
  }
});
