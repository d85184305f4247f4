import { and, gte, inArray, or } from 'drizzle-orm';

import { items } from '../../database/schema/inventory.js';
import { purchaseOrders, requisitions } from '../../database/schema/purchasing.js';
import { getSiteDate } from '../../siteDates.js';
import { itemRecordType } from '../inventory/items.js';
import { defineComputedScope, defineTableScope } from '../offline/datasetScope.js';
import type { ServerModule } from '../serverModule.js';
import { approvalLimitRecordType, loadApprovalLimits } from './approvalLimits.js';
import { changePurchaseOrderStatusHandler } from './handlers/changePurchaseOrderStatus.js';
import { changeRequisitionStatusHandler } from './handlers/changeRequisitionStatus.js';
import { createRequisitionHandler, updateRequisitionHandler } from './handlers/saveRequisition.js';
import { purchasingPortletSources } from './portlets.js';
import { purchaseOrderRecordType } from './purchaseOrders.js';
import { buildRequisitionCondition, requisitionRecordType } from './requisitions.js';
import { purchasingRouter } from './routes.js';

/** A finished document stays in the data set for this long. */
const RETENTION_DAY_COUNT = 90;

const requisitionScope = defineTableScope({
  dataset: 'purchasing',
  grant: 'requisitions.read',
  recordType: requisitionRecordType,
  table: requisitions,
  buildCondition: (user) =>
    and(
      buildRequisitionCondition(user),
      or(
        inArray(requisitions.status, ['draft', 'WAPPR']),
        gte(requisitions.changedAt, getSiteDate(user.site, -RETENTION_DAY_COUNT)),
      ),
    ),
});

const purchaseOrderScope = defineTableScope({
  dataset: 'purchasing',
  grant: 'purchaseorders.read',
  recordType: purchaseOrderRecordType,
  table: purchaseOrders,
  buildCondition: ({ site }) =>
    or(
      inArray(purchaseOrders.status, ['WAPPR', 'APPR']),
      gte(purchaseOrders.orderDate, getSiteDate(site, -RETENTION_DAY_COUNT)),
    ),
});

const itemScope = defineTableScope({
  dataset: 'purchasing',
  grant: 'requisitions.create',
  recordType: itemRecordType,
  table: items,
  naturalKey: items.itemnum,
});

const approvalLimitScope = defineComputedScope({
  dataset: 'purchasing',
  grant: approvalLimitRecordType.grant,
  recordType: approvalLimitRecordType,
  loadAllRecords: loadApprovalLimits,
});

export const purchasingModule: ServerModule = {
  router: purchasingRouter,
  recordTypes: [requisitionRecordType, purchaseOrderRecordType, approvalLimitRecordType],
  datasetScopes: [requisitionScope, purchaseOrderScope, itemScope, approvalLimitScope],
  transactionHandlers: [
    createRequisitionHandler,
    updateRequisitionHandler,
    changeRequisitionStatusHandler,
    changePurchaseOrderStatusHandler,
  ],
  portletSources: purchasingPortletSources,
};
