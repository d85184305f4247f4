import type { ServerModule } from '../serverModule.js';
import { inventoryScopes } from './datasets.js';
import { countHandler } from './handlers/count.js';
import { issueHandler } from './handlers/issue.js';
import { reconcileHandler } from './handlers/reconcile.js';
import { returnHandler } from './handlers/return.js';
import { transferHandler } from './handlers/transfer.js';
import { balanceRecordType } from './balances.js';
import { itemRecordType } from './items.js';
import { movementRecordType } from './movements.js';
import { inventoryPortletSources } from './portlets.js';
import { inventoryRouter } from './routes.js';
import { storeroomRecordType } from './storerooms.js';
import { workOrderSummaryRecordType } from './workOrderSummaries.js';

export const inventoryModule: ServerModule = {
  router: inventoryRouter,
  recordTypes: [
    storeroomRecordType,
    itemRecordType,
    balanceRecordType,
    movementRecordType,
    workOrderSummaryRecordType,
  ],
  portletSources: inventoryPortletSources,
  datasetScopes: inventoryScopes,
  transactionHandlers: [
    issueHandler,
    returnHandler,
    transferHandler,
    countHandler,
    reconcileHandler,
  ],
};
