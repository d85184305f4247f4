import { and, eq, inArray, notInArray, or, type SQL } from 'drizzle-orm';

import { workOrders } from '../../database/schema/workOrders.js';
import type { SessionUser } from '../auth/sessionUser.js';
import { FINAL_STATUSES, OPEN_STATUSES } from './statusRules.js';

/** Selects the `workorders` data set: the user's assignments, and the open work that they raised. */
export function buildOwnWorkCondition({ siteId, username }: SessionUser): SQL | undefined {
  return and(
    eq(workOrders.siteId, siteId),
    or(
      and(eq(workOrders.assignedTo, username), notInArray(workOrders.status, FINAL_STATUSES)),
      and(eq(workOrders.reportedBy, username), inArray(workOrders.status, OPEN_STATUSES)),
    ),
  );
}
