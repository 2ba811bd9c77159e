import { expect, test, type Page } from '@playwright/test';
import { getButton, getStoredToken, getVisibleText, openApp, openTab } from '../support/app';
import { getDescriptionField } from '../support/convert';
import {
  answerGoogle,
  createEmail,
  createMember,
  getField,
  PASSWORD,
  readMailedCode,
  submitCredentials,
} from '../support/members';
import { recordRequests } from '../support/network';
import { callApi, createUser } from '../support/users';

const MEMBER_DESCRIPTION = 'Sum D where A is South';
const GUEST_DESCRIPTION = 'Average of column C';
const NEW_PASSWORD = 'amber-pivot-77';

async function openSettingsAsGuest(page: Page) {
  const guest = await createUser();
  await guest.addConversion(GUEST_DESCRIPTION);
  await openApp(page, '/settings', guest);
  return guest;
}

async function expectHistory(page: Page, descriptions: string[]) {
  await openTab(page, 'History');
  const pattern = new RegExp(`^(${MEMBER_DESCRIPTION}|${GUEST_DESCRIPTION})$`);
  await expect(getVisibleText(page, pattern)).toHaveText(descriptions);
}

test('check 8: a 7-character password shows the rule and submits nothing', async ({ page }) => {
  await openApp(page, '/sign-up');
  const requests = recordRequests(page);

  await submitCredentials(page, 'Create account', createEmail(), 'k3!vq9x');

  await expect(page.getByRole('alert')).toContainText('At least 8 characters');
  expect(requests).not.toContain('POST /auth/signup');
});

test("sign-up keeps the guest's id and history, and rotates the token", async ({ page }) => {
  const guest = await openSettingsAsGuest(page);
  const email = createEmail();

  await getButton(page, 'Create account').click();
  await expect(getVisibleText(page, 'Your formula comes with you.')).toBeVisible();
  await submitCredentials(page, 'Create account', ` ${email.toUpperCase()} `);

  await expect(getVisibleText(page, email)).toBeVisible();
  await expectHistory(page, [GUEST_DESCRIPTION]);
  const token = (await getStoredToken(page)) ?? '';
  expect(await callApi('GET', '/me', token)).toMatchObject({ id: guest.id, email });
  await expect(callApi('GET', '/me', guest.token)).rejects.toThrow('401');
});

test('sign-up refuses a common password with the reason', async ({ page }) => {
  await openApp(page, '/sign-up');

  await submitCredentials(page, 'Create account', createEmail(), 'password123');

  await expect(page.getByRole('alert')).toContainText('That password is too common.');
});

test("sign-in brings the guest's conversions along", async ({ page }) => {
  const member = await createMember({ descriptions: [MEMBER_DESCRIPTION] });
  await openSettingsAsGuest(page);

  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('checkbox', { name: /Bring my formula along/ })).toBeChecked();
  await submitCredentials(page, 'Sign in', member.email);

  await expect(getVisibleText(page, member.email)).toBeVisible();
  await expectHistory(page, [GUEST_DESCRIPTION, MEMBER_DESCRIPTION]);
});

test("sign-in shows only the account's history when the offer is declined", async ({ page }) => {
  const member = await createMember({ descriptions: [MEMBER_DESCRIPTION] });
  await openSettingsAsGuest(page);

  await getButton(page, 'Sign in').click();
  await page.getByRole('checkbox').click();
  await submitCredentials(page, 'Sign in', member.email);

  await expect(getVisibleText(page, member.email)).toBeVisible();
  await expectHistory(page, [MEMBER_DESCRIPTION]);
});

test('check 9: sign-out empties History and Convert, and revokes the token', async ({ page }) => {
  const member = await createMember({ descriptions: [MEMBER_DESCRIPTION] });
  await openApp(page, '/', member);
  await getDescriptionField(page).fill('a private draft');
  await expectHistory(page, [MEMBER_DESCRIPTION]);

  await openTab(page, 'Settings');
  const revoked = page.waitForResponse(/\/auth\/signout$/);
  await getButton(page, 'Sign out').click();

  await expect(getDescriptionField(page)).toHaveValue('');
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Your conversions will appear here.')).toBeVisible();
  await revoked;
  await expect(callApi('GET', '/me', member.token)).rejects.toThrow('401');
});

test('a mailed code resets a forgotten password', async ({ page }) => {
  const { email } = await createMember();
  await openApp(page, '/settings');
  await getButton(page, 'Sign in').click();

  await getButton(page, 'Forgot password?').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, '8-digit code').fill(await readMailedCode(email));
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();

  await expect(getField(page, 'Email')).toHaveValue(email);
  await submitCredentials(page, 'Sign in', email, NEW_PASSWORD);
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('a password change signs other devices out and keeps this one', async ({ page }) => {
  const member = await createMember();
  const credentials = { email: member.email, password: PASSWORD };
  const otherDevice = await callApi('POST', '/auth/signin', undefined, credentials);
  await openApp(page, '/settings', member);

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();

  await expect(getVisibleText(page, 'Password changed')).toBeVisible();
  await expect(callApi('GET', '/me', otherDevice.token)).rejects.toThrow('401');
  expect(await callApi('GET', '/me', member.token)).toMatchObject({ id: member.id });
});

test("Google sign-up keeps the guest's history", async ({ page }) => {
  await openSettingsAsGuest(page);
  const email = createEmail();

  await getButton(page, 'Create account').click();
  await answerGoogle(page, email, 'Continue');

  await expect(getVisibleText(page, email)).toBeVisible();
  await expect(getButton(page, 'Change password')).toBeHidden();
  await expectHistory(page, [GUEST_DESCRIPTION]);
});

test('Google does not open a password account with the same email', async ({ page }) => {
  const { email } = await createMember();
  await openApp(page, '/sign-in');

  await answerGoogle(page, email, 'Continue');

  await expect(page.getByRole('alert')).toContainText('Sign in with your password, or reset it.');
  expect(await getStoredToken(page)).toBeNull();
});

test('cancelling at Google returns to the form without an error', async ({ page }) => {
  await openApp(page, '/sign-in');

  await answerGoogle(page, createEmail(), 'Cancel');

  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
