import type { Page } from '@playwright/test';

import { getButton, openTab } from './navigation';

/** Starts on the Start Center. */
export async function openAsset(page: Page, assetnum: string): Promise<void> {
  await getButton(page, 'Assets').click();
  await page.getByPlaceholder('Search assets').fill(assetnum);
  await getButton(page, new RegExp(` ${assetnum} · `)).click();
  await page.getByRole('tab', { name: 'Details' }).waitFor();
}

/** Starts or resumes the audit of a location, from any of an auditor's tabs. */
export async function openAudit(page: Page, description: string): Promise<void> {
  await openTab(page, 'Audits');
  await getButton(page, new RegExp(`^${description}`))
    .first()
    .click();
  await getButton(page, 'Scan assets').waitFor();
}
