import { and, eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { isAnyOf } from '../../database/queries.js';
import { inventoryMovements as movements } from '../../database/schema/inventory.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { fetchPage, type Page } from '../../http/paging.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { UserContext } from '../auth/sessionUser.js';
import { selectRecordVersion, type RecordType } from '../records/recordType.js';
import { selectBinLabel } from './labelFields.js';
import { movementSchema, type Movement, type MovementQuery } from './schemas.js';

const returns = alias(movements, 'returns');

/** The sum of the returns that refer to an issue. */
export const returnedQty = sql`(
  select coalesce(sum(${returns.qty}), 0) from ${movements} ${returns}
  where ${and(eq(returns.issueLocalId, movements.localId), eq(returns.siteId, movements.siteId))})`.mapWith(
  Number,
);

export const returnableQty = sql`
  case when ${movements.type} = 'issue' then -${movements.qty} - ${returnedQty} else 0 end`.mapWith(
  Number,
);

const movementFields = {
  id: movements.movementKey,
  localId: movements.localId,
  type: movements.type,
  itemnum: movements.itemnum,
  ...selectBinLabel(movements),
  qty: movements.qty,
  returnableQty,
  occurredAt: movements.occurredAt,
  enteredByName: selectDisplayName(movements.enteredBy),
  woId: movements.woId,
  wonum: sql<string | null>`(
    select ${workOrders.wonum} from ${workOrders} where ${eq(workOrders.id, movements.woId)})`,
};

/** Lists the ledger, newest first. */
export function listMovements(
  { database, user }: UserContext,
  query: MovementQuery,
): Promise<Page<Movement>> {
  return fetchPage(
    database,
    {
      table: movements,
      fields: { ...movementFields, recordVersion: selectRecordVersion(movements, user) },
      where: and(
        eq(movements.siteId, user.siteId),
        query.itemnum ? eq(movements.itemnum, query.itemnum) : undefined,
        query.returnable ? gt(returnableQty, 0) : undefined,
      ),
      sortOrder: { keys: [movements.occurredAt, movements.movementKey], direction: 'desc' },
    },
    query,
  );
}

export const movementRecordType: RecordType<Movement> = {
  name: 'movement',
  schema: movementSchema,
  grant: 'inventory.read',
  loadRecords: async ({ database, user }, ids) =>
    database
      .select({ ...movementFields, recordVersion: selectRecordVersion(movements, user) })
      .from(movements)
      .where(and(eq(movements.siteId, user.siteId), isAnyOf(movements.movementKey, ids))),
};
