import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Downloads every data set from the Start Center's invitation. */
export async function acceptOfflineInvitation(page: Page, timeoutMs = 60_000): Promise<void> {
  await getButton(page, 'Download').click();
  await page.getByText('Offline data is ready').waitFor({ timeout: timeoutMs });
}
