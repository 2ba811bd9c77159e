import { expect, test, type Page } from '@playwright/test';
import { getButton, getStoredToken, getVisibleText, openApp, swipeLeft } from '../support/app';
import { copyFormula } from '../support/convert';
import { createUser } from '../support/users';

const DESCRIPTION = 'sum B where A is North';

/** Shares a new conversion through the app, and resolves with the link that it offered. */
async function shareConversion(page: Page) {
  const user = await createUser();
  const { id, formula } = await user.addConversion(DESCRIPTION);
  await openApp(page, `/conversions/${id}`, user);

  const offeredLink = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await getButton(page, 'Share').click();
  return { url: await offeredLink, formula };
}

test('a shared link shows the read-only formula on another device', async ({ page, browser }) => {
  const { url, formula } = await shareConversion(page);
  const otherDevice = await browser.newPage();

  await openApp(otherDevice, new URL(url).pathname);

  await expect(getVisibleText(otherDevice, DESCRIPTION)).toBeVisible();
  expect(await copyFormula(otherDevice)).toBe(formula);
  expect(await getStoredToken(otherDevice)).toBeNull();
  await otherDevice.close();
});

test('a shared link opens as a web page without the app', async ({ page }) => {
  const { url } = await shareConversion(page);

  await page.goto(url);

  await expect(getVisibleText(page, DESCRIPTION)).toBeVisible();
});

test('the link of a deleted conversion shows "Formula no longer available"', async ({ page }) => {
  const { url } = await shareConversion(page);
  await openApp(page, '/history');
  await swipeLeft(page, getButton(page, new RegExp(`^${DESCRIPTION}`)));
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Undo')).toBeVisible();

  for (const address of [new URL(url).pathname, url]) {
    await page.goto(address);
    await expect(getVisibleText(page, 'Formula no longer available')).toBeVisible();
  }
});
