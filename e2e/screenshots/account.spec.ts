import { expect, type Page } from '@playwright/test';
import { getButton, getVisibleText, openApp } from '../support/app';
import { createEmail, createMember, getField, PASSWORD } from '../support/members';
import { stubResponse } from '../support/network';
import { defineScene } from '../support/scenes';
import { createUser } from '../support/users';

async function openAsGuestWithHistory(page: Page, path: string) {
  const guest = await createUser();
  await guest.addConversion('Sum B where A is North');
  await guest.addConversion('Average of column C');
  await openApp(page, path, guest);
}

defineScene('sign-up', async ({ page, translate, capture }) => {
  await openAsGuestWithHistory(page, '/sign-up');
  await capture('sign-up');

  await getField(page, translate('account.email')).fill(createEmail());
  await getField(page, translate('account.password')).fill('k3!vq9x');
  await getButton(page, translate('account.signUp.submit')).click();
  await capture('sign-up-short-password');

  await getField(page, translate('account.password')).fill('password123');
  await getButton(page, translate('account.showPassword')).click();
  await getButton(page, translate('account.signUp.submit')).click();
  await expect(getVisibleText(page, translate('account.errors.too_common'))).toBeVisible();
  await capture('sign-up-common-password');
});

defineScene('sign-in', async ({ page, translate, capture }) => {
  await openAsGuestWithHistory(page, '/sign-in');
  await expect(page.getByRole('checkbox')).toBeVisible();
  await capture('sign-in');

  await stubResponse(page, /signin$/, 429, { code: 'rate_limited', retryAfterSeconds: 290 });
  await page.getByRole('checkbox').click();
  await getField(page, translate('account.email')).fill(createEmail());
  await getField(page, translate('account.password')).fill(PASSWORD);
  await getButton(page, translate('account.signIn.submit')).click();
  await capture('sign-in-refused');
});

defineScene('password reset', async ({ page, translate, capture }) => {
  await openApp(page, `/reset-password?email=${createEmail()}`);
  await capture('reset-request');

  await getButton(page, translate('account.reset.sendCode')).click();
  await getField(page, translate('account.reset.code')).fill('48151623');
  await getField(page, translate('account.newPassword')).fill(PASSWORD);
  await getButton(page, translate('account.reset.submit')).click();
  await expect(getVisibleText(page, translate('errors.invalid_code'))).toBeVisible();
  await capture('reset-wrong-code');
});

defineScene('password change', async ({ page, capture }) => {
  await openApp(page, '/change-password', await createMember());
  await capture('change-password');
});
