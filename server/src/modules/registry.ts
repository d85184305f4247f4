import { createPortletsModule } from './portlets/module.js';
import { createSyncRecordSchema } from './records/recordType.js';
import { referenceModule } from './reference/module.js';
import type { ServerModule } from './serverModule.js';
import { workOrdersModule } from './workOrders/module.js';

// prettier-ignore
const featureModules: ServerModule[] = [
  referenceModule,
  workOrdersModule,
];

const portletSources = featureModules.flatMap((module) => module.portletSources ?? []);
const modules = [...featureModules, createPortletsModule(portletSources)];

export const moduleRouters = modules.flatMap((module) => module.router ?? []);
export const recordTypes = modules.flatMap((module) => module.recordTypes ?? []);
export const datasetScopes = modules.flatMap((module) => module.datasetScopes ?? []);
export const transactionHandlers = modules.flatMap((module) => module.transactionHandlers ?? []);

export const syncRecordSchema = createSyncRecordSchema(recordTypes);
