import { createSqliteAdapter } from '../../../dev/testing/createSqliteAdapter';
import { Database } from '../Database';
import { selectDatasets } from '../datasetTable';
import { selectOutdatedEntries } from '../manifestTable';
import bundledMigrations from '../migrations/migrations';
import { selectRecordsByCode } from '../recordTable';
import {
  downloadedFiles,
  logEntries,
  pendingTransactions,
  records,
  storedValues,
  uploads,
} from '../schema';
import { deleteUnlistedRecords } from '../uncheckedRecordTable';

const { m0000, m0001 } = bundledMigrations.migrations;

/** Creates a file with `setupSql`, and opens it with the current release. */
async function openUpgradedDatabase(setupSql: string) {
  const sqlite = createSqliteAdapter();
  const connection = await sqlite.openDatabase('keyway-user.db');
  await connection.executeScript(setupSql);
  return Database.open(sqlite, 'user');
}

/** Rows as release 1.0.0 stored them. */
const FIRST_RELEASE_ROWS = `
  insert into datasets values ('workorders', 'W/"1"', 1, 40, '2027-01-09T08:00:00.000Z', null, null, 0);
  insert into manifest_entries values ('workOrder', 'a', 'workorders', 'v1');
  insert into records values ('workOrder', 'a', 'v1', 'wo-1', 'WO-1', null, jsonb('{"id":"a"}'));
  insert into pending_transactions values
    (1, 'b', 'labor.create', '{"woId":"a","hours":2}', '2027-01-09T09:00:00.000Z', 'queued', null, null);
  insert into uploads values ('c', 'workorder', 'a', 'WO-1', 'photo', 'c.jpg', 'image/jpeg', 9, null,
    null, null, 'Dana', '2027-01-09T09:00:00.000Z', 'pending', 0, null, null);
  insert into downloaded_files values ('d', 'manual.pdf', 9);
  insert into log_entries values (1, '2027-01-09T09:00:00.000Z', 'info', 'Went offline');
  insert into stored_values values ('deviceId', '"e"');
  pragma user_version = 1;`;

describe('a database of release 1.0.0', () => {
  let database: Database;

  beforeEach(async () => {
    database = await openUpgradedDatabase(m0000 + FIRST_RELEASE_ROWS);
  });

  it.each([
    ['queue', pendingTransactions, { payload: { woId: 'a', hours: 2 }, state: 'queued' }],
    ['uploads', uploads, { fileName: 'c.jpg', uploadState: 'pending' }],
    ['downloaded files', downloadedFiles, { fileName: 'manual.pdf' }],
    ['log', logEntries, { message: 'Went offline' }],
    ['stored values', storedValues, { key: 'deviceId', value: 'e' }],
  ])('keeps its %s', async (_name, table, expectedRow) => {
    const rows = await database.runQuery((runner) => runner.select().from(table));

    expect(rows).toMatchObject([expectedRow]);
  });

  it('keeps its records', async () => {
    const matches = await database.runQuery((runner) => selectRecordsByCode(runner, 'WO-1'));

    expect(matches).toEqual([{ type: 'workOrder', data: { id: 'a' } }]);
  });

  it('needs no record again', async () => {
    const references = await database.runQuery((runner) =>
      selectOutdatedEntries(runner, { name: 'workorders', isChecked: false }),
    );

    expect(references).toEqual([]);
  });

  it('stays complete, with a manifest that the next refresh replaces', async () => {
    expect(await database.runQuery(selectDatasets)).toMatchObject([
      { completedAt: '2027-01-09T08:00:00.000Z', manifestEtag: null, manifestChecksums: [] },
    ]);
  });
});

/** A listed record, one that was opened online, and one that is still to fetch. */
const SECOND_RELEASE_ROWS = `
  insert into datasets values
    ('workorders', 'W/"1"', 2, 40, '2027-01-09T08:00:00.000Z', null, null, 0, '[7]');
  insert into manifest_entries values
    ('workOrder', 'listed', 'workorders', 'v1', 0), ('workOrder', 'missing', 'workorders', 'v1', 0);
  insert into records values
    ('workOrder', 'listed', 'v1', '', null, null, jsonb('{"id":"listed"}')),
    ('workOrder', 'opened', 'v1', '', null, null, jsonb('{"id":"opened"}'));
  pragma user_version = 2;`;

describe('a database of release 1.1.0', () => {
  let database: Database;

  beforeEach(async () => {
    database = await openUpgradedDatabase(m0000 + m0001 + SECOND_RELEASE_ROWS);
  });

  it('still needs the record that it had not fetched', async () => {
    const [dataset] = await database.runQuery(selectDatasets);

    const entries = await database.runQuery((runner) => selectOutdatedEntries(runner, dataset!));

    expect(entries).toMatchObject([{ id: 'missing' }]);
  });

  it('loses only its unlisted record in the next refresh', async () => {
    await database.runTransaction((runner) => deleteUnlistedRecords(runner, []));

    const rows = await database.runQuery((runner) =>
      runner.select({ id: records.id }).from(records),
    );
    expect(rows).toEqual([{ id: 'listed' }]);
  });
});
