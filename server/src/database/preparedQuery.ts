import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { hashText } from '../hash.js';
import type { Database } from './client.js';

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

export interface PreparableQuery<Result> {
  toSQL(): { sql: string };
  prepare(name: string): Statement<Result>;
}

/** `values` reach the driver as they are, without the conversion of a column's type. */
export type PreparedQuery<Name extends string, Result> = (
  database: Database,
  values: Record<Name, unknown>,
) => Promise<Result>;

/**
 * Defines a query that is built and parsed once per connection. For a query that reads or writes a
 * few rows by key, that costs more than running it.
 */
export function definePreparedQuery<Name extends string, Result>(
  parameterNames: Name[],
  buildQuery: (database: Database, parameters: Record<Name, SQL>) => PreparableQuery<Result>,
): PreparedQuery<Name, Result> {
  const parameters = Object.fromEntries(
    parameterNames.map((name) => [name, sql`${sql.placeholder(name)}`]),
  ) as Record<Name, SQL>;
  // A Drizzle session stands for the pool or for one connection, whose transactions share it.
  const statementsBySession = new WeakMap<object, Statement<Result>>();

  return (database, values) => {
    let statement = statementsBySession.get(database._.session);
    if (!statement) {
      const query = buildQuery(database, parameters);
      statement = query.prepare(hashText(query.toSQL().sql));
      statementsBySession.set(database._.session, statement);
    }
    return statement.execute(values);
  };
}

/**
 * Defines a prepared query for the rows whose `keyColumn` is among some keys. One key has its own
 * statement, because PostgreSQL reuses the plan of `= $1` but plans each `= any($1)` again.
 */
export function defineQueryByKeys<Name extends string, Result>(
  keyColumn: PgColumn,
  parameterNames: Name[],
  buildQuery: (
    database: Database,
    hasKey: SQL,
    parameters: Record<Name, SQL>,
  ) => PreparableQuery<Result>,
): (database: Database, keys: string[], values: Record<Name, unknown>) => Promise<Result> {
  const defineStatement = (hasKey: SQL): PreparedQuery<Name, Result> =>
    definePreparedQuery(parameterNames, (database, parameters) =>
      buildQuery(database, hasKey, parameters),
    );
  const selectByKey = defineStatement(eq(keyColumn, sql.placeholder('key')));
  const selectByKeys = defineStatement(eq(keyColumn, sql`any(${sql.placeholder('keys')})`));

  return (database, keys, values) =>
    keys.length === 1
      ? selectByKey(database, { ...values, key: keys[0] })
      : selectByKeys(database, { ...values, keys });
}
