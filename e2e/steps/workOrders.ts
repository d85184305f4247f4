import type { Locator, Page } from '@playwright/test';

import { getButton, openTab } from './navigation';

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

/** Starts the open work order, which must have a lockout. */
export async function startWork(page: Page): Promise<void> {
  await getButton(page, 'Start work').click();
  await getButton(page, 'Confirm and start').click();
  await getButton(page, 'Pause timer').waitFor();
}

/** Logs labor from the Main tab of the open work order. */
export async function logLabor(page: Page, hours: string): Promise<void> {
  await getButton(page, 'Add labor').click();
  await page.getByLabel('Hours').fill(hours);
  await getButton(page, 'Save labor').click();
  await page.getByRole('tab', { name: 'Main' }).waitFor();
}

export async function completeWork(page: Page): Promise<void> {
  await getButton(page, 'Complete work').click();
  await getButton(page, 'Complete').click();
  await page.getByRole('tab', { name: 'Main' }).waitFor();
}

export async function downloadOnlyWorkOrders(page: Page): Promise<void> {
  await openTab(page, 'Sync');
  await openTab(page, 'Offline data');
  await page.getByRole('switch', { name: 'My work orders', exact: true }).check();
  const otherDatasets = page.getByRole('switch', {
    name: /^(Routes|Storerooms|Assets|Purchasing)/,
  });
  for (const dataset of await otherDatasets.all()) await dataset.uncheck();
  await getButton(page, 'Download offline data').click();
  await page.getByText('Ready for offline work').waitFor({ timeout: 60_000 });
}
