import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp } from '../support/app';
import { createMember } from '../support/members';
import { abortRequests, stallRequests } from '../support/network';
import { defineScene } from '../support/scenes';
import { callApi, createUser } from '../support/users';

const DESCRIPTIONS = ['Sum B where A is North', 'Average of column C', 'Count the values in B'];

defineScene('settings without a session', async ({ page, translate, capture }) => {
  await openApp(page, '/settings');
  await capture('settings-no-session');

  await getButton(page, new RegExp(`^${translate('settings.language.title')},`)).click();
  await capture('settings-language');
});

defineScene('settings of a guest', async ({ page, translate, capture }) => {
  const guest = await createUser();
  await guest.addConversion('Sum B where A is North');
  await openApp(page, '/settings', guest);

  await getButton(page, translate('account.deletion.guest.action')).scrollIntoViewIfNeeded();
  await capture('settings-guest-end');
  await getButton(page, translate('account.deletion.guest.action')).click();
  await capture('deletion-guest');
});

defineScene('settings of a free member', async ({ page, translate, capture }) => {
  await openApp(page, '/settings', await createMember());
  await expect(getButton(page, translate('settings.signOut'))).toBeVisible();
  await capture('settings-free');

  await page.context().setOffline(true);
  await capture('settings-offline');
});

defineScene('settings before the profile loads', async ({ page, translate, capture }) => {
  await stallRequests(page, /^\/me$/);
  await openApp(page, '/settings', await createUser());
  await capture('settings-loading');

  await abortRequests(page, /^\/me$/);
  await page.reload();
  await expect(getButton(page, translate('common.tryAgain'))).toBeVisible();
  await capture('settings-error');
});

defineScene('settings and deletion with Premium', async ({ page, translate, capture }) => {
  const member = await createMember({ isPremium: true, descriptions: DESCRIPTIONS });
  await callApi('POST', `/conversions/${member.conversions[0].id}/share`, member.token);
  await callApi('POST', `/conversions/${member.conversions[0].id}/explain`, member.token);
  const deleteButton = getButton(page, translate('account.deletion.member.action'));
  const retryButton = getButton(page, translate('common.tryAgain'));

  await openApp(page, '/settings', member);
  await expect(deleteButton).toBeVisible();
  await capture('settings-premium');

  await deleteButton.click();
  await capture('deletion');

  await abortRequests(page, /^\/me$/);
  await deleteButton.click();
  await expect(retryButton).toBeVisible();
  await capture('deletion-unconfirmed');

  await page.unrouteAll();
  await retryButton.click();
  await expect(getVisibleText(page, translate('account.deletion.member.done'))).toBeVisible();
  await capture('deletion-done');
});

defineScene('deletion in progress', async ({ page, translate, capture }) => {
  const deleteButton = getButton(page, translate('account.deletion.member.action'));
  await openApp(page, '/settings', await createMember());
  await expect(deleteButton).toBeVisible();
  await stallRequests(page, /^\/me/);

  await deleteButton.click();
  await expect(getButton(page, translate('account.deletion.member.keep'))).toBeVisible();
  await deleteButton.click();
  await capture('deletion-running');
});
