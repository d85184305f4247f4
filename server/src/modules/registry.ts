import { assetsModule } from './assets/module.js';
import { assignmentsModule } from './assignments/module.js';
import { attachmentsModule } from './attachments/module.js';
import { auditsModule } from './audits/module.js';
import { inventoryModule } from './inventory/module.js';
import { lookupModule } from './lookup/module.js';
import { mapModule } from './map/module.js';
import { metersModule } from './meters/module.js';
import { createPortletsModule } from './portlets/module.js';
import { resultSetSources } from './portlets/resultSets.js';
import { purchasingModule } from './purchasing/module.js';
import { createSyncRecordSchema } from './records/recordType.js';
import { referenceModule } from './reference/module.js';
import { reportsModule } from './reports/module.js';
import { routesModule } from './routes/module.js';
import type { ServerModule } from './serverModule.js';
import { workOrdersModule } from './workOrders/module.js';

const featureModules: ServerModule[] = [
  referenceModule,
  workOrdersModule,
  assetsModule,
  auditsModule,
  mapModule,
  inventoryModule,
  metersModule,
  routesModule,
  purchasingModule,
  assignmentsModule,
  attachmentsModule,
  lookupModule,
  reportsModule,
];

export const portletSources = [
  ...featureModules.flatMap((module) => module.portletSources ?? []),
  ...resultSetSources,
];
const modules = [...featureModules, createPortletsModule(portletSources)];

export const moduleRouters = modules.flatMap((module) => module.router ?? []);
export const recordTypes = modules.flatMap((module) => module.recordTypes ?? []);
export const datasetScopes = modules.flatMap((module) => module.datasetScopes ?? []);
export const transactionHandlers = modules.flatMap((module) => module.transactionHandlers ?? []);

export const syncRecordSchema = createSyncRecordSchema(recordTypes);
