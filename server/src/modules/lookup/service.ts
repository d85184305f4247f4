import { and, eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { definePreparedQuery, type PreparedQuery } from '../../database/preparedQuery.js';
import { assets, locations } from '../../database/schema/assets.js';
import { inventoryBalances, items, storerooms } from '../../database/schema/inventory.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { hasGrant, type GrantRequirement } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import { buildCodeCondition } from './buildCodeCondition.js';
import { MATCH_TYPES, type CodeMatch, type LookupQuery } from './schemas.js';

const MAX_MATCH_COUNT_PER_TYPE = 50;

interface Matcher {
  type: CodeMatch['type'];
  grant: GrantRequirement;
  findMatches: PreparedQuery<'siteId' | 'code', CodeMatch[]>;
}

interface RecordTarget {
  type: Exclude<CodeMatch['type'], 'bin'>;
  grant: GrantRequirement;
  table: PgTable & { siteId: PgColumn; description: PgColumn; barcode?: PgColumn };
  codeColumn: PgColumn;
  /** Defaults to `codeColumn`. */
  idColumn?: PgColumn;
}

function defineRecordMatcher(target: RecordTarget): Matcher {
  const { type, grant, table, codeColumn, idColumn = codeColumn } = target;
  const columns = table.barcode ? [codeColumn, table.barcode] : [codeColumn];
  const findMatches = definePreparedQuery(['siteId', 'code'], (database, { siteId, code }) =>
    database
      .select({
        type: sql<typeof type>`${type}::text`,
        id: sql<string>`${idColumn}`,
        code: sql<string>`${codeColumn}`,
        description: sql<string>`${table.description}`,
      })
      .from(table)
      .where(and(eq(table.siteId, siteId), buildCodeCondition(columns, code)))
      .orderBy(codeColumn)
      .limit(MAX_MATCH_COUNT_PER_TYPE),
  );
  return { type, grant, findMatches };
}

const findBins = definePreparedQuery(['siteId', 'code'], (database, parameters) => {
  const { siteId, storeroom, bin } = inventoryBalances;
  const { description } = storerooms;
  return database
    .selectDistinct({ type: sql<'bin'>`'bin'`, storeroom, code: bin, description })
    .from(inventoryBalances)
    .innerJoin(storerooms, and(eq(storerooms.siteId, siteId), eq(storerooms.storeroom, storeroom)))
    .where(and(eq(siteId, parameters.siteId), buildCodeCondition([bin], parameters.code)))
    .orderBy(storeroom, bin)
    .limit(MAX_MATCH_COUNT_PER_TYPE);
});

const MATCHERS: Matcher[] = [
  defineRecordMatcher({
    type: 'workOrder',
    grant: ['workorders.read', 'inventory.findWorkOrder'],
    table: workOrders,
    codeColumn: workOrders.wonum,
    idColumn: workOrders.id,
  }),
  defineRecordMatcher({
    type: 'asset',
    grant: 'assets.read',
    table: assets,
    codeColumn: assets.assetnum,
  }),
  defineRecordMatcher({
    type: 'location',
    grant: 'assets.read',
    table: locations,
    codeColumn: locations.location,
  }),
  defineRecordMatcher({
    type: 'item',
    grant: 'inventory.read',
    table: items,
    codeColumn: items.itemnum,
  }),
  { type: 'bin', grant: 'inventory.read', findMatches: findBins },
];

/** Returns what has `code` at the user's site, among the `types` that the user may see. */
export async function lookupCode(
  { database, user }: UserContext,
  { code, types = [...MATCH_TYPES] }: LookupQuery,
): Promise<CodeMatch[]> {
  const matches: CodeMatch[] = [];
  for (const { type, grant, findMatches } of MATCHERS) {
    if (types.includes(type) && hasGrant(user, grant)) {
      matches.push(...(await findMatches(database, { siteId: user.siteId, code })));
    }
  }
  return matches;
}
