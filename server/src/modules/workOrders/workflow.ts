import { and, eq, sql, type SQL } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/preparedQuery.js';
import { isAnyOf } from '../../database/queries.js';
import { workflowTransitions } from '../../database/schema/workOrders.js';
import type { Grant } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { Transitions, WorkOrderStatus } from './schemas.js';

export const STATUS_LABELS: Record<WorkOrderStatus, string> = {
  WAPPR: 'Awaiting approval',
  APPR: 'Approved',
  WMATL: 'Waiting on parts',
  INPRG: 'In progress',
  COMP: 'Completed',
  CLOSE: 'Closed',
  CAN: 'Cancelled',
};

const OFFER_ORDER = [workflowTransitions.position, workflowTransitions.toStatus];

const selectTransitions = definePreparedQuery([], (database) =>
  database
    .select()
    .from(workflowTransitions)
    .orderBy(...OFFER_ORDER),
);

export function loadWorkflow({
  database,
}: UserContext): Promise<(typeof workflowTransitions.$inferSelect)[]> {
  return selectTransitions(database, {});
}

/** Returns a scalar subquery for the transitions that `grants` allow and that match `condition`. */
export function selectPermittedTransitions(
  grants: Grant[] | SQL,
  condition?: SQL,
): SQL<Transitions> {
  const { fromStatus, toStatus, grant } = workflowTransitions;
  const toStatuses = sql`array(
    select ${toStatus} from ${workflowTransitions}
    where ${and(eq(fromStatus, sql`current_status`), isAnyOf(grant, grants), condition)}
    order by ${sql.join(OFFER_ORDER, sql`, `)})`;
  // `json_strip_nulls` removes the whitespace, which each downloaded work order would repeat.
  return sql`(
    select json_strip_nulls(json_object_agg(current_status, ${toStatuses}))
    from unnest(enum_range(null::work_order_status)) current_status)`;
}

/** Returns the transitions that the user's grants allow, before any rule about one record. */
export async function loadDefaultTransitions({
  database,
  user,
}: UserContext): Promise<Transitions> {
  const { rows } = await database.execute(
    sql`select ${selectPermittedTransitions(user.grants)} as transitions`,
  );
  return rows[0]?.transitions as Transitions;
}
