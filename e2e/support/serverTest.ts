import { writeFile } from 'node:fs/promises';

import { test as baseTest } from '@playwright/test';
import { invariant } from 'es-toolkit';
import type { QueryResultRow } from 'pg';

import { createServerControls, type ServerControls } from '../../dev/serverControls';
import type { Role } from './accounts';
import { createApiUser, type ApiUser } from './apiUser';
import { runQuery } from './databases';
import { copyServerData, deleteServerData, type DevServer } from './devServer';
import { forkServerProcess, type ServerProcess } from './serverProcess';

interface ServerFixtures {
  /** The test's own copy of the demo database. */
  databaseName: string;
  server: DevServer;
  queryDatabase: (sql: string, parameters?: unknown[]) => Promise<QueryResultRow[]>;
  setFault: ServerControls['setFault'];
  editAsOtherUser: ServerControls['editAsOtherUser'];
  signInToApi: (role: Role) => Promise<ApiUser>;
}

/** Gives each test its own dev server, database and media directory. */
export const serverTest = baseTest.extend<ServerFixtures, { serverProcess: ServerProcess }>({
  serverProcess: [
    async ({}, provide) => {
      const serverProcess = await forkServerProcess();
      await provide(serverProcess);
      serverProcess.disconnect();
    },
    { scope: 'worker' },
  ],

  databaseName: async ({}, provide) => {
    const templateName = process.env.E2E_TEMPLATE_NAME;
    invariant(templateName, 'The global setup did not set E2E_TEMPLATE_NAME');
    const databaseName = await copyServerData(templateName);
    await provide(databaseName);
    await deleteServerData(databaseName);
  },

  server: async ({ serverProcess, databaseName }, provide, testInfo) => {
    const server = await serverProcess.startServer(databaseName);
    await provide(server);
    await server.stop();
    if (testInfo.status !== 'passed') {
      await writeFile(testInfo.outputPath('server.log'), server.getOutput());
    }
  },

  queryDatabase: ({ databaseName }, provide) =>
    provide((sql, parameters) => runQuery(databaseName, sql, parameters)),

  setFault: ({ server }, provide) => provide(createServerControls(server.url).setFault),

  editAsOtherUser: ({ server }, provide) =>
    provide(createServerControls(server.url).editAsOtherUser),

  signInToApi: ({ server }, provide) => provide((role) => createApiUser(server.url, role)),
});
