import { getButton, openApp } from '../support/app';
import { abortRequests, stubResponse } from '../support/network';
import { defineScene } from '../support/scenes';
import { callApi, createUser } from '../support/users';
import { createLongestConversion } from './samples';

defineScene('shared formula', async ({ page, translate, capture }) => {
  const user = await createUser();
  const { id } = await user.addConversion('Average of C where B is over 100 and A is not West', {
    target: 'sheets',
  });
  const { slug } = await callApi('POST', `/conversions/${id}/share`, user.token);

  await openApp(page, `/s/${slug}`);
  await getButton(page, translate('common.copyFormula')).waitFor();
  await capture('shared');

  await openApp(page, '/s/0000000000');
  await page.getByText(translate('share.unavailable.title')).waitFor();
  await capture('shared-unavailable');

  await stubResponse(page, /^\/share\//, 200, await createLongestConversion(user));
  await openApp(page, `/s/${slug}`);
  await capture('shared-longest');

  await abortRequests(page, /^\/share\//);
  await openApp(page, `/s/${slug}`);
  await capture('shared-error');
});

defineScene('unknown link', async ({ page, capture }) => {
  await openApp(page, '/no/such/screen');
  await capture('unknown-link');
});

defineScene('error boundary', async ({ page, translate, capture }) => {
  await stubResponse(page, /^\/share\//, 200, { description: 'A response without tokens' });
  await page.goto('/s/0000000000');
  await page.getByText(translate('common.crash.title')).waitFor();
  await capture('error-boundary');
});
