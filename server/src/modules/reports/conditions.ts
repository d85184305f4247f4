import { and, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { locations } from '../../database/schema/assets.js';
import { inventoryBalances } from '../../database/schema/inventory.js';
import type { SessionUser } from '../auth/sessionUser.js';
import { buildBalanceCondition } from '../inventory/balances.js';
import type { Period, ReportQuery } from './schemas.js';

/** Matches the instants on the days of `period`, in the site's time zone. */
export function buildPeriodCondition(
  { site: { timeZone } }: SessionUser,
  column: PgColumn,
  period: Period | undefined,
): SQL | undefined {
  if (!period) return undefined;
  const [from, to] = period;
  return and(
    sql`${column} >= ${from}::timestamp at time zone ${timeZone}`,
    sql`${column} < (${to}::date + 1)::timestamp at time zone ${timeZone}`,
  );
}

/** Matches `location` and every location under it. */
export function buildLocationTreeCondition(
  { siteId }: SessionUser,
  column: PgColumn,
  location: string | undefined,
): SQL | undefined {
  if (!location) return undefined;
  // With `in`, PostgreSQL overestimates the subtree and does not use an index on `column`.
  return sql`${column} = any(array(
    with recursive subtree as (
      select location from ${locations} where site_id = ${siteId} and location = ${location}
      union
      select child.location from ${locations} child
      join subtree on child.site_id = ${siteId} and child.parent_location = subtree.location
    )
    select location from subtree))`;
}

export function buildBinCondition(
  user: SessionUser,
  { storeroom, binPrefix }: ReportQuery,
): SQL | undefined {
  const lowercaseBin = sql`lower(${inventoryBalances.bin} collate "und-x-icu")`;
  return and(
    buildBalanceCondition(user, { storeroom }),
    binPrefix ? sql`starts_with(${lowercaseBin}, ${binPrefix.toLowerCase()})` : undefined,
  );
}
