import type { Page } from '@playwright/test';

import { expect, test } from './support/test';

async function openPreviewMenu(page: Page) {
  await page.goto(page.url().replace('menu=hidden', 'menu=visible'));
  const menu = page.getByRole('complementary', { name: 'Preview menu' });
  await menu.getByRole('button', { name: 'Tools' }).click();
  return menu;
}

test('a second tab takes over the session when the first one closes', async ({
  context,
  page,
  signIn,
}) => {
  await signIn('technician');
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByText('Keyway is open in another tab')).toBeVisible();

  await page.close();

  await expect(secondTab.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the preview menu edits a work order as another user', async ({ page, queryDatabase }) => {
  const menu = await openPreviewMenu(page);

  await menu.getByRole('button', { name: 'Change its status' }).click();

  await expect(menu.getByText('Sam Ruiz set WO-1042 to WMATL.')).toBeVisible();
  const rows = await queryDatabase("SELECT status FROM work_orders WHERE wonum = 'WO-1042'");
  expect(rows).toEqual([{ status: 'WMATL' }]);
});
