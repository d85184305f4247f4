import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { inventoryMovements as movements } from '../../database/schema/inventory.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { fetchPage, type Page } from '../../http/paging.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { UserContext } from '../auth/sessionUser.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import { selectRecordVersion, type TableRecordType } from '../records/recordType.js';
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

/** Equals `returnableQty > 0`, but sums the returns once instead of once for each issue. */
function buildReturnableCondition(siteId: string): SQL {
  return sql`${eq(movements.type, 'issue')} and not exists (
    select from (
      select issue_local_id, sum(qty) as qty from ${movements}
      where site_id = ${siteId} and issue_local_id is not null group by issue_local_id) returned
    where returned.issue_local_id = ${movements.localId} and returned.qty >= -${movements.qty})`;
}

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
        query.returnable ? buildReturnableCondition(user.siteId) : undefined,
      ),
      sortOrder: { keys: [movements.occurredAt, movements.movementKey], direction: 'desc' },
    },
    query,
  );
}

export const movementRecordType: TableRecordType<Movement> = {
  name: 'movement',
  schema: movementSchema,
  grant: 'inventory.read',
  ...defineRecordLoader({ table: movements, fields: movementFields }),
};
