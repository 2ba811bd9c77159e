import { openApp } from '../support/app';
import { defineScene } from '../support/scenes';

defineScene('unknown link', async ({ page, capture }) => {
  await openApp(page, '/no/such/screen');
  await capture('unknown-link');
});
