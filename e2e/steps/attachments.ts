import type { Locator, Page } from '@playwright/test';
import { invariant, range } from 'es-toolkit';

import { getButton } from './navigation';

/** Takes and saves a photo on the open camera screen. */
export async function takePhoto(page: Page): Promise<void> {
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Use photo').click();
  await getButton(page, 'Use photo').waitFor({ state: 'hidden' });
}

/** Draws a row of loops on the open signature pad. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  invariant(pad, 'The signature pad is not visible');
  for (const index of range(48)) {
    const angle = index * 0.7;
    const x = pad.x + 50 + index * 5 + 18 * Math.sin(angle);
    const y = pad.y + pad.height * 0.55 + (50 - index * 0.8) * Math.cos(angle);
    await page.mouse.move(x, y);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export function getPdfPage(page: Page): Locator {
  return page.frameLocator('[title="PDF viewer"]').locator('canvas').first();
}
