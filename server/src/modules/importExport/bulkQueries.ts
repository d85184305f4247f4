import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { groupBy, mapValues, omit, pick } from 'es-toolkit';

import type { Database } from '../../database/client.js';
import type { SiteContext } from './context.js';
import type { Row } from './importType.js';

function selectInput(key: string): SQL {
  return sql`input.${sql.identifier(key)}`;
}

/** Returns `rows`, which all have the same keys, as the relation `input`, and its join to `table`. */
function buildInput(table: PgTable, keyNames: string[], rows: Row[]): { input: SQL; join?: SQL } {
  const columns = getTableColumns(table);
  const definitions = Object.entries(pick(columns, Object.keys(rows[0] ?? {}))).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return {
    input: sql`json_to_recordset(${JSON.stringify(rows)}) as input ${definitions}`,
    join: and(
      ...Object.entries(pick(columns, keyNames)).map(([key, column]) =>
        eq(column, selectInput(key)),
      ),
    ),
  };
}

/** Sets only the columns that each row has. Returns the number of rows that matched a key. */
export async function updateRows(
  database: Database,
  table: PgTable,
  keyNames: string[],
  rows: Row[],
): Promise<number> {
  let matchedCount = 0;
  for (const group of Object.values(groupBy(rows, (row) => Object.keys(row).join()))) {
    const { input, join } = buildInput(table, keyNames, group);
    const values = mapValues(omit(group[0] ?? {}, keyNames), (_value, key) => selectInput(key));
    const { rowCount } = await database.update(table).set(values).from(input).where(join);
    matchedCount += rowCount ?? 0;
  }
  return matchedCount;
}

export async function deleteRowsByKey(
  database: Database,
  table: PgTable,
  keyNames: string[],
  rows: Row[],
): Promise<void> {
  const keys = rows.map((row) => pick(row, keyNames));
  const { input, join } = buildInput(table, keyNames, keys);
  await database.execute(sql`delete from ${table} using ${input} where ${join}`);
}

export function loadSiteRows<Table extends PgTable & { siteId: PgColumn }>(
  { database, getSite }: SiteContext,
  table: Table,
): Promise<Table['$inferSelect'][]> {
  return database.select().from<PgTable>(table).where(eq(table.siteId, getSite().siteId));
}
