import { z } from '@hono/zod-openapi';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { pascalCase } from 'es-toolkit';

import type { JsonList } from '../../database/jsonRows.js';
import type { RecordKey } from '../../database/schema/sync.js';
import { ApiError } from '../../http/errors.js';
import type { GrantRequirement } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';

export interface RecordData {
  id: string;
  recordVersion: string;
}

export interface SyncRecord {
  type: string;
  data: RecordData;
}

/** A kind of record that devices store. */
export interface RecordType<Data extends RecordData = RecordData> {
  name: string;
  schema: z.ZodType<Data>;
  /** A user without this grant never receives a record of this type. */
  grant: GrantRequirement;
  /**
   * Returns the records among `ids` that belong to the user's site, in any order. A version must
   * agree with its record: read both in one statement, or compute the version from the record.
   */
  loadRecords: (context: UserContext, ids: string[]) => Promise<Data[]>;
}

/** A record type whose JSON PostgreSQL builds from one row. See `defineRecordLoader`. */
export interface TableRecordType<Data extends RecordData = RecordData> extends RecordType<Data> {
  /** Returns the `SyncRecord` of each row that matches `condition`, without parsing it. */
  loadSyncRecordList: (context: UserContext, type: string, condition?: SQL) => Promise<JsonList>;
}

interface VersionedTable {
  id: PgColumn;
  recordVersion: PgColumn;
}

/** Returns 64 bits that identify the version of a row of `table` as `user` sees it. */
export function selectVersionHash(table: VersionedTable, user: { versionSalt: number | SQL }): SQL {
  const saltedVersion = sql`uuid_hash_extended(${table.recordVersion}, ${user.versionSalt})`;
  return sql`uuid_hash_extended(${table.id}, ${saltedVersion})`;
}

export function formatRecordVersion(versionHash: SQL): SQL<string> {
  return sql`to_hex(${versionHash})`;
}

/** Returns the `recordVersion` of the rows of `table` as `user` sees them. */
export function selectRecordVersion(
  table: VersionedTable,
  user: { versionSalt: number | SQL },
): SQL<string> {
  return formatRecordVersion(selectVersionHash(table, user));
}

/** Runs `read` on one snapshot, so that the results of its queries agree. */
export function readSnapshot<Result>(
  { database, user }: UserContext,
  read: (context: UserContext) => Promise<Result>,
): Promise<Result> {
  return database.transaction((snapshot) => read({ database: snapshot, user }), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

/** Returns the record for a detail route, or throws a 404. */
export async function getRecord<Data extends RecordData>(
  context: UserContext,
  recordType: RecordType<Data>,
  id: string,
): Promise<Data> {
  const [record] = await recordType.loadRecords(context, [id]);
  if (!record) throw new ApiError(404, 'notFound', 'This record was not found.');
  return record;
}

/** Groups child rows by `parentId`, keeping their order and removing that key. */
export function groupByParent<Row extends { parentId: string }>(
  rows: Row[],
): Map<string, Omit<Row, 'parentId'>[]> {
  const childrenByParentId = new Map<string, Omit<Row, 'parentId'>[]>();
  for (const { parentId, ...child } of rows) {
    const children = childrenByParentId.get(parentId) ?? [];
    children.push(child);
    childrenByParentId.set(parentId, children);
  }
  return childrenByParentId;
}

export function createSyncRecordSchema(recordTypes: RecordType[]): z.ZodType<SyncRecord> {
  const [first, ...rest] = recordTypes.map(({ name, schema }) =>
    z.object({ type: z.literal(name), data: schema }).openapi(`${pascalCase(name)}SyncRecord`),
  );
  if (!first) throw new Error('recordTypes is empty');
  return z.discriminatedUnion('type', [first, ...rest]).openapi('SyncRecord');
}

/** Loads `recordKeys` with one call per record type, omitting the types not in `recordTypes`. */
export async function loadSyncRecords(
  context: UserContext,
  recordTypes: RecordType[],
  recordKeys: RecordKey[],
): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const { name, loadRecords } of recordTypes) {
    const ids = recordKeys.filter(({ type }) => type === name).map(({ id }) => id);
    if (ids.length === 0) continue;
    for (const data of await loadRecords(context, ids)) records.push({ type: name, data });
  }
  return records;
}
