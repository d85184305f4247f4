import type { Page } from '@playwright/test';

import { getButton, openTab } from './navigation';

export async function openReports(page: Page): Promise<void> {
  await openTab(page, 'More');
  await getButton(page, 'Reports').click();
}
