import { and, count, or, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';

import type { SyncRecord } from '../api/types';
import type { RecordVersion } from '../domain/records/manifests';
import type { RecordReference } from '../domain/records/recordKeys';
import type { RecordQuery } from '../domain/records/recordQuery';
import { listCodeSpellings } from '../domain/scan/codes';
import type { QueryRunner } from './Database';
import { buildCaselessPatterns } from './globPatterns';
import { getOrderTerms, type OrderTerm } from './recordIndexes';
import { buildFromSql, buildOrderBySql, buildReferencesSql, buildWhereSql } from './recordQuerySql';
import { records } from './schema';

const SYNC_RECORD_COLUMNS = {
  type: sql`${records.type}`,
  data: sql`json(${records.data})`.mapWith(JSON.parse),
};

/** A part of a query's rows. */
interface RowRange {
  condition?: SQL;
  orderTerms: OrderTerm[];
  limit: number;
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
  const versionLists: RecordVersion[][] = [];
  for (const [type, group] of Object.entries(groupBy(references, (reference) => reference.type))) {
    const isSameType = sql`${records.type} = ${type}`;
    // A first download asks for a whole manifest, of types that are not stored yet.
    const storedRows = await runner.values(
      sql`select 1 from ${records} where ${isSameType} limit 1`,
    );
    if (storedRows.length === 0) continue;
    const [json] = await runner.get<[string]>(sql`
      select json_group_array(json_object('type', ${type}, 'id', value, 'recordVersion', record_version))
      from json_each(${JSON.stringify(group.map(({ id }) => id))})
        cross join ${records} on ${isSameType} and ${records.id} = value`);
    versionLists.push(JSON.parse(json) as RecordVersion[]);
  }
  return versionLists.flat();
}

/** Returns the stored records that have `scannedCode` as their number or bar code. */
export async function selectRecordsByCode(
  runner: QueryRunner,
  scannedCode: string,
): Promise<SyncRecord[]> {
  const conditions = listCodeSpellings(scannedCode)
    .flatMap((spelling) => buildCaselessPatterns(spelling, 'upper'))
    .flatMap((pattern) => [
      sql`${records.firstCode} glob ${pattern}`,
      sql`${records.secondCode} glob ${pattern}`,
    ]);
  if (conditions.length === 0) return [];
  const rows = await runner
    .select(SYNC_RECORD_COLUMNS)
    .from(records)
    .where(or(...conditions));
  return rows as SyncRecord[];
}

export async function selectRecordsByQuery(
  runner: QueryRunner,
  query: RecordQuery,
  range?: RowRange,
): Promise<SyncRecord[]> {
  const orderTerms = range?.orderTerms ?? getOrderTerms(query.orderBy);
  const statement = runner
    .select(SYNC_RECORD_COLUMNS)
    .from(buildFromSql(query, 'rows'))
    .where(and(buildWhereSql(query), range?.condition))
    .orderBy(...buildOrderBySql(orderTerms, query.conditions));
  const rows = await (range ? statement.limit(range.limit) : statement);
  return rows as SyncRecord[];
}

export async function countRecords(runner: QueryRunner, query: RecordQuery): Promise<number> {
  const [row] = await runner
    .select({ count: count() })
    .from(buildFromSql(query, 'count'))
    .where(buildWhereSql(query));
  return row?.count ?? 0;
}
