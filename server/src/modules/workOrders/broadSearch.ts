import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { buildSearchCondition } from '../../database/queries.js';
import { workOrders } from '../../database/schema/workOrders.js';

const DEFAULT_THRESHOLDS = { scopeRowCount: 100_000, sampleRowCount: 10_000, matchCount: 100 };

/**
 * Whether `search` matches much of a large `scope`. No index narrows such a search, so counting its
 * matches would read the whole scope. It tests a sample, because a count with a `limit` makes
 * PostgreSQL scan the table for some rare terms too.
 */
export async function isBroadSearch(
  database: Database,
  scope: SQL | undefined,
  search: string,
  thresholds = DEFAULT_THRESHOLDS,
): Promise<boolean> {
  const selectScope = (rowCount: number): SQL =>
    sql`(select ${workOrders.searchText} from ${workOrders} where ${scope} limit ${rowCount}) ${workOrders}`;

  const scopeRowCount = await database.$count(selectScope(thresholds.scopeRowCount + 1));
  if (scopeRowCount <= thresholds.scopeRowCount) return false;
  const matchCount = await database.$count(
    selectScope(thresholds.sampleRowCount),
    buildSearchCondition(workOrders.searchText, search),
  );
  return matchCount > thresholds.matchCount;
}
