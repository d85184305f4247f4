import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type BrowserContext } from '@playwright/test';
import which from 'which';

import { VARIANTS } from './variants';

export function findChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}

/** Runs Chromium with a new profile and a phone's viewport during `run`. */
export async function runWithBrowser<Result>(
  run: (context: BrowserContext) => Promise<Result>,
  deviceScaleFactor?: number,
): Promise<Result> {
  const profileDirectory = await mkdtemp(path.join(tmpdir(), 'keyway-profile-'));
  // SQLite is several times faster in a persistent profile than in an incognito one.
  const context = await chromium.launchPersistentContext(profileDirectory, {
    executablePath: findChromiumPath(),
    viewport: VARIANTS.light.viewport,
    deviceScaleFactor,
    reducedMotion: 'reduce',
  });
  try {
    return await run(context);
  } finally {
    await context.close();
    await rm(profileDirectory, { recursive: true, maxRetries: 3 });
  }
}

/** Replaces the open tabs with one blank tab, and deletes all that `origin` has stored. */
export async function resetBrowser(context: BrowserContext, origin: string): Promise<void> {
  const previousPages = context.pages();
  const session = await context.newCDPSession(await context.newPage());
  for (const page of previousPages) await page.close();
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.detach();
}

export function buildAppUrl(previewUrl: string, serverUrl: string): string {
  return `${previewUrl}/?${new URLSearchParams({ serverUrl, menu: 'hidden' })}`;
}
