import { and, count, eq, not, notExists, sql, type SQL } from 'drizzle-orm';

import type { SyncRecord } from '../api/types';
import type { RecordReference } from '../domain/records/recordKeys';
import type { RecordQuery } from '../domain/records/recordQuery';
import { getSearchText } from '../domain/records/searchText';
import type { QueryRunner } from './Database';
import { buildOrderBySql, buildWhereSql } from './recordQuerySql';
import { manifestEntries, records } from './schema';

const SYNC_RECORD_COLUMNS = { type: records.type, data: records.data };

export interface RowRange {
  offset: number;
  limit: number;
}

function buildReferenceFilter(references: RecordReference[]): SQL {
  const pairs = JSON.stringify(references.map(({ type, id }) => [type, id]));
  return sql`(${records.type}, ${records.id}) in (select value ->> 0, value ->> 1 from json_each(${pairs}))`;
}

/** Stores `serverCopies` with one statement, and returns how many were new or different. */
export async function upsertRecords(
  runner: QueryRunner,
  serverCopies: SyncRecord[],
): Promise<number> {
  const rows = serverCopies.map((record) => {
    const { type, data } = record;
    return [type, data.id, data.recordVersion, getSearchText(record), data];
  });
  await runner.run(sql`
    insert into ${records} (type, id, record_version, search_text, data)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4
    from json_each(${JSON.stringify(rows)}) where true
    on conflict do update set
      record_version = excluded.record_version,
      search_text = excluded.search_text,
      data = excluded.data
    where record_version <> excluded.record_version`);
  const [changedCount] = await runner.get<[number]>(sql`select changes()`);
  return changedCount;
}

export async function selectRecordsByReference(
  runner: QueryRunner,
  references: RecordReference[],
): Promise<SyncRecord[]> {
  const rows = await runner
    .select(SYNC_RECORD_COLUMNS)
    .from(records)
    .where(buildReferenceFilter(references));
  return rows as SyncRecord[];
}

export async function selectRecordsByQuery(
  runner: QueryRunner,
  query: RecordQuery,
  range?: RowRange,
): Promise<SyncRecord[]> {
  const statement = runner
    .select(SYNC_RECORD_COLUMNS)
    .from(records)
    .where(buildWhereSql(query))
    .orderBy(...buildOrderBySql(query.orderBy));
  const rows = await (range ? statement.limit(range.limit).offset(range.offset) : statement);
  return rows as SyncRecord[];
}

export async function countRecords(runner: QueryRunner, query: RecordQuery): Promise<number> {
  const [row] = await runner.select({ count: count() }).from(records).where(buildWhereSql(query));
  return row?.count ?? 0;
}

/** Deletes the records that are in no manifest, except `retainedReferences`. */
export async function deleteUnlistedRecords(
  runner: QueryRunner,
  retainedReferences: RecordReference[],
): Promise<void> {
  const manifestEntry = runner
    .select({ id: manifestEntries.id })
    .from(manifestEntries)
    .where(and(eq(manifestEntries.type, records.type), eq(manifestEntries.id, records.id)));
  await runner
    .delete(records)
    .where(and(notExists(manifestEntry), not(buildReferenceFilter(retainedReferences))));
}
