import { pick } from 'es-toolkit';

import { insertRows } from '../../../database/queries.js';
import { inspections, inspectionStops } from '../../../database/schema/routes.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler } from '../../sync/handler.js';
import { inspectionRecordType } from '../inspectionRecord.js';
import { routeRecordType } from '../routeRecord.js';
import { inspectionPayloadSchema } from '../schemas.js';

export const startInspectionHandler = defineHandler({
  kind: 'inspection.start',
  grant: 'routes.perform',
  payloadSchema: inspectionPayloadSchema,
  getLocks: () => [],
  async apply(context, { payload: { inspectionId, routeId }, occurredAt }) {
    const [route] = await routeRecordType.loadRecords(context, [routeId]);
    if (!route) throw new BusinessRuleError('notFound', `Route ${routeId} was not found.`);

    await context.insertRow(inspections, {
      id: inspectionId,
      siteId: context.user.siteId,
      routeId,
      routeDescription: route.description,
      performedBy: context.user.username,
      startedAt: occurredAt,
    });
    const stops = route.stops.map((stop) => ({
      ...pick(stop, ['seq', 'assetnum', 'location', 'description']),
      inspectionId,
    }));
    await insertRows(context.database, inspectionStops, stops);
    return [{ recordType: inspectionRecordType, id: inspectionId }];
  },
});
