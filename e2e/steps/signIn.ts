import type { Page } from '@playwright/test';

import { getAccount, type Role } from '../support/accounts';

export async function signInAs(page: Page, role: Role): Promise<void> {
  const { username, password } = getAccount(role);
  const testButton = page.getByRole('button', { name: 'Test', exact: true });
  const usernameField = page.getByLabel('Username', { exact: true });

  await testButton.or(usernameField).waitFor();
  if (await testButton.isVisible()) {
    await testButton.click();
    await page.getByRole('button', { name: 'Continue' }).click();
  }
  await usernameField.fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}
