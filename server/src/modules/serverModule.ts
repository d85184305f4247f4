import type { Router } from '../http/router.js';
import type { DatasetScope } from './offline/datasetScope.js';
import type { PortletSource } from './portlets/portletSource.js';
import type { RecordType } from './records/recordType.js';
import type { TransactionHandler } from './sync/handler.js';

/** What a directory of `modules/` adds to the server. `registry.ts` lists the modules. */
export interface ServerModule {
  router?: Router;
  recordTypes?: RecordType[];
  datasetScopes?: DatasetScope[];
  transactionHandlers?: TransactionHandler[];
  portletSources?: PortletSource[];
}
