import { and, eq } from 'drizzle-orm';

import { inspectionStops, routes } from '../../../database/schema/routes.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler } from '../../sync/handler.js';
import type { RowLock } from '../../sync/LockedRows.js';
import { inspectionRecordType } from '../inspectionRecord.js';
import { routeRecordType } from '../routeRecord.js';
import { inspectionPayloadSchema } from '../schemas.js';
import { getInspectionLocks, getOwnInspection, inspectionLock } from './inspectionLock.js';

const routeLock: RowLock<typeof routes> = {
  table: routes,
  key: routes.routeId,
  describeMissingRow: (routeId) => `Route ${routeId} was not found.`,
};

export const finishInspectionHandler = defineHandler({
  kind: 'inspection.finish',
  grant: 'routes.perform',
  payloadSchema: inspectionPayloadSchema,
  getLocks: (payload) => [
    ...getInspectionLocks(payload),
    { lock: routeLock, key: payload.routeId },
  ],
  async apply(context, { payload: { inspectionId }, occurredAt }) {
    const { routeId } = await getOwnInspection(context, inspectionId);
    const [pendingStop] = await context.database
      .select({ description: inspectionStops.description })
      .from(inspectionStops)
      .where(
        and(eq(inspectionStops.inspectionId, inspectionId), eq(inspectionStops.status, 'pending')),
      )
      .orderBy(inspectionStops.seq)
      .limit(1);
    if (pendingStop) {
      throw new BusinessRuleError(
        'stopPending',
        `The stop at ${pendingStop.description} is still to do. Discard this change, then resume the route.`,
      );
    }

    const route = await context.rows.get(routeLock, routeId);
    await context.rows.update(inspectionLock, inspectionId, { finishedAt: occurredAt });
    return [
      { recordType: inspectionRecordType, id: inspectionId },
      { recordType: routeRecordType, id: route.id, naturalKey: routeId },
    ];
  },
});
