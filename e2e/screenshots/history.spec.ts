import { getButton, openApp, swipeLeft } from '../support/app';
import { abortRequests, stallRequests } from '../support/network';
import { defineScene } from '../support/scenes';
import { createUser } from '../support/users';
import { addHistory } from './samples';

defineScene('history rows', async ({ page, translate, capture }) => {
  const user = await createUser();
  await addHistory(user);

  await openApp(page, '/history', user);
  const row = getButton(page, /^Unique values/);
  await row.waitFor();
  await capture('history');

  await swipeLeft(page, row);
  await capture('history-swiped');

  await getButton(page, translate('history.delete')).click();
  await getButton(page, translate('common.undo')).waitFor();
  await capture('history-deleted');
  await getButton(page, translate('common.undo')).click();

  await getButton(page, new RegExp(translate('history.olderLocked'))).scrollIntoViewIfNeeded();
  await capture('history-banner');

  await page.getByRole('searchbox').fill('median');
  await page.getByText(translate('history.noMatch.title')).waitFor();
  await capture('history-no-match');

  await page.getByRole('searchbox').fill('');
  await page.context().setOffline(true);
  await page.getByRole('alert').last().scrollIntoViewIfNeeded();
  await capture('history-offline');
  await page.context().setOffline(false);

  await abortRequests(page, /^\/conversions$/);
  await openApp(page, '/history');
  await capture('history-refresh-failed');
});

defineScene('history placeholders', async ({ page, capture }) => {
  await openApp(page, '/history');
  await capture('history-empty');

  await abortRequests(page, /^\/conversions$/);
  await openApp(page, '/history', await createUser());
  await capture('history-error');

  await stallRequests(page, /^\/conversions$/);
  await page.reload();
  await page.getByRole('progressbar').waitFor();
  await capture('history-loading');
});
