import type { Locator, Page } from '@playwright/test';

import { getButton, openTab } from './navigation';

export async function openReports(page: Page): Promise<void> {
  await openTab(page, 'More');
  await getButton(page, 'Reports').click();
}

export function getFirstPdfPage(page: Page): Locator {
  return page.frameLocator('[title="PDF viewer"]').locator('canvas').first();
}
