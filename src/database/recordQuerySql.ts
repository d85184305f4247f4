import { and, inArray, or, sql, type SQL } from 'drizzle-orm';

import type { RecordReference } from '../domain/records/recordKeys';
import type { Condition, RecordQuery } from '../domain/records/recordQuery';
import { splitSearchTerms } from '../domain/records/searchText';
import { buildCaselessPatterns } from './globPatterns';
import { findIndexName, formatOrderTerm, getFieldTerm, type OrderTerm } from './recordIndexes';
import { records } from './schema';

export function buildFieldSql(field: string): SQL {
  return sql.raw(getFieldTerm(field));
}

export function buildFromSql(query: RecordQuery, purpose: 'rows' | 'count'): SQL {
  const indexName = findIndexName(query, purpose);
  return indexName ? sql`${records} indexed by ${sql.identifier(indexName)}` : sql`${records}`;
}

/** Returns a query for the type and ID of each of `references`. */
export function buildReferencesSql(references: RecordReference[]): SQL {
  const pairs = JSON.stringify(references.map(({ type, id }) => [type, id]));
  return sql`select value ->> 0, value ->> 1 from json_each(${pairs})`;
}

/** SQLite reads a JSON boolean as 0 or 1. */
export function encodeValue(value: string | number | boolean): string | number {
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
      // The first term lets SQLite seek in a sort index, where `is null` precedes a nullable field.
      return sql`(${field} is null) = 0 and ${field} >= ${encodeValue(condition.value)}`;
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

/** GLOB scans a quarter faster than `instr`. */
function buildSearchSql(term: string): SQL | undefined {
  return or(
    ...buildCaselessPatterns(term, 'lower').map(
      (pattern) => sql`${records.searchText} glob ${`*${pattern}*`}`,
    ),
  );
}

export function buildWhereSql({ type, conditions, search }: RecordQuery): SQL | undefined {
  return and(
    sql`${records.type} = ${type}`.inlineParams(),
    ...splitSearchTerms(search).map(buildSearchSql),
    ...conditions.map(buildConditionSql),
  );
}

/** Returns the order term that is equal in all the rows that match `condition`. */
function findConstantTerm(condition: Condition): string | undefined {
  const term = getFieldTerm(condition.field);
  if (condition.operator === 'atLeast') return `${term} is null`;
  return condition.operator === 'in' && condition.values.length === 1 ? term : undefined;
}

/** Omits the constant terms, because SQLite would sort every match by such an expression. */
export function buildOrderBySql(terms: OrderTerm[], conditions: Condition[]): SQL[] {
  const constantTerms = conditions.map(findConstantTerm);
  return terms
    .filter((term) => !constantTerms.includes(term.sql))
    .map((term) => sql.raw(formatOrderTerm(term)));
}
