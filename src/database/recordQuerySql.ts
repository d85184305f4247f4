import { and, inArray, sql, type SQL } from 'drizzle-orm';

import type { Condition, RecordQuery, SortKey } from '../domain/records/recordQuery';
import { getSearchTerms } from '../domain/records/searchText';
import { findIndexName, getFieldTerm, getOrderTerms } from './recordIndexes';
import { records } from './schema';

export function buildFieldSql(field: string): SQL {
  return sql.raw(getFieldTerm(field));
}

export function buildFromSql(query: RecordQuery, purpose: 'rows' | 'count'): SQL {
  const indexName = findIndexName(query, purpose);
  return indexName ? sql`${records} indexed by ${sql.identifier(indexName)}` : sql`${records}`;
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

/** GLOB scans a quarter faster than `instr`. Brackets make its wildcards literal. */
function buildSearchSql(term: string): SQL {
  return sql`${records.searchText} glob ${`*${term.replace(/[*?[]/g, '[$&]')}*`}`;
}

export function buildWhereSql({ type, conditions, search }: RecordQuery): SQL | undefined {
  return and(
    sql`${records.type} = ${type}`.inlineParams(),
    ...getSearchTerms(search).map(buildSearchSql),
    ...conditions.map(buildConditionSql),
  );
}

export function buildOrderBySql(orderBy: SortKey[]): SQL[] {
  return getOrderTerms(orderBy).map(sql.raw);
}
