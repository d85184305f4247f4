import { and, inArray, sql, type SQL } from 'drizzle-orm';

import type { Condition, RecordQuery, SortKey } from '../domain/records/recordQuery';
import { getSearchTerms } from '../domain/records/searchText';
import { records } from './schema';

/** Inlines `field`, because an expression with a bound parameter does not match an index. */
export function buildFieldSql(field: string): SQL {
  return sql`${records.data} ->> ${field}`.inlineParams();
}

/** SQLite reads a JSON boolean as 0 or 1. */
function encodeValue(value: string | number | boolean): string | number {
  return typeof value === 'boolean' ? Number(value) : value;
}

function buildConditionSql(condition: Condition): SQL {
  const field = buildFieldSql(condition.field);
  switch (condition.operator) {
    case 'in':
      return inArray(field, condition.values.map(encodeValue));
    case 'equals':
      return sql`${field} = ${encodeValue(condition.value)}`;
    case 'atLeast':
      return sql`${field} >= ${encodeValue(condition.value)}`;
    case 'atMost':
      return sql`${field} <= ${encodeValue(condition.value)}`;
    case 'nullOrBelow':
      return sql`(${field} is null or ${field} < ${encodeValue(condition.value)})`;
    case 'isNull':
      return sql`${field} is null`;
    case 'isNotNull':
      return sql`${field} is not null`;
  }
}

export function buildWhereSql({ type, conditions, search }: RecordQuery): SQL | undefined {
  return and(
    sql`${records.type} = ${type}`.inlineParams(),
    ...conditions.map(buildConditionSql),
    ...getSearchTerms(search).map((term) => sql`instr(${records.searchText}, ${term}) > 0`),
  );
}

export function buildOrderBySql(orderBy: SortKey[]): SQL[] {
  const terms = orderBy.flatMap(({ field, isDescending, isNullable }) => {
    const value = buildFieldSql(field);
    const term = isDescending ? sql`${value} desc` : value;
    return isNullable ? [sql`${value} is null`, term] : [term];
  });
  return [...terms, sql`${records.id}`];
}
