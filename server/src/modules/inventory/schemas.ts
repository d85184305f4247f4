import { z } from '@hono/zod-openapi';

import { COUNT_STATUSES, movementType, STOCK_STATUSES } from '../../database/schema/inventory.js';
import { pageQuerySchema } from '../../http/paging.js';
import { searchQuerySchema } from '../../http/querySchemas.js';
import {
  booleanParamSchema,
  codeSchema,
  createCommaListSchema,
  createTextSchema,
  instantSchema,
  utcInstantSchema,
} from '../../http/schemas.js';

const stockStatusSchema = z.enum(STOCK_STATUSES).openapi('StockStatus');
const countStatusSchema = z.enum(COUNT_STATUSES).openapi('CountStatus');

const itemLabelShape = { itemnum: z.string(), description: z.string(), issueUnit: z.string() };
const binLabelShape = { storeroom: z.string(), storeroomName: z.string(), bin: z.string() };

export const storeroomSchema = z
  .object({ id: z.string(), recordVersion: z.string(), description: z.string() })
  .openapi('Storeroom');
export type Storeroom = z.infer<typeof storeroomSchema>;

const binStockSchema = z
  .object({
    ...binLabelShape,
    shelfKey: z.string().describe('Sorts the bins of a storeroom in shelf order'),
    currentBal: z.number(),
    countLocalId: z.uuid().nullable(),
    physicalCount: z.number().nullable(),
    countedAt: instantSchema.nullable(),
    countedByName: z.string().nullable(),
    variance: z.number().nullable().describe('physicalCount less the balance at countedAt'),
    countStatus: z.union([countStatusSchema, z.null()]),
    reconciledCountAt: instantSchema.nullable().describe('When the last reconciled count was made'),
  })
  .openapi('BinStock');

export const balanceSchema = z
  .object({
    id: z.string().describe('storeroom|bin|itemnum'),
    recordVersion: z.string(),
    ...itemLabelShape,
    barcode: z.string().nullable(),
    ...binStockSchema.shape,
  })
  .openapi('Balance');
export type Balance = z.infer<typeof balanceSchema>;

export const itemSummarySchema = z
  .object({
    id: z.string().describe('The itemnum'),
    ...itemLabelShape,
    barcode: z.string().nullable(),
    unitCost: z.number().nullable(),
    reorderPoint: z.number().nullable(),
    totalBal: z.number(),
    stockStatus: stockStatusSchema,
  })
  .openapi('ItemSummary');
export type ItemSummary = z.infer<typeof itemSummarySchema>;

export const itemSchema = z
  .object({
    ...itemSummarySchema.shape,
    recordVersion: z.string(),
    balances: z.array(binStockSchema),
  })
  .openapi('Item');
export type Item = z.infer<typeof itemSchema>;

export const movementSchema = z
  .object({
    id: z.string().describe('localId:lineIndex'),
    recordVersion: z.string(),
    localId: z.uuid(),
    type: z.enum(movementType.enumValues),
    itemnum: z.string(),
    ...binLabelShape,
    qty: z.number().describe('Negative when stock leaves the bin'),
    returnableQty: z.number().describe('The part of an issue that has not been returned'),
    occurredAt: instantSchema,
    enteredByName: z.string().nullable(),
    woId: z.uuid().nullable(),
    wonum: z.string().nullable(),
  })
  .openapi('Movement');
export type Movement = z.infer<typeof movementSchema>;

export const plannedMaterialSchema = z
  .object({ ...itemLabelShape, qty: z.number() })
  .openapi('PlannedMaterial');

export const materialSchema = z
  .object({
    localId: z.uuid(),
    ...itemLabelShape,
    ...binLabelShape,
    qty: z.number(),
    returnedQty: z.number(),
    occurredAt: instantSchema,
    enteredByName: z.string().nullable(),
  })
  .openapi('Material', { description: 'An issue to a work order' });

export const itemQuerySchema = searchQuerySchema
  .extend({ stockStatus: stockStatusSchema })
  .partial();
export type ItemQuery = z.infer<typeof itemQuerySchema>;

// PostgreSQL has no year 0, and refuses some of the offsets that ISO 8601 allows.
export const balanceQuerySchema = searchQuerySchema
  .extend({
    itemnum: codeSchema,
    storeroom: codeSchema,
    bin: codeSchema,
    shelfFrom: createTextSchema(500).describe('The first shelfKey to include'),
    countStatus: createCommaListSchema(countStatusSchema),
    countedSince: utcInstantSchema,
    uncountedSince: utcInstantSchema,
  })
  .partial();
export type BalanceQuery = z.infer<typeof balanceQuerySchema>;

export const movementQuerySchema = pageQuerySchema
  .extend({ itemnum: codeSchema, returnable: booleanParamSchema })
  .partial();
export type MovementQuery = z.infer<typeof movementQuerySchema>;
