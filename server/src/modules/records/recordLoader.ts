import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { selectJsonObject, type JsonFields } from '../../database/jsonRows.js';
import { defineQueryByKeys } from '../../database/preparedQuery.js';
import type { UserContext } from '../auth/sessionUser.js';
import { selectRecordVersion } from './recordType.js';

interface RecordSource<Fields> {
  table: PgTable & Record<'id' | 'siteId' | 'recordVersion', PgColumn>;
  fields: Fields;
  /** Narrows the rows of the user's site. */
  buildCondition?: (user: { username: SQL }) => SQL | undefined;
}

type LoadedRecord<Fields> = SelectResultFields<Fields> & { recordVersion: string };

/** Defines a `loadRecords` that selects `fields` and the `recordVersion` by `fields.id`. */
export function defineRecordLoader<Fields extends JsonFields & { id: PgColumn }>({
  table,
  fields,
  buildCondition,
}: RecordSource<Fields>): (context: UserContext, ids: string[]) => Promise<LoadedRecord<Fields>[]> {
  const selectRecords = defineQueryByKeys(
    fields.id,
    ['siteId', 'username', 'versionSalt'],
    (database, hasKey, user) => {
      const record = selectJsonObject({
        ...fields,
        recordVersion: selectRecordVersion(table, user),
      });
      return database
        .select({ record })
        .from(table)
        .where(and(eq(table.siteId, user.siteId), hasKey, buildCondition?.(user)));
    },
  );
  return async ({ database, user }, ids) =>
    (await selectRecords(database, ids, user)).map(({ record }) => record as LoadedRecord<Fields>);
}
