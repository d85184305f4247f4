import { sql, type SQL } from 'drizzle-orm';

import { inspections, routes } from '../../database/schema/routes.js';
import type { SessionUser } from '../auth/sessionUser.js';
import { defineTableScope } from '../offline/datasetScope.js';
import type { ServerModule } from '../serverModule.js';
import { finishInspectionHandler } from './handlers/finishInspection.js';
import { completeStopHandler, skipStopHandler } from './handlers/recordStop.js';
import { startInspectionHandler } from './handlers/startInspection.js';
import { inspectionRecordType } from './inspectionRecord.js';
import { routeRecordType } from './routeRecord.js';
import { routesRouter } from './routes.js';

const DOWNLOADED_INSPECTIONS_PER_ROUTE = 10;

/** Matches the latest inspections of each route, and those that `user` has not finished. */
function buildDownloadCondition({ siteId, username }: SessionUser): SQL {
  return sql`${inspections.id} in (
    select recent.id from routes cross join lateral (
      select id from inspections where (site_id, route_id) = (routes.site_id, routes.route_id)
      order by started_at desc, id desc limit ${DOWNLOADED_INSPECTIONS_PER_ROUTE}) recent
    where routes.site_id = ${siteId}
    union all
    select id from inspections
    where site_id = ${siteId} and performed_by = ${username} and finished_at is null)`;
}

const dataset = { dataset: 'routes', grant: 'routes.read' } as const;

export const routesModule: ServerModule = {
  router: routesRouter,
  recordTypes: [routeRecordType, inspectionRecordType],
  datasetScopes: [
    defineTableScope({
      ...dataset,
      recordType: routeRecordType,
      table: routes,
      naturalKey: routes.routeId,
    }),
    defineTableScope({
      ...dataset,
      recordType: inspectionRecordType,
      table: inspections,
      buildCondition: buildDownloadCondition,
    }),
  ],
  transactionHandlers: [
    startInspectionHandler,
    completeStopHandler,
    skipStopHandler,
    finishInspectionHandler,
  ],
};
