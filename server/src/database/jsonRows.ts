import { sql, type SQL } from 'drizzle-orm';
import { PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { compact } from 'es-toolkit';

import { INSTANT_SQL_TYPE } from './columns.js';

type Field = PgColumn | SQL;

interface ChildQuery<Fields> {
  fields: Fields;
  from: PgTable | SQL;
  /** Relates the rows to the enclosing query's row. */
  where?: SQL;
  orderBy: Field[];
  limit?: number;
}

/** An expression arrives as its JSON value, without its `mapWith` conversion. */
export type JsonFields = Record<string, Field>;

/** JSON values separated by commas. Bulk responses pass it on, which spares Node parsing it. */
export type JsonList = string;

/** Aggregates the rows' `json` values. */
export function aggregateJsonList(json: SQL): SQL<JsonList> {
  return sql`coalesce(string_agg(${json}::text, ','), '')`;
}

export function createJsonList(values: object[]): JsonList {
  return values.map((value) => JSON.stringify(value)).join();
}

/** Returns the JSON array of the values in all `lists`. */
export function joinJsonLists(lists: JsonList[]): string {
  return `[${compact(lists).join()}]`;
}

/** Returns the text that an `instant` column is read as. */
export function formatInstant(instant: Field): SQL<string | null> {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function buildSelectList(fields: JsonFields): SQL {
  const columns = Object.entries(fields).map(([name, field]) => {
    const isInstant = field instanceof PgColumn && field.getSQLType() === INSTANT_SQL_TYPE;
    return sql`${isInstant ? formatInstant(field) : field} as ${sql.identifier(name)}`;
  });
  return sql.join(columns, sql`, `);
}

/** Returns `fields` as one JSON value, which Node parses faster than Drizzle maps the columns. */
export function selectJsonObject<Fields extends JsonFields>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  return sql`(select to_json(json_row) from (select ${buildSelectList(fields)}) json_row)`;
}

/** Returns a scalar subquery whose value is an array with an object for each row. */
export function selectChildRows<Fields extends JsonFields>({
  fields,
  from,
  where,
  orderBy,
  limit,
}: ChildQuery<Fields>): SQL<SelectResultFields<Fields>[]> {
  const rows = sql`
    select ${buildSelectList(fields)} from ${from} where ${where ?? sql`true`}
    order by ${sql.join(orderBy, sql`, `)} limit ${sql.raw(String(limit ?? 'all'))}`;
  return sql`to_json(array(select child_row from (${rows}) child_row))`;
}
