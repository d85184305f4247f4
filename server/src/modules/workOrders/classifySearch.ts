import { and, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { buildSearchCondition } from '../../database/queries.js';
import { workOrders } from '../../database/schema/workOrders.js';

const MAX_SMALL_SCOPE_ROW_COUNT = 100_000;
const SAMPLE_ROW_COUNT = 10_000;
const MIN_BROAD_FRACTION = 0.01;
const MAX_RARE_FRACTION = 0.002;
const TRIGRAM_PATTERN = /\S{3}/;

/** Pages from all over the table, because neighboring rows often describe the same work. */
const sampledWorkOrders = sql`${workOrders} tablesample system ((
  select least(100, 100.0 * ${SAMPLE_ROW_COUNT} / greatest(reltuples, 1))
  from pg_class where oid = 'work_orders'::regclass)) repeatable (0)`;

/**
 * Classifies `search` by a sample of `scope`. Its terms are `broad` if they are too short or too
 * common for the trigram index. Those of a `smallScope` are not sampled.
 */
export async function classifySearch(
  database: Database,
  scope: SQL | undefined,
  search: string,
  maxSmallScopeRowCount = MAX_SMALL_SCOPE_ROW_COUNT,
): Promise<'smallScope' | 'rare' | 'ordinary' | 'broad'> {
  if (!search.trim()) return 'ordinary';
  const scopeRowCount = await database.$count(
    sql`(select from ${workOrders} where ${scope} limit ${maxSmallScopeRowCount + 1}) scope`,
  );
  if (scopeRowCount <= maxSmallScopeRowCount) return 'smallScope';
  if (!TRIGRAM_PATTERN.test(search)) return 'broad';

  // A count with a `limit` would be simpler, but PostgreSQL then scans the table for some rare terms.
  const isMatch = buildSearchCondition(workOrders.searchText, search);
  const [sample] = await database
    .select({ matchFraction: sql`avg((${isMatch})::integer)`.mapWith(Number) })
    .from(sampledWorkOrders)
    .where(scope);
  const matchFraction = sample?.matchFraction ?? 0;
  if (matchFraction >= MIN_BROAD_FRACTION) return 'broad';
  return matchFraction <= MAX_RARE_FRACTION ? 'rare' : 'ordinary';
}

/**
 * Finds all matches of `condition` before they are sorted. PostgreSQL overestimates some rare terms,
 * and would then read much of a sort index to fill a page.
 */
export function buildRareSearchCondition(condition: SQL | undefined): SQL {
  return sql`${workOrders.id} = any(array(select id from ${workOrders} where ${condition}))`;
}

/**
 * Tests each row of `scope` for `search`. For a common term, PostgreSQL would read the entries of all
 * its matches in the trigram index, which `is true` rules out.
 */
export function buildUnindexedSearchCondition(
  scope: SQL | undefined,
  search: string,
): SQL | undefined {
  return and(scope, sql`(${buildSearchCondition(workOrders.searchText, search)}) is true`);
}
