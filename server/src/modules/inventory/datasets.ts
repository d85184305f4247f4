import { and, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { isAnyOf } from '../../database/queries.js';
import {
  inventoryBalances as balances,
  inventoryMovements as movements,
  items,
  plannedMaterials,
  storerooms,
} from '../../database/schema/inventory.js';
import { workOrders } from '../../database/schema/workOrders.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { defineTableScope, type DatasetScope, type Partition } from '../offline/datasetScope.js';
import { buildOwnWorkCondition } from '../workOrders/scope.js';
import { balanceRecordType } from './balances.js';
import { itemRecordType } from './items.js';
import { movementRecordType } from './movements.js';
import { loadStorerooms, storeroomRecordType } from './storerooms.js';
import { workOrderSummaryRecordType } from './workOrderSummaries.js';

const MOVEMENT_HISTORY_DAY_COUNT = 30;

const storeroomsDataset = { dataset: 'storerooms', grant: 'inventory.read' } as const;
const workOrdersDataset = { dataset: 'workorders', grant: 'workorders.read' } as const;
const itemRows = { recordType: itemRecordType, table: items, naturalKey: items.itemnum };
const movementRows = {
  recordType: movementRecordType,
  table: movements,
  naturalKey: movements.movementKey,
};

async function listStoreroomPartitions(context: UserContext): Promise<Partition[]> {
  return (await loadStorerooms(context)).map(({ id, description }) => ({
    key: id,
    label: description,
  }));
}

function isStockedIn(storeroomKeys: string[]): SQL {
  const isItemBin = and(eq(balances.siteId, items.siteId), eq(balances.itemnum, items.itemnum));
  return sql`exists (
    select from ${balances} where ${isItemBin} and ${isAnyOf(balances.storeroom, storeroomKeys)})`;
}

function isOwnWorkOrder(woId: PgColumn, user: SessionUser): SQL {
  return sql`${woId} in (select ${workOrders.id} from ${workOrders} where ${buildOwnWorkCondition(user)})`;
}

export const inventoryScopes: DatasetScope[] = [
  defineTableScope({
    dataset: 'reference',
    grant: null,
    recordType: storeroomRecordType,
    table: storerooms,
    naturalKey: storerooms.storeroom,
  }),
  defineTableScope({
    ...storeroomsDataset,
    ...itemRows,
    listPartitions: listStoreroomPartitions,
    buildCondition: (_user, keys) => keys && isStockedIn(keys),
  }),
  defineTableScope({
    ...storeroomsDataset,
    recordType: balanceRecordType,
    table: balances,
    naturalKey: balances.balanceKey,
    buildCondition: (_user, keys) => keys && isAnyOf(balances.storeroom, keys),
  }),
  defineTableScope({
    ...storeroomsDataset,
    ...movementRows,
    buildCondition: (_user, keys) =>
      and(
        keys && isAnyOf(movements.storeroom, keys),
        gte(movements.occurredAt, sql`current_date - ${MOVEMENT_HISTORY_DAY_COUNT}::integer`),
      ),
  }),
  defineTableScope({
    ...storeroomsDataset,
    recordType: workOrderSummaryRecordType,
    table: workOrders,
    orderBy: workOrders.reportedAt,
    buildCondition: () => inArray(workOrders.status, ['APPR', 'WMATL', 'INPRG']),
  }),
  // Planned parts can be issued, and issued parts returned, without downloading a storeroom.
  defineTableScope({
    ...workOrdersDataset,
    ...itemRows,
    buildCondition: (user) => sql`${items.itemnum} in (
      select ${plannedMaterials.itemnum} from ${plannedMaterials}
      where ${isOwnWorkOrder(plannedMaterials.woId, user)}
      union
      select ${movements.itemnum} from ${movements} where ${isOwnWorkOrder(movements.woId, user)})`,
  }),
  defineTableScope({
    ...workOrdersDataset,
    ...movementRows,
    buildCondition: (user) => isOwnWorkOrder(movements.woId, user),
  }),
];
