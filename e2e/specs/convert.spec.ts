import { expect, test } from '@playwright/test';
import { getButton, getStoredToken, getVisibleText, openApp, openTab } from '../support/app';
import {
  convertAndCopy,
  copyFormula,
  getDescriptionField,
  submitDescription,
} from '../support/convert';
import { API_URL } from '../support/environment';
import { recordRequests } from '../support/network';
import { callApi, createUser } from '../support/users';

const DESCRIPTION = 'sum B where A is North';

async function countConversions(token: string | null) {
  const { conversions } = await callApi('GET', '/conversions', token ?? undefined);
  return conversions.length;
}

test('a double tap on a fresh install creates one guest and saves one conversion', async ({
  page,
}) => {
  const requests = recordRequests(page);
  await openApp(page);
  await getDescriptionField(page).fill(DESCRIPTION);

  // Both clicks in one task, so that the second cannot land on the Result screen.
  await getButton(page, 'Convert').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();

  expect(requests.filter((request) => request === 'POST /auth/guest')).toHaveLength(1);
  expect(await countConversions(await getStoredToken(page))).toBe(1);
});

test('for Sheets, the formula starts with "=" and the badge reads Sheets', async ({ page }) => {
  await openApp(page);
  await page.getByRole('radio', { name: 'Sheets' }).click();

  expect(await convertAndCopy(page, DESCRIPTION)).toMatch(/^=SUMIFS?\(.*"North"/);
  await expect(getVisibleText(page, 'Sheets')).toHaveCount(1);
  await expect(getVisibleText(page, 'Checked for Sheets · Ran on the example')).toBeVisible();
});

test('every example of the Convert screen gives a formula', async ({ page }) => {
  await openApp(page);

  for (const example of [/^Sum B/, /^Look up/, /^If A2/]) {
    await getButton(page, example).click();
    await getButton(page, 'Convert').click();
    expect(await copyFormula(page)).toMatch(/^=/);
    await getButton(page, 'New').click();
  }
});

test('a conversion at 4 uses leaves the counter at "0 conversions left today"', async ({
  page,
}) => {
  const user = await createUser();
  await user.setUsedCount(4);
  await openApp(page, '/', user);

  await submitDescription(page, DESCRIPTION);
  await getButton(page, 'New').click();

  await expect(getVisibleText(page, '0 conversions left today')).toBeVisible();
});

test.describe('in a time zone without daylight saving', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('at 5 uses, Convert shows the local renewal time and sends no request', async ({ page }) => {
    const user = await createUser();
    await user.setUsedCount(5);
    const requests = recordRequests(page);
    await openApp(page, '/', user);
    await expect(getVisibleText(page, '0 conversions left today')).toBeVisible();

    await submitDescription(page, DESCRIPTION);

    await expect(page.getByText(/Free conversions renew at 9:00\sAM/)).toBeVisible();
    expect(requests).not.toContain('POST /convert');
  });
});

test('offline, the message appears, the text is kept and the counter is unchanged', async ({
  page,
}) => {
  const user = await createUser();
  await user.setUsedCount(2);
  await openApp(page, '/', user);
  await expect(getVisibleText(page, '3 conversions left today')).toBeVisible();

  await page.context().setOffline(true);
  await submitDescription(page, DESCRIPTION);

  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await expect(getDescriptionField(page)).toHaveValue(DESCRIPTION);
  await expect(getVisibleText(page, '3 conversions left today')).toBeVisible();
});

test('a vague request asks for a rephrase and is not counted', async ({ page }) => {
  await openApp(page);

  await submitDescription(page, 'make it pretty');

  await expect(page.getByRole('alert')).toContainText('Please rephrase that');
  await expect(getVisibleText(page, '5 conversions left today')).toBeVisible();
});

test('a retry after a lost response counts once, also at the limit', async ({ page }) => {
  const user = await createUser();
  await user.setUsedCount(4);
  await openApp(page, '/', user);
  await page.route(
    `${API_URL}/convert?*`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await submitDescription(page, DESCRIPTION);
  await expect(page.getByRole('alert')).toContainText("Couldn't generate, try again");

  await getButton(page, 'Convert').click();

  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
  expect(await countConversions(user.token)).toBe(1);
});

test("Change columns makes the formula use the user's header row", async ({ page }) => {
  await openApp(page);
  await submitDescription(page, 'sum sales where region is North');

  await getButton(page, /Change columns/).click();
  await page.getByLabel('Header row').fill('Sales\t\tRegion');
  await page.getByLabel('First column').fill('D');
  await getButton(page, 'Use these columns').click();
  await getButton(page, 'Convert').click();

  expect(await copyFormula(page)).toMatch(/(?=.*D:D)(?=.*F:F,"North")/);
  await expect(page.getByText(/From your columns: .*Region is (column )?F/i)).toBeVisible();
});

test('a changed notation applies to a saved conversion', async ({ page }) => {
  const user = await createUser();
  await user.addConversion('=ROUND(A2*1.5,2)');
  await openApp(page, '/', user);

  await getButton(page, /^Formula settings/).click();
  await page.getByRole('radio', { name: 'Semicolons', exact: true }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await getButton(page, 'Done').click();
  await openTab(page, 'History');

  expect(await copyFormula(page)).toBe('=RUNDEN(A2*1,5;2)');
});
