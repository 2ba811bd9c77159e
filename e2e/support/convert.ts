import { expect, type Page } from '@playwright/test';
import { getButton } from './app';

export function getDescriptionField(page: Page) {
  return page.getByRole('textbox', { name: 'Description' });
}

export async function submitDescription(page: Page, description: string) {
  await getDescriptionField(page).fill(description);
  await getButton(page, 'Convert').click();
}

/** Presses the screen's Copy button, and resolves with the clipboard's text. */
export async function copyFormula(page: Page) {
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await getButton(page, 'Copy formula').click();

  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).not.toBe('');
  return readClipboard();
}

export async function convertAndCopy(page: Page, description: string) {
  await submitDescription(page, description);
  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
  return copyFormula(page);
}
