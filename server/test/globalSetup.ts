import { randomUUID } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import {
  createDatabase,
  dropDatabase,
  loadDevConfig,
  replaceDatabaseName,
} from '../dev/databases.js';
import { exitWithError } from '../dev/prepareDatabase.js';
import { migrateDatabase } from '../src/database/migrate.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `keyway_test_${randomUUID().slice(0, 8)}`;
  const templateUrl = replaceDatabaseName(loadDevConfig().databaseUrl, name);
  await createDatabase(templateUrl).catch(exitWithError);
  await migrateDatabase(templateUrl).catch(async (error: unknown) => {
    await dropDatabase(templateUrl);
    throw error;
  });
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
