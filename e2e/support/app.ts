import { expect, type Locator, type Page } from '@playwright/test';

/** The key of the dev entry's browser token storage. */
const TOKEN_KEY = 'formulark.dev.token';

/** Opens the app at `path`, with the session of `user` if one is given. */
export async function openApp(page: Page, path = '/', user?: { token: string }) {
  if (user) {
    // A blank document of the app's origin gives access to its storage.
    await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/blank');
    await page.evaluate(({ key, token }) => localStorage.setItem(key, token), {
      key: TOKEN_KEY,
      token: user.token,
    });
  }
  await page.goto(path);
  await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
}

export function getStoredToken(page: Page) {
  return page.evaluate((key) => localStorage.getItem(key), TOKEN_KEY);
}

/** The last match: an open sheet comes after the screen that it covers. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Screens below the current one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function swipeLeft(page: Page, element: Locator) {
  await element.hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await element.boundingBox()) ?? {};

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
