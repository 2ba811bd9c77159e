import { expect, test } from '@playwright/test';
import { getButton, openApp } from '../support/app';
import { queryDatabase } from '../support/database';
import { createUser } from '../support/users';

test('Explain opens Paywall for a free user', async ({ page }) => {
  const user = await createUser();
  const { id } = await user.addConversion('sum B where A is North');
  await openApp(page, `/conversions/${id}`, user);

  await getButton(page, 'Explain').click();

  await expect(page).toHaveURL(/\/paywall/);
});

test("a free user's link to an explanation opens Paywall", async ({ page }) => {
  const user = await createUser();
  const { id } = await user.addConversion('sum B where A is North');

  await openApp(page, `/conversions/${id}/explanation`, user);

  await expect(page).toHaveURL(/\/paywall/);
});

test('a premium user sees the steps, and reopening shows the stored ones', async ({ page }) => {
  const user = await createUser({ isPremium: true });
  const { id } = await user.addConversion('=ROUND(SUM(B2:B9),2)');
  await openApp(page, '/', user);
  await expect(getButton(page, /Upgrade/)).toBeHidden();
  await openApp(page, `/conversions/${id}`);
  await getButton(page, 'Explain').click();
  await expect(page.getByRole('radio')).toContainText(['SUM(B2:B9)', 'ROUND(…, 2)']);

  // Steps that were generated again would not contain this marker.
  await queryDatabase(
    `UPDATE conversions SET explanation = jsonb_set(explanation::jsonb, '{0,text}', '"Stored step"')
     WHERE id = $1`,
    [id],
  );
  await page.reload();

  await expect(page.getByRole('radio').first()).toContainText('Stored step');
});
