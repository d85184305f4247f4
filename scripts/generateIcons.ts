import { chromium } from '@playwright/test';

import { findChromiumPath } from '../e2e/support/browser';
import { MARK } from '../src/constants/mark';
import { lightTheme } from '../src/constants/theme';

const IMAGE_SIZE = 1024;

const IMAGES = [
  { path: 'assets/icon.png', markSize: 680, isOpaque: true },
  // Android masks an adaptive icon to the central 66 of its 108 units.
  { path: 'assets/adaptive-icon.png', markSize: 480, isOpaque: false },
  { path: 'assets/splash-icon.png', markSize: 680, isOpaque: false },
];

function drawImage(markSize: number, isOpaque: boolean): string {
  const { header, onHeaderAccent } = lightTheme.colors;
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center;
        background: ${isOpaque ? header : 'none'}">
      <svg width="${markSize}" viewBox="${MARK.viewBox}" stroke-width="${MARK.strokeWidth}"
          stroke-linecap="round" stroke-linejoin="round">
        <path d="${MARK.nutPath}" fill="${onHeaderAccent}" stroke="${onHeaderAccent}" />
        <path d="${MARK.letterPath}" fill="none" stroke="${header}" />
      </svg>
    </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { path, markSize, isOpaque } of IMAGES) {
    await page.setContent(drawImage(markSize, isOpaque));
    await page.screenshot({ path, omitBackground: !isOpaque });
  }
  await browser.close();
}

void generateIcons();
