import { expect, type BrowserContext, type ConsoleMessage } from '@playwright/test';

import type { DeviceConditions } from '../../dev/preview/deviceConditions';
import { signInAs } from '../steps/signIn';
import type { Role } from './accounts';
import { buildAppUrl, resetBrowser, runWithBrowser } from './browser';
import { serverTest } from './serverTest';

const previewUrl = String(process.env.E2E_PREVIEW_URL);

interface AppFixtures {
  /** Goes from Server setup or Sign-in to the Start Center. */
  signIn: (role: Role) => Promise<void>;
  /** Changes the simulated device: its permissions, camera, GPS, mail account or storage. */
  setDeviceConditions: (conditions: Partial<DeviceConditions>) => Promise<void>;
  cutNetwork: () => Promise<void>;
  restoreNetwork: () => Promise<void>;
  /** Kills and reopens the app. Its storage and the device conditions persist. */
  restartApp: () => Promise<void>;
  /** Shows `code` to the open camera scanner. */
  scanWithCamera: (code: string) => Promise<void>;
  /** Types `code` and Enter, as a hardware scanner does. */
  scanWithHardware: (code: string) => Promise<void>;
}

function isConsoleProblem(message: ConsoleMessage): boolean {
  // Chromium logs every failed request, including those that the app handles.
  if (message.text().startsWith('Failed to load resource')) return false;
  return message.type() === 'warning' || message.type() === 'error';
}

/** Gives each test a fresh install of the app. A page error or console warning fails the test. */
export const test = serverTest.extend<AppFixtures, { workerContext: BrowserContext }>({
  workerContext: [({}, provide) => runWithBrowser(provide), { scope: 'worker' }],

  // A worker's tests share one browser, so they must not set its clock, routes or init scripts.
  context: async ({ workerContext }, provide) => {
    await resetBrowser(workerContext, previewUrl);
    await provide(workerContext);
  },

  page: async ({ context, server }, provide) => {
    const page = context.pages()[0] ?? (await context.newPage());
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (isConsoleProblem(message)) problems.push(message.text());
    });

    await page.goto(buildAppUrl(previewUrl, server.url));
    await provide(page);
    expect(problems, 'page errors and console warnings').toEqual([]);
  },

  signIn: ({ page }, provide) => provide((role) => signInAs(page, role)),

  setDeviceConditions: ({ page }, provide) =>
    provide((conditions) =>
      page.evaluate((values) => window.setDeviceConditions(values), conditions),
    ),

  cutNetwork: ({ setDeviceConditions }, provide) =>
    provide(() => setDeviceConditions({ hasNetwork: false })),

  restoreNetwork: ({ setDeviceConditions }, provide) =>
    provide(() => setDeviceConditions({ hasNetwork: true })),

  restartApp: ({ page }, provide) =>
    provide(async () => {
      await page.reload();
    }),

  scanWithCamera: ({ page }, provide) =>
    provide(async (code) => {
      const field = page.getByRole('textbox', { name: 'Simulated bar code' });
      await field.fill(code);
      await field.press('Enter');
    }),

  scanWithHardware: ({ page }, provide) => provide((code) => page.keyboard.type(`${code}\n`)),
});

export { expect };
