import type { Locator, Page } from '@playwright/test';

import { openTab } from './navigation';

export function getWorkOrderList(page: Page): Locator {
  return page.getByRole('list', { name: 'Work orders' });
}

export async function searchWorkOrders(page: Page, text: string): Promise<void> {
  const searchField = page.getByRole('searchbox', { name: 'Search work orders' });
  await searchField.fill(text);
  await searchField.press('Enter');
}

/** Opens `wonum` from any tab. It must match the list's current filter. */
export async function openWorkOrder(page: Page, wonum: string): Promise<void> {
  await openTab(page, 'Work');
  await searchWorkOrders(page, wonum);
  await getWorkOrderList(page).getByText(wonum, { exact: true }).click();
  await page.getByRole('tab', { name: 'Main' }).waitFor();
}
