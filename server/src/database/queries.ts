import {
  and,
  DrizzleQueryError,
  getTableColumns,
  like,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { memoize, pick } from 'es-toolkit';
import pg from 'pg';

import type { Database } from './client.js';
import { definePreparedQuery, type PreparedQuery } from './preparedQuery.js';

/** Like `inArray`, but with one parameter however many `values` there are. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[] | SQL): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Matches when every whitespace-separated term of `search` is a substring of `lowercaseText`. */
export function buildSearchCondition(lowercaseText: SQLWrapper, search = ''): SQL | undefined {
  const terms = search.toLowerCase().match(/\S+/g) ?? [];
  return and(
    ...terms.map((term) => like(sql`${lowercaseText}`, `%${term.replace(/[\\%_]/g, '\\$&')}%`)),
  );
}

function collectDefinedKeys(rows: Record<string, unknown>[]): Set<string> {
  const keys = new Set<string>();
  for (const row of rows) {
    for (const key in row) if (row[key] !== undefined) keys.add(key);
  }
  return keys;
}

function defineBulkInsert(table: PgTable, keys: string[]): PreparedQuery<'json', unknown> {
  const columns = Object.entries(pick(getTableColumns(table), keys));
  const names = columns.map(([, column]) => sql.identifier(toSnakeCase(column.name)));
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return definePreparedQuery(['json'], (database, { json }) => {
    const insertion = database.$with('insertion', {}).as(sql`
      insert into ${table} ${names}
      select * from json_to_recordset(${json}) as input ${definitions}`);
    // Drizzle prepares only what it builds, and its own `insert` names every column.
    return database
      .with(insertion)
      .select({})
      .from(sql`(select) empty`);
  });
}

const getBulkInsert = memoize((table: PgTable) =>
  memoize((keys: string[]) => defineBulkInsert(table, keys), { getCacheKey: String }),
);

/**
 * Inserts `rows` in order, with one statement and one parameter. A column that no row sets takes
 * its default; a column that only some rows set is `null` in the others.
 */
export async function insertRows<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  await getBulkInsert(table)([...collectDefinedKeys(rows)])(database, {
    json: JSON.stringify(rows),
  });
}

/** Returns the driver's error. Drizzle's wrapper holds the SQL and its parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the SQLSTATE of an error that PostgreSQL raised. */
export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** Whether PostgreSQL refused a value, such as a malformed date or a number out of range. */
export function isDataException(error: unknown): boolean {
  return getSqlState(error)?.startsWith('22') ?? false;
}
