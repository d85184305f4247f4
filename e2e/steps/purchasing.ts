import type { Page } from '@playwright/test';

import { getButton } from './navigation';

/** Opens a document from its list, which must be on screen. */
export function openDocument(page: Page, number: string): Promise<void> {
  return page.getByRole('list').getByRole('button', { name: number }).click();
}

export async function addRequisitionItem(page: Page, itemnum: string): Promise<void> {
  await getButton(page, /^Add an(other)? item/).click();
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(itemnum);
  await picker.getByRole('button', { name: itemnum }).click();
  await picker.waitFor({ state: 'hidden' });
}

export async function approveDocument(page: Page): Promise<void> {
  await getButton(page, 'Approve').click();
  await getButton(page, /^Approve \$/).click();
  await page.getByRole('status').getByText('approved').waitFor();
}
