import { inArray } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import { assets, classifications, locations } from '../../database/schema/assets.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { defineTableScope } from '../offline/datasetScope.js';
import type { ServerModule } from '../serverModule.js';
import { buildOwnWorkCondition } from '../workOrders/scope.js';
import { assetRecordType } from './assetRecords.js';
import { classificationRecordType } from './classifications.js';
import { moveAssetHandler } from './handlers/moveAsset.js';
import { updateAssetHandler } from './handlers/updateAsset.js';
import { updateLocationHandler } from './handlers/updateLocation.js';
import { locationRecordType } from './locationRecords.js';
import { assetsRouter } from './routes.js';

const ASSETS_DATASET = { dataset: 'assets', grant: 'assets.read' } as const;
const WORK_DATASET = { dataset: 'workorders', grant: 'workorders.read' } as const;

const allAssets = { recordType: assetRecordType, table: assets, naturalKey: assets.assetnum };
const allLocations = {
  recordType: locationRecordType,
  table: locations,
  naturalKey: locations.location,
};
const allClassifications = {
  recordType: classificationRecordType,
  table: classifications,
  naturalKey: classifications.classification,
};

const ownWorkAssetsScope = defineTableScope({
  ...WORK_DATASET,
  ...allAssets,
  buildCondition: (user) =>
    inArray(
      assets.assetnum,
      new QueryBuilder()
        .select({ assetnum: workOrders.assetnum })
        .from(workOrders)
        .where(buildOwnWorkCondition(user)),
    ),
});

export const assetsModule: ServerModule = {
  router: assetsRouter,
  recordTypes: [assetRecordType, locationRecordType, classificationRecordType],
  datasetScopes: [
    defineTableScope({ ...ASSETS_DATASET, ...allAssets }),
    defineTableScope({ ...ASSETS_DATASET, ...allLocations }),
    defineTableScope({ ...ASSETS_DATASET, ...allClassifications }),
    ownWorkAssetsScope,
    defineTableScope({ ...WORK_DATASET, ...allLocations }),
    defineTableScope({ ...WORK_DATASET, ...allClassifications }),
  ],
  transactionHandlers: [updateAssetHandler, moveAssetHandler, updateLocationHandler],
};
