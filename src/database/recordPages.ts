import { and, sql, type SQL } from 'drizzle-orm';

import type { Page } from '../api/types';
import { getFieldValue, type RecordQuery } from '../domain/records/recordQuery';
import type { QueryRunner } from './Database';
import { getOrderTerms, type OrderTerm } from './recordIndexes';
import { encodeValue } from './recordQuerySql';
import { selectRecordsByQuery } from './recordTable';

type TermValue = string | number | null;

/** A `null` boundary is the start of the list, or its end when `isBackward`. */
interface Cursor {
  isBackward: boolean;
  /** The value of each order term in the row that the page follows or precedes. */
  boundary: TermValue[] | null;
}

const START_CURSOR: Cursor = { isBackward: false, boundary: null };

function getTermValue(row: object, { field, isNullTest }: OrderTerm): TermValue {
  const value = getFieldValue(row, field);
  if (isNullTest) return Number(value === null);
  return value === null ? null : encodeValue(value);
}

/**
 * Divides the rows after `boundary` into ranges that an index can seek, in their order. SQLite's row
 * value comparison would handle neither nulls nor mixed directions.
 */
function listRanges(
  terms: OrderTerm[],
  boundary: TermValue[] | null,
): { condition?: SQL; orderTerms: OrderTerm[] }[] {
  if (!boundary) return [{ orderTerms: terms }];
  const equalities = terms.map((term, index) => sql`(${sql.raw(term.sql)}) is ${boundary[index]}`);
  const ranges = terms.map((term, index) => {
    const comparison = sql.raw(`(${term.sql}) ${term.isDescending ? '<' : '>'}`);
    return {
      condition: and(...equalities.slice(0, index), sql`${comparison} ${boundary[index]}`),
      orderTerms: terms.slice(index),
    };
  });
  return ranges.filter((_range, index) => boundary[index] !== null).reverse();
}

/** Reads one page by keyset, in either direction, so its cost does not grow with its depth. */
export async function selectRecordPage(
  runner: QueryRunner,
  query: RecordQuery,
  pageSize: number,
  cursor?: string,
): Promise<Page<object>> {
  const { isBackward, boundary } = cursor ? (JSON.parse(cursor) as Cursor) : START_CURSOR;
  const terms = getOrderTerms(query.orderBy).map((term) => ({
    ...term,
    isDescending: term.isDescending !== isBackward,
  }));

  const rows: object[] = [];
  for (const range of listRanges(terms, boundary)) {
    const limit = pageSize + 1 - rows.length;
    if (limit === 0) break;
    const records = await selectRecordsByQuery(runner, query, { ...range, limit });
    rows.push(...records.map((record) => record.data));
  }

  const hasMoreRows = rows.length > pageSize;
  const items = rows.slice(0, pageSize);
  if (isBackward) items.reverse();
  const encodeCursor = (isBackward: boolean, row?: object): string =>
    JSON.stringify({
      isBackward,
      boundary: row ? terms.map((term) => getTermValue(row, term)) : null,
    } satisfies Cursor);
  return {
    items,
    nextCursor: isBackward || hasMoreRows ? encodeCursor(false, items.at(-1)) : null,
    previousCursor: (isBackward ? hasMoreRows : boundary) ? encodeCursor(true, items[0]) : null,
  };
}
