import { and, eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../database/queries.js';
import {
  inventoryMovements as movements,
  plannedMaterials,
} from '../../database/schema/inventory.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { selectDisplayName } from '../auth/displayName.js';
import { defineChildLoader } from '../records/recordType.js';
import { selectBinLabel, selectItemLabel } from './labelFields.js';
import { returnedQty } from './movements.js';

export const hasMaterials = sql<boolean>`
  exists (select from ${movements} where ${eq(movements.woId, workOrders.id)})`;

/** Returns the issues to each work order in `woIds`, oldest first. */
export const loadMaterials = defineChildLoader((database, woIds) =>
  database
    .select({
      parentId: sql<string>`${movements.woId}`,
      localId: movements.localId,
      ...selectItemLabel(movements),
      ...selectBinLabel(movements),
      qty: sql`-${movements.qty}`.mapWith(Number),
      returnedQty,
      occurredAt: movements.occurredAt,
      enteredByName: selectDisplayName(movements.enteredBy),
    })
    .from(movements)
    .where(and(isAnyOf(movements.woId, woIds), eq(movements.type, 'issue')))
    .orderBy(movements.occurredAt, movements.sequence),
);

export const loadPlannedMaterials = defineChildLoader((database, woIds) =>
  database
    .select({
      parentId: plannedMaterials.woId,
      ...selectItemLabel(plannedMaterials),
      qty: plannedMaterials.qty,
    })
    .from(plannedMaterials)
    .where(isAnyOf(plannedMaterials.woId, woIds))
    .orderBy(plannedMaterials.itemnum),
);
