import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';

import { createEmptyDatabase, databaseUrl } from '../../../test/cli.js';
import { logger } from '../../../test/testServer.js';
import { openDatabase } from '../client.js';
import { migrateDatabase } from '../migrate.js';
import { securityGroups } from '../schema/security.js';

function openSingleConnectionPool(url: string) {
  const database = openDatabase(url, logger, { max: 1 });
  onTestFinished(() => database.$client.end());
  return database;
}

it('replaces a pooled connection that is lost before BEGIN', async () => {
  const database = openSingleConnectionPool(databaseUrl);
  const runTransaction = () =>
    database.transaction((transaction) => transaction.execute(sql`select 1`));
  database.$client.once('acquire', (client) => void client.end());
  await expect(runTransaction()).rejects.toThrow('begin');

  expect((await runTransaction()).rowCount).toBe(1);
});

it('migrates an empty database once when several instances start together', async () => {
  const { databaseUrl: emptyUrl } = await createEmptyDatabase();

  await Promise.all([emptyUrl, emptyUrl, emptyUrl].map(migrateDatabase));

  expect(await openSingleConnectionPool(emptyUrl).$count(securityGroups)).toBe(4);
});
