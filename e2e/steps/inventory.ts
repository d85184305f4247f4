import type { Locator, Page } from '@playwright/test';

import { getButton, openTab } from './navigation';

/** The bar code of BRG-6205, of which bin A-03-2 holds exactly 10. */
export const BEARING_BARCODE = '2041700000103';

export function getQuantityField(page: Page): Locator {
  return page.getByRole('textbox', { name: /^(Counted quantity|Quantity)$/ });
}

/** Opens an item from the clerk's Inventory tab. */
export async function openItem(page: Page, itemnum: string): Promise<void> {
  await openTab(page, 'Inventory');
  const searchField = page.getByRole('searchbox', { name: 'Search items' });
  await searchField.fill(itemnum);
  await searchField.press('Enter');
  await page.getByRole('list', { name: 'Inventory' }).getByText(itemnum, { exact: true }).click();
  await getButton(page, 'Issue').waitFor();
}

/** Opens the issue form from an item, and fills it in. */
export async function fillIssueForm(page: Page, wonum: string, quantity: string): Promise<void> {
  await getButton(page, 'Issue').click();
  await getButton(page, 'Work order: Choose a work order').click();
  const searchField = page.getByRole('dialog').getByRole('searchbox');
  await searchField.fill(wonum);
  await searchField.press('Enter');
  await page.getByRole('dialog').getByRole('button', { name: wonum }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await getQuantityField(page).fill(quantity);
}

export async function openStoreroomCount(page: Page, storeroomName: string): Promise<void> {
  await openTab(page, 'More');
  await getButton(page, 'Counts').click();
  await getButton(page, new RegExp(storeroomName)).click();
  await page.getByText(/ of \d+ bins/).waitFor();
}

/** Saves the count of `bin`, once the count sheet shows it. */
export async function countBin(page: Page, bin: string, quantity: string): Promise<void> {
  const binLabel = page.getByRole('dialog').getByText(`Bin ${bin}`);
  await binLabel.waitFor();
  await getQuantityField(page).fill(quantity);
  await getButton(page, 'Save and go to next bin').click();
  await binLabel.waitFor({ state: 'detached' });
}
