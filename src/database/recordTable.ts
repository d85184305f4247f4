import { and, count, eq, not, or, sql, type SQL } from 'drizzle-orm';

import type { SyncRecord } from '../api/types';
import type { RecordReference } from '../domain/records/recordKeys';
import type { RecordQuery } from '../domain/records/recordQuery';
import { getSearchText } from '../domain/records/searchText';
import { getScanCodes } from '../domain/scan/codeMatches';
import { normalizeCode } from '../domain/scan/codes';
import type { QueryRunner } from './Database';
import { buildFromSql, buildOrderBySql, buildWhereSql } from './recordQuerySql';
import { manifestEntries, records } from './schema';

const SYNC_RECORD_COLUMNS = {
  type: sql`${records.type}`,
  data: sql`json(${records.data})`.mapWith(JSON.parse),
};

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
    const [firstCode, secondCode] = getScanCodes(record);
    return [type, data.id, data.recordVersion, getSearchText(record), firstCode, secondCode, data];
  });
  // `json_each` would serialize a row again for each of the columns that read it.
  await runner.run(sql`
    with input as materialized (select jsonb(value) as value from json_each(${JSON.stringify(rows)}))
    insert into ${records} (type, id, record_version, search_text, first_code, second_code, data)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
      jsonb_extract(value, '$[6]')
    from input where true
    on conflict do update set
      record_version = excluded.record_version,
      search_text = excluded.search_text,
      first_code = excluded.first_code,
      second_code = excluded.second_code,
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

/** Returns the stored records that have `scannedCode` as their number or bar code. */
export async function selectRecordsByCode(
  runner: QueryRunner,
  scannedCode: string,
): Promise<SyncRecord[]> {
  const code = normalizeCode(scannedCode);
  const rows = await runner
    .select(SYNC_RECORD_COLUMNS)
    .from(records)
    .where(or(eq(records.firstCode, code), eq(records.secondCode, code)));
  return rows as SyncRecord[];
}

export async function selectRecordsByQuery(
  runner: QueryRunner,
  query: RecordQuery,
  range?: RowRange,
): Promise<SyncRecord[]> {
  const statement = runner
    .select(SYNC_RECORD_COLUMNS)
    .from(buildFromSql(query, 'rows'))
    .where(buildWhereSql(query))
    .orderBy(...buildOrderBySql(query));
  const rows = await (range ? statement.limit(range.limit).offset(range.offset) : statement);
  return rows as SyncRecord[];
}

export async function countRecords(runner: QueryRunner, query: RecordQuery): Promise<number> {
  const [row] = await runner
    .select({ count: count() })
    .from(buildFromSql(query, 'count'))
    .where(buildWhereSql(query));
  return row?.count ?? 0;
}

/** Deletes the records that are in no manifest, except `retainedReferences`. */
export async function deleteUnlistedRecords(
  runner: QueryRunner,
  retainedReferences: RecordReference[],
): Promise<void> {
  // With `order by`, SQLite merges the two primary keys in one pass.
  const isUnlisted = sql`(type, id) in (
    select type, id from ${records} except select type, id from ${manifestEntries} order by 1, 2)`;
  await runner
    .delete(records)
    .where(and(isUnlisted, not(buildReferenceFilter(retainedReferences))));
}
