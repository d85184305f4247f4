import { sql } from 'drizzle-orm';
import { noop } from 'es-toolkit/function/noop';

import { createSqliteAdapter } from '../../../dev/testing/createSqliteAdapter';
import { Database } from '../Database';

const SYNCHRONOUS_FULL = 2;

it.each([
  ['commits', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('The write failed'))],
])('makes commits durable again after a cache transaction %s', async (_name, write) => {
  const database = await Database.open(createSqliteAdapter(), 'user');

  await database.runCacheTransaction(write).catch(noop);

  const setting = await database.runQuery((runner) => runner.get(sql`pragma synchronous`));
  expect(setting).toEqual([SYNCHRONOUS_FULL]);
});
