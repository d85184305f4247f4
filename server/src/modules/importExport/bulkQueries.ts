import { and, eq, getTableColumns, is, sql, type SQL } from 'drizzle-orm';
import { PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { difference, mapValues, pick, uniq } from 'es-toolkit';

import type { Database } from '../../database/client.js';
import type { SiteScope } from './context.js';
import type { Row } from './importType.js';

function selectInput(key: string): SQL {
  return sql`input.${sql.identifier(key)}`;
}

/** Returns `rows` as the relation `input`, with the columns `names` of `table` and `absentNames`. */
function buildInput(table: PgTable, names: string[], rows: Row[]): SQL {
  const definitions = Object.entries(pick(getTableColumns(table), names)).map(
    ([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  const allDefinitions = [...definitions, sql`"absentNames" text[]`];
  return sql`json_to_recordset(${JSON.stringify(rows)}) as input ${allDefinitions}`;
}

function buildInputJoin(table: PgTable, keyNames: string[]): SQL | undefined {
  const keyColumns = Object.entries(pick(getTableColumns(table), keyNames));
  return and(...keyColumns.map(([name, column]) => eq(column, selectInput(name))));
}

/** Sets the columns that each row has, with one statement. Returns the number of matched rows. */
export async function updateRows(
  database: Database,
  table: PgTable,
  keyNames: string[],
  rows: Row[],
): Promise<number> {
  const names = uniq(rows.flatMap(Object.keys));
  const inputRows = rows.map((row) => ({
    ...row,
    absentNames: names.filter((name) => !(name in row)),
  }));
  const values = mapValues(
    pick(getTableColumns(table), difference(names, keyNames)),
    (column, name) =>
      sql`case when ${name} = any(input."absentNames") then ${column} else ${selectInput(name)} end`,
  );
  const { rowCount } = await database
    .update(table)
    .set(values)
    .from(buildInput(table, names, inputRows))
    .where(buildInputJoin(table, keyNames));
  return rowCount ?? 0;
}

export async function deleteRowsByKey(
  database: Database,
  table: PgTable,
  keyNames: string[],
  rows: Row[],
): Promise<void> {
  const input = buildInput(table, keyNames, rows);
  await database.execute(
    sql`delete from ${table} using ${input} where ${buildInputJoin(table, keyNames)}`,
  );
}

/**
 * Returns `selection` for the site's rows of `table`, or for all rows of a table without a site. It
 * decodes column by column, because Drizzle's own decoding inspects the column again for each value.
 */
export async function selectRows<Result = Row>(
  { database, getSite }: SiteScope,
  table: PgTable,
  selection: Record<string, PgColumn | SQL>,
): Promise<Result[]> {
  const { siteId } = getTableColumns(table);
  const { rows } = await database.execute(
    database
      .select(mapValues(selection, (value, key) => sql`${value}`.as(key)))
      .from(table)
      .where(siteId && eq(siteId, getSite().siteId)),
  );
  for (const [key, column] of Object.entries(selection)) {
    if (!is(column, PgColumn)) continue;
    for (const row of rows) {
      if (row[key] !== null) row[key] = column.mapFromDriverValue(row[key]);
    }
  }
  return rows as Result[];
}

/** Returns the columns `columnNames`, or all columns, of the site's rows of `table`. */
export function loadSiteRows<
  Table extends PgTable & { siteId: PgColumn },
  Name extends keyof Table['$inferSelect'] & string = keyof Table['$inferSelect'] & string,
>(
  scope: SiteScope,
  table: Table,
  columnNames?: Name[],
): Promise<Pick<Table['$inferSelect'], Name>[]> {
  const columns = getTableColumns<PgTable>(table);
  return selectRows(scope, table, columnNames ? pick(columns, columnNames) : columns);
}
