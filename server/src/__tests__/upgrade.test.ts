// Opens a database of the first release after every later migration. A new migration needs no edit here.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { mapValues, omit, pickBy } from 'es-toolkit';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  createDatabase,
  dropDatabase,
  loadDevConfig,
  replaceDatabaseName,
} from '../../dev/databases.js';
import { EXPECTED_BODIES_BY_PATH } from '../../test/upgrade/expectedBodies.js';
import { IDS, installFirstRelease } from '../../test/upgrade/firstRelease.js';
import { createApp } from '../app.js';
import { openDatabase } from '../database/client.js';
import { migrateDatabase } from '../database/migrate.js';

type RowsByTable = Record<string, Record<string, unknown>[]>;

/** A migration may renew these, so that devices download the records again. */
const VERSION_COLUMNS = ['record_version', 'shared_version'];
const HEADERS = { Authorization: 'Bearer first-release-token', 'Content-Type': 'application/json' };

const databaseName = `keyway_test_${randomUUID().slice(0, 8)}_upgrade`;
const databaseUrl = replaceDatabaseName(loadDevConfig().databaseUrl, databaseName);
const logger = pino({ level: 'silent' });
const database = openDatabase(databaseUrl, logger);
const mediaDirectory = await mkdtemp(join(tmpdir(), 'keyway-upgrade-'));
const app = createApp({ database, logger, mediaDirectory });
let rowsBeforeUpgrade: RowsByTable;
let rowsAfterUpgrade: RowsByTable;

async function selectAllRows() {
  const pool = database.$client;
  const tables = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rowsByTable: RowsByTable = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(`select * from ${tablename}`);
    rowsByTable[tablename] = rows.map((row) => omit(row, VERSION_COLUMNS));
  }
  return rowsByTable;
}

async function requestJson(path: string, body?: object) {
  const init = body ? { method: 'POST', body: JSON.stringify(body) } : {};
  return (await app.request(path, { ...init, headers: HEADERS })).json();
}

function syncTransaction(kind: string, payload: object, localId: string = randomUUID()) {
  const transaction = { localId, kind, payload, createdAt: new Date().toISOString() };
  return requestJson('/sync', { batchId: randomUUID(), transactions: [transaction] });
}

beforeAll(async () => {
  await createDatabase(databaseUrl);
  await installFirstRelease(database.$client, mediaDirectory);
  rowsBeforeUpgrade = await selectAllRows();
  await migrateDatabase(databaseUrl);
  rowsAfterUpgrade = await selectAllRows();
});

afterAll(async () => {
  await database.$client.end();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});

describe('stored rows', () => {
  it('starts with a row in every table', () => {
    expect(pickBy(rowsBeforeUpgrade, (rows) => rows.length === 0)).toEqual({});
  });

  it('keeps every value', () => {
    const expectedRows = mapValues(rowsBeforeUpgrade, (rows) =>
      expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
    );

    expect(rowsAfterUpgrade).toMatchObject(expectedRows);
  });
});

describe('reads', () => {
  it.each(Object.entries(EXPECTED_BODIES_BY_PATH))('serves %s', async (path, expectedBody) => {
    expect(await requestJson(path)).toMatchObject(expectedBody);
  });

  it('serves the file of an attachment', async () => {
    const response = await app.request(`/attachments/${IDS.attachment}`, { headers: HEADERS });

    expect(await response.text()).toBe('Pump manual');
  });
});

describe('devices', () => {
  it('signs in with the stored password', async () => {
    const session = await requestJson('/auth/login', {
      username: 'kim',
      password: 'correct horse',
    });

    expect(session).toMatchObject({ user: { displayName: 'Kim Adler' } });
  });

  it('resolves a batch that was applied before the upgrade', async () => {
    expect(await requestJson('/sync/resolve', { batchId: IDS.batch })).toMatchObject({ ok: true });
  });

  it('skips a transaction that was applied before the upgrade', async () => {
    const note = { woId: IDS.workOrder, text: 'Seal is worn' };

    expect(await syncTransaction('note.create', note, IDS.note)).toMatchObject({
      records: [{ data: { history: [{ memo: 'Seal is worn' }] } }],
    });
  });

  it('accepts a change that was queued on a stored rowstamp', async () => {
    const change = { woId: IDS.editedWorkOrder, rowstamp: '4712', status: 'INPRG' };

    expect(await syncTransaction('workOrder.changeStatus', change)).toMatchObject({
      records: [{ data: { status: 'INPRG' } }],
    });
  });

  it('issues from a stored balance', async () => {
    const source = { itemnum: 'GREASE', fromStoreroom: 'CENTRAL', fromBin: 'B-1' };

    await syncTransaction('inventory.issue', { ...source, qty: 2, woId: IDS.editedWorkOrder });

    expect(await requestJson('/items/GREASE')).toMatchObject({
      totalBal: 3,
      balances: [{ currentBal: 3 }],
    });
  });

  it('continues the numbering of work orders', async () => {
    const workOrder = { woId: randomUUID(), description: 'Tighten guard', priority: 2 };

    expect(await syncTransaction('workOrder.create', workOrder)).toMatchObject({
      records: [{ data: { wonum: 'WO-1003' } }],
    });
  });
});
