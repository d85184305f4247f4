import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isUndefined, mapValues, memoize, omitBy } from 'es-toolkit';

import type { Database } from './client.js';
import { definePreparedQuery, type PreparableQuery } from './preparedQuery.js';

type Row = Record<string, unknown>;
type UpdatableTable = PgTable & { id: PgColumn; rowstamp?: PgColumn };

/** Defines a write of one row of `table`, with a prepared query for each set of defined columns. */
export function defineRowWrite<Result>(
  table: PgTable,
  buildQuery: (database: Database, parameters: Record<string, SQL>) => PreparableQuery<Result>,
): (database: Database, row: Row) => Promise<Result> {
  const columns = getTableColumns(table);
  const getQuery = memoize((keys: string[]) => definePreparedQuery(keys, buildQuery), {
    getCacheKey: (keys) => keys.join(),
  });
  return (database, row) => {
    const values: Row = mapValues(omitBy(row, isUndefined), (value, key) =>
      value === null ? null : columns[key]?.mapToDriverValue(value),
    );
    return getQuery(Object.keys(values))(database, values);
  };
}

const getInsert = memoize((table: PgTable) =>
  defineRowWrite(table, (database, parameters) => database.insert(table).values(parameters)),
);

const getUpdate = memoize((table: UpdatableTable) =>
  defineRowWrite(table, (database, { id, ...parameters }) =>
    database
      .update(table)
      .set(parameters)
      .where(eq(table.id, id))
      .returning({ rowstamp: sql<number | null>`${table.rowstamp ?? sql`null`}` }),
  ),
);

/** Like `database.insert`, through a prepared query. */
export async function insertRow<Table extends PgTable>(
  database: Database,
  table: Table,
  values: Table['$inferInsert'],
): Promise<void> {
  await getInsert(table)(database, values);
}

/** Updates the row with `values.id`, and returns its `rowstamp` if the table has that column. */
export async function updateRow(
  database: Database,
  table: UpdatableTable,
  values: Row & { id: unknown },
): Promise<number | null> {
  const [updated] = await getUpdate(table)(database, values);
  return updated?.rowstamp ?? null;
}
