import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { items, storerooms } from '../../database/schema/inventory.js';

type TableWith<Name extends string> = Record<Name | 'siteId', PgColumn>;

/** Returns a scalar subquery for `column` of the item that a row of `table` refers to. */
export function selectItemValue<Value>(table: TableWith<'itemnum'>, column: PgColumn): SQL<Value> {
  const isSameItem = and(eq(items.siteId, table.siteId), eq(items.itemnum, table.itemnum));
  return sql`(select ${column} from ${items} where ${isSameItem})`;
}

export function selectItemLabel(
  table: TableWith<'itemnum'>,
): Record<'itemnum' | 'description' | 'issueUnit', SQL<string>> {
  return {
    itemnum: sql`${table.itemnum}`,
    description: selectItemValue(table, items.description),
    issueUnit: selectItemValue(table, items.issueUnit),
  };
}

export function selectBinLabel(
  table: TableWith<'storeroom' | 'bin'>,
): Record<'storeroom' | 'storeroomName' | 'bin', SQL<string>> {
  const isSameStoreroom = and(
    eq(storerooms.siteId, table.siteId),
    eq(storerooms.storeroom, table.storeroom),
  );
  return {
    storeroom: sql`${table.storeroom}`,
    storeroomName: sql`(select ${storerooms.description} from ${storerooms} where ${isSameStoreroom})`,
    bin: sql`${table.bin}`,
  };
}
