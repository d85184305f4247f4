import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';
import { invariant } from 'es-toolkit';

import { users } from '../src/database/schema/security.js';
import { workOrders } from '../src/database/schema/workOrders.js';
import { ApiError } from '../src/http/errors.js';
import type { AppDependencies } from '../src/http/router.js';
import { createSession } from '../src/modules/auth/service.js';
import { getSessionUser } from '../src/modules/auth/sessionUser.js';
import { syncBatch } from '../src/modules/sync/service.js';
import type { WorkOrderStatus } from '../src/modules/workOrders/schemas.js';

const SUPERVISOR_USERNAME = 'sam';

const NEW_STATUSES: Partial<Record<WorkOrderStatus, WorkOrderStatus>> = {
  WAPPR: 'APPR',
  WMATL: 'APPR',
  COMP: 'INPRG',
};

/** Changes the status of `wonum` as the supervisor, so that a device's queued change conflicts. */
export async function editAsOtherUser(
  dependencies: AppDependencies,
  wonum: string,
): Promise<{ wonum: string; status: string; changedByName: string }> {
  const { database } = dependencies;
  const [supervisor] = await database
    .select()
    .from(users)
    .where(eq(users.username, SUPERVISOR_USERNAME));
  invariant(supervisor, `The demo user "${SUPERVISOR_USERNAME}" does not exist`);
  const user = await getSessionUser(database, await createSession(database, supervisor.id));

  const [workOrder] = await database
    .select()
    .from(workOrders)
    .where(and(eq(workOrders.siteId, user.siteId), eq(workOrders.wonum, wonum)));
  if (!workOrder) throw new ApiError(404, 'notFound', `There is no work order ${wonum}.`);

  const status = NEW_STATUSES[workOrder.status] ?? 'WMATL';
  const transaction = {
    localId: randomUUID(),
    kind: 'workOrder.changeStatus',
    payload: { woId: workOrder.id, rowstamp: String(workOrder.rowstamp), status },
    createdAt: new Date().toISOString(),
  };
  const result = await syncBatch(
    { ...dependencies, user },
    { batchId: randomUUID(), transactions: [transaction] },
  );
  if (!result.ok) throw new ApiError(422, result.firstError.code, result.firstError.message);
  return { wonum, status, changedByName: user.displayName };
}
