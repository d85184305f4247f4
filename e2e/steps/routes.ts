import type { Page } from '@playwright/test';

import { getButton, openTab } from './navigation';

export async function openRouteList(page: Page): Promise<void> {
  await openTab(page, 'More');
  await getButton(page, 'Routes').click();
}

export async function openRoute(page: Page, description: string): Promise<void> {
  await openRouteList(page);
  await page.getByRole('list', { name: 'Routes' }).getByText(description).click();
}

export function fillTextbox(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Enters and saves a reading from an open Meters tab. */
export async function enterReading(page: Page, meter: string, value: string): Promise<void> {
  await getButton(page, `Enter reading: ${meter}`).click();
  await fillTextbox(page, meter, value);
  await getButton(page, 'Save reading').click();
}
