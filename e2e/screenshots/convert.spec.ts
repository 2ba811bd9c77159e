import { getButton, openApp } from '../support/app';
import { stallRequests, stubResponse } from '../support/network';
import { defineScene } from '../support/scenes';
import { createUser } from '../support/users';
import { LONG_DESCRIPTION } from './samples';

defineScene('convert input', async ({ page, translate, capture }) => {
  await openApp(page);
  await capture('convert-first-use');

  await getButton(page, translate('convert.submit')).click();
  await capture('convert-too-short');

  await page.getByRole('textbox').fill(LONG_DESCRIPTION);
  await capture('convert-500-characters');

  await page.getByRole('textbox').fill(`${LONG_DESCRIPTION} Round it.`);
  await capture('convert-too-long');

  await getButton(page, /Microsoft 365/).click();
  await capture('convert-formula-settings');
});

defineScene('convert columns', async ({ page, translate, capture }) => {
  await openApp(page);
  await page.getByRole('textbox').fill('Sum sales where region is North');
  await getButton(page, translate('convert.columns.title')).click();
  await capture('columns-empty');

  await getButton(page, translate('convert.columns.save')).click();
  await capture('columns-error');

  const headerRowField = page.getByLabel(translate('convert.columns.headerRow'));
  await headerRowField.fill('Date\tRegion\t\tSales rep\tUnits\tSales\tMargin');
  await capture('columns-filled');

  await getButton(page, translate('convert.columns.save')).click();
  await capture('convert-with-columns');
});

defineScene('convert failures', async ({ page, translate, capture }) => {
  const user = await createUser();
  await user.addConversion('Sum B');
  await user.setUsedCount(2);
  await openApp(page, '/', user);

  async function submit(description: string) {
    await page.getByRole('textbox').fill(description);
    await getButton(page, translate('convert.submit')).click();
  }

  await page.getByRole('textbox').fill('Sum sales where region is North and units is over 10');
  await capture('convert-typed');

  await submit('Sum B where A is North and make it pretty');
  await page.getByRole('alert').waitFor();
  await capture('convert-rephrase');

  await submit('=VLOOKUP(E2,A:B,3,FALSE)');
  await page.getByText(translate('convert.rephrase.formulaTitle')).waitFor();
  await capture('convert-broken-formula');

  await stubResponse(page, /^\/convert$/, 504, { code: 'generation_timeout' });
  await submit('Average of D where C is Paid');
  await capture('convert-timeout');

  await page.context().setOffline(true);
  await capture('convert-offline');
  await page.context().setOffline(false);

  await stallRequests(page, /^\/convert$/);
  await submit('Average of D where C is Paid');
  await capture('convert-running');
});

defineScene('convert limit', async ({ page, translate, capture }) => {
  const user = await createUser();
  await user.addConversion('Sum B');
  await user.setUsedCount(5);
  await openApp(page, '/', user);

  await page.getByRole('textbox').fill('Average of D where C is Paid');
  await getButton(page, translate('convert.submit')).click();
  await page.getByRole('dialog').waitFor();
  await capture('convert-limit');
});
