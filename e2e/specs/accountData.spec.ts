import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getButton, getStoredToken, getVisibleText, openApp, openTab } from '../support/app';
import { getDescriptionField } from '../support/convert';
import { queryDatabase } from '../support/database';
import { createMember } from '../support/members';
import { abortRequests } from '../support/network';
import { callApi, createUser } from '../support/users';

const DESCRIPTIONS = ['Sum B where A is North', 'Average of column C'];

async function deleteAccount(page: Page) {
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Keep my account')).toBeVisible();
  await getButton(page, 'Delete account').click();
}

async function countProfiles(userId: string) {
  return (await queryDatabase('SELECT 1 FROM profiles WHERE id = $1', [userId])).length;
}

test('the export is one JSON file that includes the history that the free plan hides', async ({
  page,
}) => {
  const descriptions = Array.from({ length: 12 }, (_, index) => `=A1+${index}`);
  const member = await createMember({ descriptions });
  await openApp(page, '/settings', member);

  const downloadStarted = page.waitForEvent('download');
  await getButton(page, 'Export my data').click();
  const download = await downloadStarted;

  const dataExport = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(download.suggestedFilename()).toBe('formulark-export.json');
  expect(dataExport.profile.email).toBe(member.email);
  expect(dataExport.conversions).toHaveLength(12);
});

test("the deletion sheet shows the server's counts", async ({ page }) => {
  const member = await createMember({ descriptions: DESCRIPTIONS });
  await callApi('POST', `/conversions/${member.conversions[0].id}/share`, member.token);
  await openApp(page, '/settings', member);

  await getButton(page, 'Delete account').click();

  await expect(getVisibleText(page, '2 formulas')).toBeVisible();
  await expect(getVisibleText(page, '1 shared link')).toBeVisible();
});

test('deletion erases the account on the server and in storage', async ({ page }) => {
  const member = await createMember({ descriptions: DESCRIPTIONS });
  await openApp(page, '/settings', member);

  await deleteAccount(page);

  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  await expect(getDescriptionField(page)).toHaveValue('');
  expect(await countProfiles(member.id)).toBe(0);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  for (const text of [member.token, member.email, ...DESCRIPTIONS]) {
    expect(storedText).not.toContain(text);
  }
});

test('a guest deletes their data', async ({ page }) => {
  const guest = await createUser();
  await openApp(page, '/settings', guest);

  await getButton(page, 'Delete my data').click();
  await expect(getButton(page, 'Keep my data')).toBeVisible();
  await getButton(page, 'Delete my data').click();

  await expect(getVisibleText(page, 'Your data was deleted')).toBeVisible();
  expect(await countProfiles(guest.id)).toBe(0);
});

test('a deletion without a response is not confirmed, and a retry completes it', async ({
  page,
}) => {
  const member = await createMember();
  await openApp(page, '/settings', member);
  await expect(getVisibleText(page, member.email)).toBeVisible();

  await abortRequests(page, /^\/me$/);
  await deleteAccount(page);
  await expect(getVisibleText(page, "We couldn't confirm the deletion.")).toBeVisible();
  expect(await countProfiles(member.id)).toBe(1);

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  expect(await countProfiles(member.id)).toBe(0);
});

test('a device clears itself after the account is deleted on another', async ({ page }) => {
  const member = await createMember({ descriptions: DESCRIPTIONS });
  await openApp(page, '/settings', member);
  await expect(getVisibleText(page, member.email)).toBeVisible();

  await callApi('DELETE', '/me', member.token);
  await getButton(page, 'Export my data').click();

  await expect(getVisibleText(page, "You've been signed out on this device.")).toBeVisible();
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Your conversions will appear here.')).toBeVisible();
  expect(await getStoredToken(page)).toBeNull();
});
