import { and, eq, sql, type SQL } from 'drizzle-orm';

import { meters } from '../../database/schema/meters.js';
import { routeStops } from '../../database/schema/routes.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { defineTableScope } from '../offline/datasetScope.js';
import type { ServerModule } from '../serverModule.js';
import { buildOwnWorkCondition } from '../workOrders/scope.js';
import { createReadingHandler } from './createReading.js';
import { meterRecordType } from './record.js';
import { metersRouter } from './routes.js';
import { voidReadingHandler } from './voidReading.js';

const meterScope = { recordType: meterRecordType, table: meters, naturalKey: meters.meterKey };

/** Matches the meters of the assets that the rows of `table` name. */
function buildAssetCondition(table: typeof workOrders | typeof routeStops, condition?: SQL): SQL {
  const isSameAsset = and(eq(table.siteId, meters.siteId), eq(table.assetnum, meters.assetnum));
  return sql`exists (select from ${table} where ${and(isSameAsset, condition)})`;
}

export const metersModule: ServerModule = {
  router: metersRouter,
  recordTypes: [meterRecordType],
  datasetScopes: [
    defineTableScope({
      ...meterScope,
      dataset: 'workorders',
      grant: 'workorders.read',
      buildCondition: (user) => buildAssetCondition(workOrders, buildOwnWorkCondition(user)),
    }),
    defineTableScope({ ...meterScope, dataset: 'assets', grant: 'assets.read' }),
    defineTableScope({
      ...meterScope,
      dataset: 'routes',
      grant: 'routes.read',
      buildCondition: () => buildAssetCondition(routeStops),
    }),
  ],
  transactionHandlers: [createReadingHandler, voidReadingHandler],
};
