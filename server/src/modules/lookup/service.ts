import { and, eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { assets, locations } from '../../database/schema/assets.js';
import { inventoryBalances, items, storerooms } from '../../database/schema/inventory.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { hasGrant, type GrantRequirement } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import { buildCodeCondition } from './buildCodeCondition.js';
import { MATCH_TYPES, type CodeMatch, type LookupQuery } from './schemas.js';

const MAX_MATCH_COUNT_PER_TYPE = 50;

interface RecordTarget {
  type: Exclude<CodeMatch['type'], 'bin'>;
  grant: GrantRequirement;
  table: PgTable & { siteId: PgColumn; description: PgColumn; barcode?: PgColumn };
  codeColumn: PgColumn;
  /** Defaults to `codeColumn`. */
  idColumn?: PgColumn;
}

const RECORD_TARGETS: RecordTarget[] = [
  {
    type: 'workOrder',
    grant: ['workorders.read', 'inventory.findWorkOrder'],
    table: workOrders,
    codeColumn: workOrders.wonum,
    idColumn: workOrders.id,
  },
  { type: 'asset', grant: 'assets.read', table: assets, codeColumn: assets.assetnum },
  { type: 'location', grant: 'assets.read', table: locations, codeColumn: locations.location },
  { type: 'item', grant: 'inventory.read', table: items, codeColumn: items.itemnum },
];

async function findRecords(
  { database, user }: UserContext,
  { type, table, codeColumn, idColumn = codeColumn }: RecordTarget,
  code: string,
): Promise<CodeMatch[]> {
  const columns = table.barcode ? [codeColumn, table.barcode] : [codeColumn];
  const rows = await database
    .select({
      id: sql<string>`${idColumn}`,
      code: sql<string>`${codeColumn}`,
      description: sql<string>`${table.description}`,
    })
    .from(table)
    .where(and(eq(table.siteId, user.siteId), buildCodeCondition(columns, code)))
    .orderBy(codeColumn)
    .limit(MAX_MATCH_COUNT_PER_TYPE);
  return rows.map((row) => ({ type, ...row }));
}

async function findBins({ database, user }: UserContext, code: string): Promise<CodeMatch[]> {
  const { siteId, storeroom, bin } = inventoryBalances;
  const rows = await database
    .selectDistinct({ storeroom, code: bin, description: storerooms.description })
    .from(inventoryBalances)
    .innerJoin(storerooms, and(eq(storerooms.siteId, siteId), eq(storerooms.storeroom, storeroom)))
    .where(and(eq(siteId, user.siteId), buildCodeCondition([bin], code)))
    .orderBy(storeroom, bin)
    .limit(MAX_MATCH_COUNT_PER_TYPE);
  return rows.map((row) => ({ type: 'bin', ...row }));
}

/** Returns what has `code` at the user's site, among the `types` that the user may see. */
export async function lookupCode(
  context: UserContext,
  { code, types = [...MATCH_TYPES] }: LookupQuery,
): Promise<CodeMatch[]> {
  const matches: CodeMatch[] = [];
  for (const target of RECORD_TARGETS) {
    if (types.includes(target.type) && hasGrant(context.user, target.grant)) {
      matches.push(...(await findRecords(context, target, code)));
    }
  }
  if (types.includes('bin') && hasGrant(context.user, 'inventory.read')) {
    matches.push(...(await findBins(context, code)));
  }
  return matches;
}
