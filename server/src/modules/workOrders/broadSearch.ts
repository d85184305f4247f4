import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { buildSearchCondition } from '../../database/queries.js';
import { workOrders } from '../../database/schema/workOrders.js';

const DEFAULT_THRESHOLDS = { scopeRowCount: 100_000, sampleRowCount: 10_000, matchCount: 100 };
const TRIGRAM_PATTERN = /\S{3}/;

/**
 * Whether counting the matches of `search` would read all of a large `scope`, because its terms are
 * too short or too common for the trigram index.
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
  if (!TRIGRAM_PATTERN.test(search)) return true;
  // A count with a `limit` would be simpler, but PostgreSQL then scans the table for some rare terms.
  const matchCount = await database.$count(
    selectScope(thresholds.sampleRowCount),
    buildSearchCondition(workOrders.searchText, search),
  );
  return matchCount > thresholds.matchCount;
}
