import { z } from '@hono/zod-openapi';
import { and, asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { prerenderSql, type Database } from '../database/client.js';
import { selectJsonObject, type JsonFields } from '../database/jsonRows.js';
import { isDataException } from '../database/queries.js';
import { createCursorError, decodeCursor, encodeCursor, START_CURSOR } from './pageCursor.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
  offset: z.coerce.number().int().min(0).optional().openapi({ type: 'integer', minimum: 0 }),
  cursor: z.string().max(2000).optional().describe('The nextCursor or previousCursor of a page'),
});

export interface Page<Item> {
  items: Item[];
  /** Exact or `null`. Set on the first page only. */
  totalCount: number | null;
  nextCursor: string | null;
  previousCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    totalCount: z.int().nullable().describe('Set on the first page only'),
    nextCursor: z.string().nullable(),
    previousCursor: z.string().nullable(),
  });
}

/** `keys` are never null, are unique together, and should match an index. */
export interface SortOrder {
  keys: SQLWrapper[];
  direction: 'asc' | 'desc';
}

interface PageSource<Fields> {
  table: PgTable;
  /** Read other tables through scalar subqueries, which run only for the returned rows. */
  fields: Fields;
  where: SQL | undefined;
  sortOrder: SortOrder;
  /** Matches the same rows as `where`, and is faster to count. Default: `where`. */
  countWhere?: SQL;
  /** `false` leaves `totalCount` null for a list of more than one page. Default: `true`. */
  isCounted?: boolean;
}

type PageResult<Item> = { rows: [item: Item, sortKey: string[]][]; count: number | null };

const itemSqlByFields = new WeakMap<JsonFields, SQL>();

/** The select list is most of a page's SQL, and most lists have a constant one. */
function getItemSql(fields: JsonFields): SQL {
  const itemSql = itemSqlByFields.get(fields) ?? prerenderSql(selectJsonObject(fields));
  itemSqlByFields.set(fields, itemSql);
  return itemSql;
}

function buildOrderBy(keys: SQLWrapper[], isAscending: boolean): SQL {
  return sql.join(keys.map(isAscending ? asc : desc), sql`, `);
}

/** Skips `offset` rows by reading only their sort keys, which an index holds. */
function buildOffsetCondition(
  { table, where, sortOrder: { keys, direction } }: PageSource<unknown>,
  offset: number,
): SQL | undefined {
  if (offset === 0) return undefined;
  const isAscending = direction === 'asc';
  return sql`${keys} ${isAscending ? sql`>=` : sql`<=`} (
    select ${sql.join(keys, sql`, `)} from ${table} where ${where ?? sql`true`}
    order by ${buildOrderBy(keys, isAscending)} offset ${offset} limit 1)`;
}

/** Reads one page by keyset, in either direction, so its cost does not grow with its depth. */
export async function fetchPage<Fields extends JsonFields>(
  database: Database,
  source: PageSource<Fields>,
  { limit = DEFAULT_PAGE_SIZE, offset = 0, cursor }: z.infer<typeof pageQuerySchema>,
): Promise<Page<SelectResultFields<Fields>>> {
  const { table, fields, where, countWhere = where, isCounted = true } = source;
  const { keys, direction } = source.sortOrder;
  const { isBackward, boundary } = cursor ? decodeCursor(cursor, keys.length) : START_CURSOR;
  const isFirstPage = !cursor && offset === 0;
  const isAscending = (direction === 'asc') !== isBackward;
  const comparison = isAscending ? sql`>` : sql`<`;
  const boundaryCondition = boundary ? sql`${keys} ${comparison} ${boundary}` : undefined;
  const condition = and(where, cursor ? boundaryCondition : buildOffsetCondition(source, offset));
  const rowCountQuery = sql`(select count(*) from ${table} where ${countWhere ?? sql`true`})`;

  // One statement with one row costs Node the least. PostgreSQL counts only if the `case` needs it.
  const { rows: results } = await database
    .execute<PageResult<SelectResultFields<Fields>>>(
      sql`
        select coalesce(json_agg(json_build_array(item, sort_key)), '[]') as rows,
          (case when count(*) <= ${limit} then count(*)
            else ${isFirstPage && isCounted ? rowCountQuery : sql`null`} end)::integer as count
        from (
          select ${getItemSql(fields)} as item,
            json_build_array${keys.map((key) => sql`(${key})::text`)} as sort_key
          from ${table} where ${condition ?? sql`true`}
          order by ${buildOrderBy(keys, isAscending)} limit ${limit + 1}) page`,
    )
    .catch((error: unknown) => {
      throw boundary && isDataException(error) ? createCursorError() : error;
    });

  const { rows: selectedRows = [], count = null } = results[0] ?? {};
  const hasMoreRows = selectedRows.length > limit;
  const rows = selectedRows.slice(0, limit).map(([item, sortKey]) => ({ item, sortKey }));
  if (isBackward) rows.reverse();
  const hasNextPage = isBackward || hasMoreRows;
  const hasPreviousPage = isBackward ? hasMoreRows : boundary !== null || offset > 0;

  return {
    items: rows.map(({ item }) => item),
    totalCount: isFirstPage ? count : null,
    nextCursor: hasNextPage
      ? encodeCursor({ isBackward: false, boundary: rows.at(-1)?.sortKey ?? null })
      : null,
    previousCursor: hasPreviousPage
      ? encodeCursor({ isBackward: true, boundary: rows[0]?.sortKey ?? null })
      : null,
  };
}
