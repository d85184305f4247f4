import { z } from '@hono/zod-openapi';
import { and, asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import type { Database } from '../database/client.js';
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
  /** `false` leaves `totalCount` null for a list of more than one page. Default: `true`. */
  isCounted?: boolean;
}

/** Skips `offset` rows by reading only their sort keys, which an index holds. */
function buildOffsetCondition(
  { table, where, sortOrder: { keys, direction } }: PageSource<unknown>,
  offset: number,
): SQL | undefined {
  if (offset === 0) return undefined;
  const [comparison, applyDirection] = direction === 'asc' ? [sql`>=`, asc] : [sql`<=`, desc];
  return sql`${keys} ${comparison} (
    select ${sql.join(keys, sql`, `)} from ${table} where ${where ?? sql`true`}
    order by ${sql.join(keys.map(applyDirection), sql`, `)} offset ${offset} limit 1)`;
}

/** Reads one page by keyset, in either direction, so its cost does not grow with its depth. */
export async function fetchPage<Fields extends JsonFields>(
  database: Database,
  source: PageSource<Fields>,
  { limit = DEFAULT_PAGE_SIZE, offset = 0, cursor }: z.infer<typeof pageQuerySchema>,
): Promise<Page<SelectResultFields<Fields>>> {
  const { table, fields, where, isCounted = true } = source;
  const { keys, direction } = source.sortOrder;
  const { isBackward, boundary } = cursor ? decodeCursor(cursor, keys.length) : START_CURSOR;
  const isFirstPage = !cursor && offset === 0;
  const isAscending = (direction === 'asc') !== isBackward;
  const comparison = isAscending ? sql`>` : sql`<`;
  const boundaryCondition = boundary ? sql`${keys} ${comparison} ${boundary}` : undefined;
  const keyTexts = keys.map((key) => sql`(${key})::text`);
  const selection = {
    item: selectJsonObject(fields),
    sortKey: sql<string[]>`json_build_array${keyTexts}`,
  };

  const selectedRows = await database
    .select(selection)
    .from(table)
    .where(and(where, cursor ? boundaryCondition : buildOffsetCondition(source, offset)))
    .orderBy(...keys.map(isAscending ? asc : desc))
    .limit(limit + 1)
    .catch((error: unknown) => {
      throw boundary && isDataException(error) ? createCursorError() : error;
    });

  const hasMoreRows = selectedRows.length > limit;
  const getTotalCount = async (): Promise<number | null> => {
    if (!hasMoreRows) return selectedRows.length;
    return isCounted ? database.$count(table, where) : null;
  };
  const rows = selectedRows.slice(0, limit);
  if (isBackward) rows.reverse();
  const hasNextPage = isBackward || hasMoreRows;
  const hasPreviousPage = isBackward ? hasMoreRows : boundary !== null || offset > 0;

  return {
    items: rows.map(({ item }) => item),
    totalCount: isFirstPage ? await getTotalCount() : null,
    nextCursor: hasNextPage
      ? encodeCursor({ isBackward: false, boundary: rows.at(-1)?.sortKey ?? null })
      : null,
    previousCursor: hasPreviousPage
      ? encodeCursor({ isBackward: true, boundary: rows[0]?.sortKey ?? null })
      : null,
  };
}
