import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp, swipeLeft } from '../support/app';
import { copyFormula } from '../support/convert';
import { abortRequests } from '../support/network';
import { callApi, createUser } from '../support/users';

async function createUserWithRows(rowCount: number, isPremium = false) {
  const user = await createUser({ isPremium });
  for (let rowNumber = 1; rowNumber <= rowCount; rowNumber += 1) {
    await user.addConversion(`sum B where A is over ${rowNumber}`);
  }
  return user;
}

test('a free user with 12 conversions sees 10 rows and the upgrade banner', async ({ page }) => {
  await openApp(page, '/history', await createUserWithRows(12));

  await expect(getVisibleText(page, /^sum B where A is over \d+$/)).toHaveCount(10);
  await expect(getVisibleText(page, 'Older items unlock with Premium')).toBeVisible();
});

test('a premium user scrolls through several pages to the oldest row', async ({ page }) => {
  await openApp(page, '/history', await createUserWithRows(60, true));
  await getVisibleText(page, 'sum B where A is over 60').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getVisibleText(page, 'sum B where A is over 1')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('search finds a row by its formula', async ({ page }) => {
  const user = await createUserWithRows(2);
  await user.addConversion('average of C');
  await openApp(page, '/history', user);

  await page.getByRole('searchbox').fill('sumif');

  await expect(getVisibleText(page, 'average of C')).toBeHidden();
  await expect(getVisibleText(page, /^sum B where/)).toHaveCount(2);
});

test('a swipe deletes on the server, and Undo restores the row and its link', async ({ page }) => {
  const user = await createUser();
  const { id } = await user.addConversion('average of C');
  const { slug } = await callApi('POST', `/conversions/${id}/share`, user.token);
  await openApp(page, '/history', user);

  await swipeLeft(page, getButton(page, /^average of C/));
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(callApi('GET', `/share/${slug}`)).rejects.toThrow('404');
  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, 'average of C')).toBeVisible();
  expect(await callApi('GET', `/share/${slug}`)).toMatchObject({ description: 'average of C' });
});

test('without the server, a restart shows the cached Result and Copy works', async ({ page }) => {
  const user = await createUser();
  const { formula } = await user.addConversion('average of C');
  await openApp(page, '/history', user);
  await expect(getVisibleText(page, 'average of C')).toBeVisible();

  await abortRequests(page, /./);
  await page.reload();
  await getButton(page, /^average of C/).click();
  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();

  expect(await copyFormula(page)).toBe(formula);
});
