import { z } from '@hono/zod-openapi';

import { purchaseOrderStatus, requisitionStatus } from '../../database/schema/purchasing.js';
import { searchQuerySchema } from '../../http/querySchemas.js';
import { booleanParamSchema, dateSchema, instantSchema } from '../../http/schemas.js';
import { createHistoryEntrySchema } from '../records/history.js';
import { versionShape } from '../records/versionFields.js';

const requisitionStatusSchema = z.enum(requisitionStatus.enumValues).openapi('RequisitionStatus');
const purchaseOrderStatusSchema = z
  .enum(purchaseOrderStatus.enumValues)
  .openapi('PurchaseOrderStatus');

const summaryShape = {
  id: z.uuid(),
  description: z.string(),
  total: z.number().describe("In the site's currency"),
  rejectionReason: z.string().nullable(),
};

const lineShape = {
  itemnum: z.string(),
  description: z.string(),
  issueUnit: z.string(),
  qty: z.number(),
};

export const requisitionSummarySchema = z
  .object({
    ...summaryShape,
    prnum: z.string(),
    status: requisitionStatusSchema,
    woId: z.uuid().nullable(),
    wonum: z.string().nullable(),
    requestedBy: z.string(),
    requestedByName: z.string().nullable(),
    requestedAt: instantSchema,
  })
  .openapi('RequisitionSummary');
export type RequisitionSummary = z.infer<typeof requisitionSummarySchema>;

const requisitionLineSchema = z
  .object({ ...lineShape, unitCost: z.number().nullable(), requiredDate: dateSchema })
  .openapi('RequisitionLine');

export const requisitionSchema = z
  .object({
    ...requisitionSummarySchema.shape,
    ...versionShape,
    lines: z.array(requisitionLineSchema),
    history: z.array(createHistoryEntrySchema(requisitionStatusSchema)),
  })
  .openapi('Requisition');
export type Requisition = z.infer<typeof requisitionSchema>;

export const purchaseOrderSummarySchema = z
  .object({
    ...summaryShape,
    ponum: z.string(),
    status: purchaseOrderStatusSchema,
    vendor: z.string(),
    orderDate: dateSchema,
    requiredDate: dateSchema.nullable(),
  })
  .openapi('PurchaseOrderSummary');
export type PurchaseOrderSummary = z.infer<typeof purchaseOrderSummarySchema>;

export const purchaseOrderSchema = z
  .object({
    ...purchaseOrderSummarySchema.shape,
    ...versionShape,
    lines: z.array(z.object({ ...lineShape, unitCost: z.number() }).openapi('PurchaseOrderLine')),
    history: z.array(createHistoryEntrySchema(purchaseOrderStatusSchema)),
  })
  .openapi('PurchaseOrder');
export type PurchaseOrder = z.infer<typeof purchaseOrderSchema>;

export const purchasingAppSchema = z.enum(['requisitions', 'purchaseorders']);
export type PurchasingApp = z.infer<typeof purchasingAppSchema>;

export const approvalLimitSchema = z
  .object({
    id: purchasingAppSchema,
    recordVersion: z.string(),
    amount: z
      .number()
      .nullable()
      .describe('The largest total that the user may decide on; null for no limit'),
  })
  .openapi('ApprovalLimit');
export type ApprovalLimit = z.infer<typeof approvalLimitSchema>;

export const requisitionQuerySchema = searchQuerySchema
  .extend({ status: requisitionStatusSchema, mine: booleanParamSchema })
  .partial();
export type RequisitionQuery = z.infer<typeof requisitionQuerySchema>;

export const purchaseOrderQuerySchema = searchQuerySchema
  .extend({ status: purchaseOrderStatusSchema })
  .partial();
export type PurchaseOrderQuery = z.infer<typeof purchaseOrderQuerySchema>;
