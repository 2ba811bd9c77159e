import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { getButton } from './app';
import { SERVER_LOG_PATH } from './environment';
import { callApi, createUser } from './users';

export const PASSWORD = 'violet-ledger-42';

export function createEmail() {
  return `name.${randomUUID().slice(0, 6)}@example.com`;
}

/** A new member on the real server, with one conversion for each description. */
export async function createMember({ isPremium = false, descriptions = [] as string[] } = {}) {
  const guest = await createUser({ isPremium });
  const conversions = [];
  for (const description of descriptions) conversions.push(await guest.addConversion(description));

  const email = createEmail();
  const { token } = await callApi('POST', '/auth/signup', guest.token, {
    email,
    password: PASSWORD,
  });
  return { id: guest.id, token, email, conversions };
}

/** Waits until the server's dev entry has printed a mail to `email`, and returns its code. */
export async function readMailedCode(email: string) {
  async function findCode() {
    const log = await readFile(SERVER_LOG_PATH, 'utf8');
    return log.split(`--- Mail to ${email}:`)[1]?.match(/^\d{8}$/m)?.[0] ?? '';
  }

  await expect.poll(findCode).not.toBe('');
  return findCode();
}

/** By label, because a password input has no role. */
export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function submitCredentials(
  page: Page,
  buttonName: string,
  email: string,
  password = PASSWORD,
) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, buttonName).click();
}

/** Answers the Google stand-in, which the dev server shows in a pop-up window. */
export async function answerGoogle(page: Page, email: string, buttonName: 'Continue' | 'Cancel') {
  const popupOpened = page.waitForEvent('popup');
  await getButton(page, 'Continue with Google').click();
  const popup = await popupOpened;

  await popup.getByLabel('Email').fill(email);
  await popup.getByRole('button', { name: buttonName }).click({ noWaitAfter: true });
}
