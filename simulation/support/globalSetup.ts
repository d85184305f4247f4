import type { TestProject } from 'vitest/node';

import { createDatabaseName } from '../../e2e/support/databases';
import { deleteServerData, startDevServer } from '../../e2e/support/devServer';

declare module 'vitest' {
  interface ProvidedContext {
    templateName: string;
  }
}

/** Seeds the demo database that each test file copies. Returns the teardown. */
export default async function setUpTestRun(project: TestProject): Promise<() => Promise<void>> {
  const templateName = createDatabaseName();
  const server = await startDevServer(templateName);
  await server.stop();
  project.provide('templateName', templateName);
  return () => deleteServerData(templateName);
}
