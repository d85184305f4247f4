import { and, eq, sql } from 'drizzle-orm';

import { selectChildRows } from '../../database/jsonRows.js';
import {
  inventoryMovements as movements,
  plannedMaterials,
} from '../../database/schema/inventory.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { selectDisplayName } from '../auth/displayName.js';
import { selectBinLabel, selectItemLabel } from './labelFields.js';
import { returnedQty } from './movements.js';

export const hasMaterials = sql<boolean>`
  exists (select from ${movements} where ${eq(movements.woId, workOrders.id)})`;

/** The issues to a work order, oldest first. */
export const issuedMaterialRows = selectChildRows({
  fields: {
    localId: movements.localId,
    ...selectItemLabel(movements),
    ...selectBinLabel(movements),
    qty: sql<number>`-${movements.qty}`,
    returnedQty,
    occurredAt: movements.occurredAt,
    enteredByName: selectDisplayName(movements.enteredBy),
  },
  from: movements,
  where: and(eq(movements.woId, workOrders.id), eq(movements.type, 'issue')),
  orderBy: [movements.occurredAt, movements.sequence],
});

export const plannedMaterialRows = selectChildRows({
  fields: { ...selectItemLabel(plannedMaterials), qty: plannedMaterials.qty },
  from: plannedMaterials,
  where: eq(plannedMaterials.woId, workOrders.id),
  orderBy: [plannedMaterials.itemnum],
});
