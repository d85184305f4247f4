import { is, sql, type SQL } from 'drizzle-orm';
import { PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { INSTANT_SQL_TYPE } from './columns.js';

type Field = PgColumn | SQL;

interface ChildQuery<Fields> {
  /** An expression arrives as its JSON value, without its `mapWith` conversion. */
  fields: Fields;
  from: PgTable | SQL;
  /** Relates the rows to the enclosing query's row. */
  where: SQL | undefined;
  orderBy: Field[];
  limit?: number;
}

function buildJsonValue(field: Field): Field {
  if (!is(field, PgColumn) || field.getSQLType() !== INSTANT_SQL_TYPE) return field;
  return sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Returns a scalar subquery whose value is an array with an object for each row. */
export function selectChildRows<Fields extends Record<string, Field>>({
  fields,
  from,
  where,
  orderBy,
  limit,
}: ChildQuery<Fields>): SQL<SelectResultFields<Fields>[]> {
  const columns = Object.entries(fields).map(
    ([name, field]) => sql`${buildJsonValue(field)} as ${sql.identifier(name)}`,
  );
  const rows = sql`
    select ${sql.join(columns, sql`, `)} from ${from} where ${where}
    order by ${sql.join(orderBy, sql`, `)} limit ${sql.raw(String(limit ?? 'all'))}`;
  return sql`to_json(array(select child_row from (${rows}) child_row))`;
}
