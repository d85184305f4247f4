import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { Client } from 'pg';
import { inject } from 'vitest';

import { TestDevice } from '../../dev/testing/TestDevice';
import { getDatabaseUrl, runQuery } from '../../e2e/support/databases';
import {
  copyServerData,
  deleteServerData,
  startDevServer,
  type DevServer,
} from '../../e2e/support/devServer';
import type { DatasetName } from '../../src/api/types';

export interface TestServer extends DevServer {
  database: Client;
}

/** Starts the dev server on a copy of the demo data, after running `fixtures/<fixtureName>` on it. */
export async function startTestServer(fixtureName?: string): Promise<TestServer> {
  const databaseName = await copyServerData(inject('templateName'));
  await runQuery('postgres', `ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
  const server = await startDevServer(databaseName);
  const database = new Client(getDatabaseUrl(databaseName));

  async function stop(): Promise<void> {
    await database.end();
    await server.stop();
    await deleteServerData(databaseName);
  }

  try {
    await database.connect();
    if (fixtureName) {
      await database.query(
        await readFile(path.join(__dirname, '../fixtures', fixtureName), 'utf8'),
      );
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { ...server, database, stop };
}

/** Returns a device on which the user of `account` has downloaded `datasets`. */
export async function prepareDevice(
  server: TestServer,
  account: { username: string; password: string },
  datasets: DatasetName[],
): Promise<TestDevice> {
  const device = new TestDevice(fetch);
  // In the background the app sends no probes, which could time out behind a synchronous query.
  device.setForeground(false);
  await device.signIn(server.url, account.username, account.password);
  await device.user.offlineData.prepareDatasets(datasets);
  const { error } = device.user.offlineDataStore.getState();
  if (error) throw error;
  return device;
}
