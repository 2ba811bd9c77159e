import type { Page } from '@playwright/test';
import { getButton, openApp } from '../support/app';
import { abortRequests, stallRequests, stubResponse } from '../support/network';
import { defineScene } from '../support/scenes';
import { createUser } from '../support/users';
import { createLongestConversion, NESTED_FORMULA } from './samples';

const RESULTS = [
  ['single', 'Sum sales where region is North and units is over 10', {}],
  ['fill-down', 'If D2 is at least 50 then Pass, otherwise Fail', { target: 'numbers' }],
  ['spill', 'Unique values in A, sorted', { target: 'excel' }],
  ['spill-columns', 'List A and B where C is over 100', { target: 'sheets' }],
  [
    'second-sheet',
    'Look up A2 in column A of the Prices sheet and return column B',
    { target: 'sheets' },
  ],
  ['warning', '=VLOOKUP(E2,A:C,3)+MAX(IF(A2:A9="North",B2:B9))', { excelVersion: '2016' }],
] as const;

async function scrollToEnd(page: Page) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 10_000);
}

for (const [name, description, input] of RESULTS) {
  defineScene(`result ${name}`, async ({ page, translate, capture }) => {
    const user = await createUser();
    const { id } = await user.addConversion(description, input);

    await openApp(page, `/conversions/${id}`, user);
    await getButton(page, translate('common.copyFormula')).waitFor();
    await capture(`result-${name}`);

    await scrollToEnd(page);
    await getButton(page, translate('common.copyFormula')).click();
    await capture(`result-${name}-copied`);
  });
}

defineScene('result longest', async ({ page, translate, capture }) => {
  const user = await createUser();
  const conversion = await createLongestConversion(user);
  await stubResponse(page, /^\/conversions$/, 200, { conversions: [conversion], nextCursor: null });
  await stubResponse(page, /^\/conversions\/[^/]+$/, 200, conversion);

  await openApp(page, '/history', user);
  await page.getByText(conversion.description).waitFor();
  await capture('history-longest');

  await page.getByText(conversion.description).click();
  await capture('result-longest');

  await getButton(page, translate('result.showWholeFormula')).click();
  await scrollToEnd(page);
  await capture('result-longest-expanded');
});

defineScene('result placeholders', async ({ page, capture }) => {
  const path = '/conversions/00000000-0000-4000-8000-000000000000';
  await openApp(page, path, await createUser());
  await page.getByText('#REF!').waitFor();
  await capture('result-missing');

  await stubResponse(page, /^\/conversions\/.+/, 403, { code: 'premium_required' });
  await openApp(page, path);
  await capture('result-locked');

  await abortRequests(page, /^\/conversions\/.+/);
  await openApp(page, path);
  await capture('result-error');

  await stallRequests(page, /^\/conversions\/.+/);
  await openApp(page, path);
  await capture('result-loading');
});

defineScene('explanation', async ({ page, capture }) => {
  const user = await createUser({ isPremium: true });
  const lookup = await user.addConversion(
    'Look up E2 in A and return C, show "Not found" if missing',
    {
      excelVersion: '2016',
    },
  );
  const nested = await user.addConversion(`=${NESTED_FORMULA}`);

  await openApp(page, `/conversions/${lookup.id}/explanation`, user);
  await page.getByRole('radio').first().waitFor();
  await capture('explanation');

  await openApp(page, `/conversions/${nested.id}/explanation`);
  await page.getByRole('radio').nth(6).click();
  await capture('explanation-long');

  await stubResponse(page, /explain$/, 504, { code: 'generation_timeout' });
  await openApp(page, `/conversions/${lookup.id}/explanation`);
  await capture('explanation-error');

  await stallRequests(page, /explain$/);
  await openApp(page, `/conversions/${lookup.id}/explanation`);
  await capture('explanation-loading');
});
