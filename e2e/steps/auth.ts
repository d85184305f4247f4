import type { Page } from '@playwright/test';

import { getButton } from './navigation';

/** Submits the password on Sign-in or on the re-login sheet. */
export async function enterPassword(page: Page, password: string): Promise<void> {
  const field = page.getByLabel('Password', { exact: true });
  await field.fill(password);
  await field.press('Enter');
}

export async function choosePassword(
  page: Page,
  password: string,
  buttonName = 'Save and continue',
): Promise<void> {
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByLabel('Repeat new password').fill(password);
  await getButton(page, buttonName).click();
}
