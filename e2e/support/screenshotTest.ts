import path from 'node:path';

import { z } from 'zod';

import { runWithBrowser } from './browser';
import { findAccessibilityProblems } from './findAccessibilityProblems';
import { ROOT_DIRECTORY } from './paths';
import { expect, test as appTest } from './test';
import { applyVariant, VARIANTS, type VariantName } from './variants';

/** Long enough for a transition to end and for lists to measure themselves again. */
const LAYOUT_DELAY_MS = 350;

const allVariantNames = Object.keys(VARIANTS) as VariantName[];
const variantNames = z
  .array(z.enum(allVariantNames))
  .parse(process.env.VARIANTS?.split(',') ?? allVariantNames);

interface ScreenshotFixtures {
  /**
   * Saves the current screen as `screenshots/<scenario file>/<name>.<variant>.png`, and checks its
   * roles, labels, target sizes and contrast.
   */
  capture: (name: string) => Promise<void>;
}

export const test = appTest.extend<ScreenshotFixtures>({
  // Each scenario has its own browser, so it may set the clock.
  context: ({ deviceScaleFactor }, provide) => runWithBrowser(provide, deviceScaleFactor),

  capture: async ({ context, page }, provide, { file }) => {
    const session = await context.newCDPSession(page);
    const outputDirectory = path.join(
      ROOT_DIRECTORY,
      'screenshots',
      path.basename(file, '.scenario.ts'),
    );
    await applyVariant(page, session, 'light');

    await provide(async (name) => {
      for (const variantName of variantNames) {
        await applyVariant(page, session, variantName);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: path.join(outputDirectory, `${name}.${variantName}.png`) });
        expect.soft(await findAccessibilityProblems(page), `${name}.${variantName}`).toEqual([]);
      }
      await applyVariant(page, session, 'light');
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    });
  },
});
