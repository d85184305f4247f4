import { and, eq, gte, inArray, isNull, lt, or, type SQL } from 'drizzle-orm';

import { buildSearchCondition } from '../../database/queries.js';
import { inventoryBalances as balances, items } from '../../database/schema/inventory.js';
import { fetchPage, type Page } from '../../http/paging.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import { selectRecordVersion, type TableRecordType } from '../records/recordType.js';
import { selectBinLabel, selectItemLabel, selectItemValue } from './labelFields.js';
import { balanceSchema, type Balance, type BalanceQuery } from './schemas.js';

export const SHELF_ORDER = [balances.storeroom, balances.shelfKey, balances.balanceKey];

export const binStockFields = {
  ...selectBinLabel(balances),
  shelfKey: balances.shelfKey,
  currentBal: balances.currentBal,
  countLocalId: balances.countLocalId,
  physicalCount: balances.physicalCount,
  countedAt: balances.countedAt,
  countedByName: selectDisplayName(balances.countedBy),
  variance: balances.variance,
  countStatus: balances.countStatus,
  reconciledCountAt: balances.reconciledCountAt,
};

const balanceFields = {
  id: balances.balanceKey,
  ...selectItemLabel(balances),
  barcode: selectItemValue<string | null>(balances, items.barcode),
  ...binStockFields,
};

export function buildBalanceCondition(user: SessionUser, query: BalanceQuery): SQL | undefined {
  const { itemnum, storeroom, bin, shelfFrom, countStatus, countedSince, uncountedSince } = query;
  return and(
    eq(balances.siteId, user.siteId),
    itemnum ? eq(balances.itemnum, itemnum) : undefined,
    storeroom ? eq(balances.storeroom, storeroom) : undefined,
    bin ? eq(balances.bin, bin) : undefined,
    shelfFrom ? gte(balances.shelfKey, shelfFrom) : undefined,
    countStatus && inArray(balances.countStatus, countStatus),
    countedSince ? gte(balances.countedAt, countedSince) : undefined,
    uncountedSince
      ? or(isNull(balances.countedAt), lt(balances.countedAt, uncountedSince))
      : undefined,
    buildSearchCondition(balances.searchText, query.search),
  );
}

export function listBalances(
  { database, user }: UserContext,
  query: BalanceQuery,
): Promise<Page<Balance>> {
  return fetchPage(
    database,
    {
      table: balances,
      fields: { ...balanceFields, recordVersion: selectRecordVersion(balances, user) },
      where: buildBalanceCondition(user, query),
      sortOrder: { keys: SHELF_ORDER, direction: 'asc' },
    },
    query,
  );
}

export const balanceRecordType: TableRecordType<Balance> = {
  name: 'balance',
  schema: balanceSchema,
  grant: 'inventory.read',
  ...defineRecordLoader({ table: balances, fields: balanceFields }),
};
