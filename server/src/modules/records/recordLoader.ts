import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { aggregateJsonList, selectJsonObject, type JsonFields } from '../../database/jsonRows.js';
import { defineQueryByKeys } from '../../database/preparedQuery.js';
import type { UserContext } from '../auth/sessionUser.js';
import { selectRecordVersion, type TableRecordType } from './recordType.js';

interface RecordSource<Fields> {
  table: PgTable & Record<'id' | 'siteId' | 'recordVersion', PgColumn>;
  fields: Fields;
  /** Narrows the rows of the user's site. */
  buildCondition?: (user: { username: SQL }) => SQL | undefined;
}

type LoadedRecord<Fields> = SelectResultFields<Fields> & { recordVersion: string };

interface RecordLoader<Fields> extends Pick<TableRecordType, 'loadSyncRecordList'> {
  loadRecords: (context: UserContext, ids: string[]) => Promise<LoadedRecord<Fields>[]>;
}

/** The values of the requesting user that a record's `fields` can refer to. */
export const USER_PARAMETERS = {
  grants: sql`${sql.placeholder('grants')}`,
  siteId: sql`${sql.placeholder('siteId')}`,
  username: sql`${sql.placeholder('username')}`,
  versionSalt: sql`${sql.placeholder('versionSalt')}`,
};

const UNNAMED_STATEMENT = '';

/** Defines the loaders of records that consist of `fields` and the `recordVersion`. */
export function defineRecordLoader<Fields extends JsonFields & { id: PgColumn }>({
  table,
  fields,
  buildCondition,
}: RecordSource<Fields>): RecordLoader<Fields> {
  const recordVersion = selectRecordVersion(table, USER_PARAMETERS);
  const record = selectJsonObject({ recordVersion, ...fields });
  const isVisible = and(
    eq(table.siteId, USER_PARAMETERS.siteId),
    buildCondition?.(USER_PARAMETERS),
  );
  const selectRecords = defineQueryByKeys(fields.id, [], (database, hasKey) =>
    database.select({ record }).from(table).where(and(isVisible, hasKey)),
  );

  return {
    async loadRecords(context, ids) {
      const rows = await selectRecords(context.database, ids, { ...context.user });
      return rows.map((row) => row.record as LoadedRecord<Fields>);
    },
    async loadSyncRecordList(context, type, condition) {
      const syncRecord = selectJsonObject({ type: sql`${type}::text`, data: record });
      const [row] = await context.database
        .select({ list: aggregateJsonList(syncRecord) })
        .from(table)
        .where(and(isVisible, condition))
        .prepare(UNNAMED_STATEMENT)
        .execute({ ...context.user });
      return row?.list ?? '';
    },
  };
}
