import { definePreparedQuery } from '../../database/preparedQuery.js';
import { workflowTransitions } from '../../database/schema/workOrders.js';
import { hasGrant } from '../auth/grants.js';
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

const selectTransitions = definePreparedQuery([], (database) =>
  database
    .select()
    .from(workflowTransitions)
    .orderBy(workflowTransitions.position, workflowTransitions.toStatus),
);

export function loadWorkflow({
  database,
}: UserContext): Promise<(typeof workflowTransitions.$inferSelect)[]> {
  return selectTransitions(database, {});
}

/** Returns the transitions that the user's grants allow, before any rule about one record. */
export async function loadDefaultTransitions(context: UserContext): Promise<Transitions> {
  const transitions: Transitions = {
    WAPPR: [],
    APPR: [],
    WMATL: [],
    INPRG: [],
    COMP: [],
    CLOSE: [],
    CAN: [],
  };
  for (const { fromStatus, toStatus, grant } of await loadWorkflow(context)) {
    if (hasGrant(context.user, grant)) transitions[fromStatus].push(toStatus);
  }
  return transitions;
}
