import type { Page } from '@playwright/test';
import { API_URL } from './environment';

function matchApiPath(pattern: RegExp) {
  return (url: URL) => url.origin === API_URL && pattern.test(url.pathname);
}

/** Answers matching requests in the browser, for states that the real server rarely produces. */
export async function stubResponse(page: Page, path: RegExp, status: number, json: object) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(matchApiPath(path), (route) => route.fulfill({ status, headers, json }));
}

export async function stallRequests(page: Page, path: RegExp) {
  await page.route(matchApiPath(path), () => undefined);
}

export async function abortRequests(page: Page, path: RegExp) {
  await page.route(matchApiPath(path), (route) => route.abort());
}

/** Returns a list that grows by "METHOD /path" with each API request. */
export function recordRequests(page: Page) {
  const requests: string[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.origin === API_URL) requests.push(`${request.method()} ${url.pathname}`);
  });
  return requests;
}
