import type { Page } from '@playwright/test';

import { getButton, openTab } from './navigation';

/** Downloads every data set but one, and returns to the Start Center. */
export async function downloadWithout(page: Page, datasetTitle: string): Promise<void> {
  await openTab(page, 'Sync');
  await openTab(page, 'Offline data');
  await page.getByRole('switch', { name: datasetTitle, exact: true }).click();
  await getButton(page, 'Download offline data').click();
  await page.getByText('Ready for offline work').waitFor({ timeout: 60_000 });
  await openTab(page, 'Home');
}
