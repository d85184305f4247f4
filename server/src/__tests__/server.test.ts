import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { loadDevConfig } from '../../dev/databases.js';
import { createEmptyDatabase, databaseUrl } from '../../test/cli.js';
import { createUser, createWorkOrder } from '../../test/factories.js';
import { postToInstance, startDatabaseProxy, startInstance } from '../../test/instances.js';
import { holdLock, waitForBlockedQueries } from '../../test/locks.js';
import { logger } from '../../test/testServer.js';
import { buildLaborTransaction } from '../../test/workOrders.js';
import { openDatabase } from '../database/client.js';
import { migrateDatabase } from '../database/migrate.js';
import { securityGroups } from '../database/schema/security.js';

describe('configuration', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    ['DATABASE_URL', 'mysql://keyway:secret@localhost/keyway'],
    ['PORT', '70000'],
    ['LISTEN_ADDRESS', 'everywhere'],
    ['LOG_LEVEL', 'verbose'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['CORS_ORIGINS', '*'],
  ])('names an invalid %s without repeating its value', (name, value) => {
    vi.stubEnv(name, value);

    expect(loadDevConfig).toThrow(name);
    expect(loadDevConfig).not.toThrow(value);
  });

  it('uses the default for an empty setting', () => {
    for (const name of ['PORT', 'LISTEN_ADDRESS', 'CORS_ORIGINS']) vi.stubEnv(name, '');

    expect(loadDevConfig()).toMatchObject({
      port: 4000,
      listenAddress: '127.0.0.1',
      corsOrigins: [],
    });
  });
});

it('does not start without a writable media directory', async () => {
  const mediaDirectory = join(import.meta.filename, 'media');

  await expect(startInstance({ mediaDirectory })).rejects.toThrow('MEDIA_DIRECTORY');
});

it('fails /health for as long as PostgreSQL is unavailable', async () => {
  const proxy = await startDatabaseProxy();
  const { url } = await startInstance({ databaseUrl: proxy.buildUrl('health') });

  proxy.interrupt();
  expect((await fetch(`${url}/health`)).status).toBe(503);
  proxy.resume();
  expect((await fetch(`${url}/health`)).status).toBe(200);
});

async function stopDuringBatch() {
  const technician = await createUser('technician');
  const transactions = [buildLaborTransaction(await createWorkOrder())];
  const { url, stop } = await startInstance();
  const releaseLock = await holdLock('lock table applied_transactions in share mode');
  const response = postToInstance(technician, `${url}/sync`, {
    batchId: randomUUID(),
    transactions,
  });
  await waitForBlockedQueries(1);
  const stopping = stop();
  const finishBatch = async () => {
    await releaseLock();
    await stopping;
    return response;
  };
  return { url, finishBatch };
}

it('finishes a batch in progress when it stops', async () => {
  const { finishBatch } = await stopDuringBatch();

  const response = await finishBatch();

  expect(await response.json()).toMatchObject({ ok: true });
});

it('refuses new connections while it stops', async () => {
  const { url, finishBatch } = await stopDuringBatch();

  await expect(fetch(`${url}/health`)).rejects.toThrow('fetch failed');

  await finishBatch();
});

describe('the database', () => {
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
});

it.each(['gzip', 'br'])('compresses a response for a client that accepts %s', async (encoding) => {
  const { url } = await startInstance();
  const { token } = await createUser('technician');
  await Promise.all(range(10).map(() => createWorkOrder()));
  const headers = { Authorization: `Bearer ${token}`, 'Accept-Encoding': encoding };

  const response = await fetch(`${url}/workorders`, { headers });

  expect(response.headers.get('Content-Encoding')).toBe(encoding);
  expect(await response.json()).toMatchObject({ totalCount: 10 });
});
