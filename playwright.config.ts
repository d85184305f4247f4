import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import { clamp } from 'es-toolkit';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  // A worker fills one core, and opens up to 10 of PostgreSQL's 100 connections.
  workers: clamp(availableParallelism(), 2, 6),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenario.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
