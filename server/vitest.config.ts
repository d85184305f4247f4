import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev}/**/*.test.ts'],
    globalSetup: './test/globalSetup.ts',
    isolate: false,
    setupFiles: './test/resetModules.ts',
    restoreMocks: true,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Each worker has its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
  },
});
