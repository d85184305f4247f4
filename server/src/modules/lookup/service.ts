import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { definePreparedQuery } from '../../database/preparedQuery.js';
import { assets, locations } from '../../database/schema/assets.js';
import { inventoryBalances as balances, items } from '../../database/schema/inventory.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { hasGrant, type GrantRequirement } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import { selectBinLabel } from '../inventory/labelFields.js';
import { buildCodeCondition } from './buildCodeCondition.js';
import { MATCH_TYPES, type CodeMatch, type LookupQuery } from './schemas.js';

const MAX_MATCH_COUNT_PER_TYPE = 50;

type MatchType = CodeMatch['type'];

interface MatchSource {
  grant: GrantRequirement;
  table: PgTable & { siteId: PgColumn; barcode?: PgColumn };
  id: PgColumn;
  code: PgColumn;
  description: PgColumn | SQL;
}

const MATCH_SOURCES: Record<MatchType, MatchSource> = {
  workOrder: {
    grant: ['workorders.read', 'inventory.findWorkOrder'],
    table: workOrders,
    id: workOrders.id,
    code: workOrders.wonum,
    description: workOrders.description,
  },
  asset: {
    grant: 'assets.read',
    table: assets,
    id: assets.assetnum,
    code: assets.assetnum,
    description: assets.description,
  },
  location: {
    grant: 'assets.read',
    table: locations,
    id: locations.location,
    code: locations.location,
    description: locations.description,
  },
  item: {
    grant: 'inventory.read',
    table: items,
    id: items.itemnum,
    code: items.itemnum,
    description: items.description,
  },
  bin: {
    grant: 'inventory.read',
    table: balances,
    id: balances.storeroom,
    code: balances.bin,
    description: selectBinLabel(balances).storeroomName,
  },
};

const selectMatches = definePreparedQuery(['siteId', 'code', 'types'], (database, parameters) => {
  const queries = MATCH_TYPES.map((type) => {
    const { table, id, code, description } = MATCH_SOURCES[type];
    const condition = and(
      sql`${type}::text = any(${parameters.types})`,
      eq(table.siteId, parameters.siteId),
      buildCodeCondition(table.barcode ? [code, table.barcode] : [code], parameters.code),
    );
    return sql`(
      select distinct ${type}::text as type, ${id}::text as id, ${code} as code, ${description} as description
      from ${table} where ${condition} order by code, id limit ${MAX_MATCH_COUNT_PER_TYPE})`;
  });
  return database
    .select({
      type: sql<MatchType>`type`,
      id: sql<string>`id`,
      code: sql<string>`code`,
      description: sql<string>`description`,
    })
    .from(sql`(${sql.join(queries, sql` union all `)}) matches`);
});

/** Returns what has `code` at the user's site, among the `types` that the user may see. */
export async function lookupCode(
  { database, user }: UserContext,
  { code, types = [...MATCH_TYPES] }: LookupQuery,
): Promise<CodeMatch[]> {
  const permittedTypes = types.filter((type) => hasGrant(user, MATCH_SOURCES[type].grant));
  const rows = await selectMatches(database, { siteId: user.siteId, code, types: permittedTypes });
  return rows.map(({ type, id, ...names }) =>
    type === 'bin' ? { type, storeroom: id, ...names } : { type, id, ...names },
  );
}
