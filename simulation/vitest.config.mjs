import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    {
      // The app imports its SQLite migrations as strings.
      name: 'sql-as-text',
      transform: (source, filePath) =>
        filePath.endsWith('.sql') ? `export default ${JSON.stringify(source)};` : undefined,
    },
  ],
  test: {
    include: ['*.test.ts'],
    globalSetup: './support/globalSetup.ts',
    maxWorkers: '100%',
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
