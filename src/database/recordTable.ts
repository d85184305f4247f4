import { count, eq, or, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { mapValues } from 'es-toolkit/object/mapValues';

import type { SyncRecord } from '../api/types';
import type { RecordVersion } from '../domain/records/manifests';
import { getRecordReference, type RecordReference } from '../domain/records/recordKeys';
import type { RecordQuery } from '../domain/records/recordQuery';
import { getSearchText } from '../domain/records/searchText';
import { getScanCodes } from '../domain/scan/codeMatches';
import { normalizeCode } from '../domain/scan/codes';
import type { QueryRunner } from './Database';
import { buildFromSql, buildOrderBySql, buildReferencesSql, buildWhereSql } from './recordQuerySql';
import { records } from './schema';
import { markUnchecked } from './uncheckedRecordTable';

const SYNC_RECORD_COLUMNS = {
  type: sql`${records.type}`,
  data: sql`json(${records.data})`.mapWith(JSON.parse),
};

export interface RowRange {
  offset: number;
  limit: number;
}

/** Returns the input of `upsertSerializedRecords`. It takes long enough to do outside a transaction. */
export function serializeRecords(serverCopies: SyncRecord[]): string {
  const rows = serverCopies.map((record) => {
    const { type, data } = record;
    const [firstCode, secondCode] = getScanCodes(record);
    return [type, data.id, data.recordVersion, getSearchText(record), firstCode, secondCode, data];
  });
  return JSON.stringify(rows);
}

/** Stores records that a stored manifest lists, with one statement. */
export async function upsertSerializedRecords(
  runner: QueryRunner,
  jsonChunks: string[],
): Promise<void> {
  // `json_each` would serialize a row again for each of the columns that read it.
  const inputs = jsonChunks.map(
    (json) => sql`select jsonb(value) as value from json_each(${json})`,
  );
  await runner.run(sql`
    with input as materialized (${sql.join(inputs, sql` union all `)})
    insert into ${records} (type, id, record_version, search_text, first_code, second_code, data)
    select value ->> '$[0]', value ->> '$[1]', value ->> '$[2]', value ->> '$[3]',
      value ->> '$[4]', value ->> '$[5]', jsonb_extract(value, '$[6]')
    from input where true
    on conflict do update set
      record_version = excluded.record_version,
      search_text = excluded.search_text,
      first_code = excluded.first_code,
      second_code = excluded.second_code,
      data = excluded.data
    where record_version <> excluded.record_version`);
}

/** Stores copies that no manifest need list, and returns how many were new or different. */
export async function upsertRecords(
  runner: QueryRunner,
  serverCopies: SyncRecord[],
): Promise<number> {
  await upsertSerializedRecords(runner, [serializeRecords(serverCopies)]);
  const [changedCount] = await runner.get<[number]>(sql`select changes()`);
  if (changedCount > 0) await markUnchecked(runner, serverCopies.map(getRecordReference));
  return changedCount;
}

export async function selectRecordsByReference(
  runner: QueryRunner,
  references: RecordReference[],
): Promise<SyncRecord[]> {
  const rows = await runner
    .select(SYNC_RECORD_COLUMNS)
    .from(records)
    .where(sql`(${records.type}, ${records.id}) in (${buildReferencesSql(references)})`);
  return rows as SyncRecord[];
}

/** Returns the version of each of `references` that is stored. */
export async function selectStoredVersions(
  runner: QueryRunner,
  references: RecordReference[],
): Promise<RecordVersion[]> {
  // SQLite reads lists of IDs several times as fast as pairs, and these can be a whole manifest.
  const idsByType = mapValues(
    groupBy(references, ({ type }) => type),
    (group) => group.map(({ id }) => id),
  );
  const [json] = await runner.get<[string]>(sql`
    select json_group_array(
      json_object('type', ${records.type}, 'id', ${records.id}, 'recordVersion', record_version))
    from json_each(${JSON.stringify(idsByType)}) as types cross join json_each(types.value) as ids
      cross join ${records} on ${records.type} = types.key and ${records.id} = ids.value`);
  return JSON.parse(json) as RecordVersion[];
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
