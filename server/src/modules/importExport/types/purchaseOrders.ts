import {
  purchaseOrderLines,
  purchaseOrders,
  purchaseOrderStatus,
} from '../../../database/schema/purchasing.js';
import { getSiteDate } from '../../../siteDates.js';
import type { Field } from '../importType.js';
import { defineTableType } from '../tables/tableType.js';
import { createEnumType } from '../values/choices.js';
import { dateType } from '../values/dates.js';
import { moneyType, positiveQuantityType, wholeNumberType } from '../values/numbers.js';
import { createReferenceType } from '../values/references.js';
import { createTextType } from '../values/text.js';
import { createKeyField, itemField } from './commonFields.js';
import { getChangeStamp, selectHasAppStatus } from './commonRules.js';
import { purchaseOrderReference } from './references.js';
import { STATUS_WORDS } from './workOrderFields.js';

type PurchaseOrderRow = typeof purchaseOrders.$inferSelect & { hasAppStatus: boolean };

const orderField: Field = {
  type: createReferenceType(purchaseOrderReference),
  isKey: true,
  labels: ['PO', 'Purchase order'],
};

export const purchaseOrdersType = defineTableType<PurchaseOrderRow>({
  name: 'purchaseorders',
  description: 'Purchase orders',
  table: purchaseOrders,
  fields: {
    ponum: createKeyField(orderField),
    description: { type: createTextType(200), defaultValue: '' },
    vendor: { type: createTextType(200), isRequired: true, labels: ['Supplier', 'Company'] },
    status: {
      type: createEnumType(purchaseOrderStatus.enumValues, STATUS_WORDS),
      defaultValue: 'WAPPR',
    },
    orderDate: {
      type: dateType,
      labels: ['Ordered date', 'Ordered', 'Date'],
      defaultValue: (_values, { getSite }) => getSiteDate(getSite()),
    },
    requiredDate: { type: dateType, labels: ['Required', 'Due date'] },
  },
  extraSelection: { hasAppStatus: selectHasAppStatus(purchaseOrders.id) },
  getExtraValues: getChangeStamp,
  createRowRules: ({ report }) => ({
    adjustRow({ line, row, storedRow }) {
      if (!storedRow?.hasAppStatus || row.status !== 'WAPPR') return row;
      report.addNotice('The status stays, because the order was decided in the app.', line);
      return { ...row, status: storedRow.status };
    },
  }),
});

export const purchaseOrderLinesType = defineTableType({
  name: 'purchaseorderlines',
  description: 'The lines of purchase orders',
  table: purchaseOrderLines,
  idColumns: [{ fieldName: 'ponum', columnName: 'poId', reference: purchaseOrderReference }],
  canDelete: true,
  fields: {
    ponum: orderField,
    lineNum: { type: wholeNumberType, isKey: true, labels: ['POLINENUM', 'Line'] },
    itemnum: { ...itemField, isRequired: true },
    qty: { type: positiveQuantityType, isRequired: true, labels: ['ORDERQTY', 'Quantity'] },
    unitCost: { type: moneyType, isRequired: true, labels: ['Unit price', 'Cost', 'Price'] },
  },
});
