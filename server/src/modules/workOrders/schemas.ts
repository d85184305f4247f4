import { z } from '@hono/zod-openapi';

import { safetyItemType, workOrderStatus, workType } from '../../database/schema/workOrders.js';
import { searchQuerySchema } from '../../http/querySchemas.js';
import {
  booleanParamSchema,
  codeSchema,
  createCommaListSchema,
  dateSchema,
  idSchema,
  instantSchema,
  utcInstantSchema,
} from '../../http/schemas.js';
import { attachmentSchema } from '../attachments/schemas.js';
import { materialSchema, plannedMaterialSchema } from '../inventory/schemas.js';
import { createHistoryEntrySchema } from '../records/history.js';
import { versionShape } from '../records/versionFields.js';

export const statusSchema = z.enum(workOrderStatus.enumValues).openapi('WorkOrderStatus');
export type WorkOrderStatus = z.infer<typeof statusSchema>;

export const workTypeSchema = z.enum(workType.enumValues).openapi('WorkType');
export const prioritySchema = z.int().min(1).max(5);

const statusListSchema = z.array(statusSchema);

export const transitionsSchema = z
  .object({
    WAPPR: statusListSchema,
    APPR: statusListSchema,
    WMATL: statusListSchema,
    INPRG: statusListSchema,
    COMP: statusListSchema,
    CLOSE: statusListSchema,
    CAN: statusListSchema,
  })
  .openapi('Transitions', { description: 'For each status, the statuses that the user may set' });
export type Transitions = z.infer<typeof transitionsSchema>;

export const workOrderSummarySchema = z
  .object({
    id: z.uuid(),
    wonum: z.string(),
    description: z.string(),
    status: statusSchema,
    priority: prioritySchema,
    workType: workTypeSchema,
    assetnum: z.string().nullable(),
    assetDescription: z.string().nullable(),
    location: z.string().nullable(),
    locationDescription: z.string().nullable(),
    parentWoId: z.uuid().nullable(),
    parentWonum: z.string().nullable(),
    assignedTo: z.string().nullable(),
    assignedToName: z.string().nullable(),
    reportedAt: instantSchema,
    dueDate: dateSchema.nullable(),
    dueTime: z.string().nullable().describe('Site-local HH:mm'),
    scheduledDate: dateSchema.nullable(),
    estimatedHours: z.number().nullable(),
    finishedAt: instantSchema.nullable(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    rowstamp: z.string(),
  })
  .openapi('WorkOrderSummary');
export type WorkOrderSummary = z.infer<typeof workOrderSummarySchema>;

const taskSchema = z
  .object({ taskId: z.int(), description: z.string(), status: statusSchema })
  .openapi('Task', { description: 'A task is done when its status is COMP' });

const safetyItemSchema = z
  .object({ type: z.enum(safetyItemType.enumValues), text: z.string() })
  .openapi('SafetyItem');

const laborEntrySchema = z
  .object({
    localId: z.uuid(),
    laborCode: z.string(),
    laborName: z.string(),
    hours: z.number(),
    startAt: instantSchema,
  })
  .openapi('LaborEntry');

const failureReportSchema = z
  .object({
    problemCode: z.string().nullable(),
    causeCode: z.string().nullable(),
    remedyCode: z.string().nullable(),
  })
  .openapi('FailureReport');

export const workOrderSchema = z
  .object({
    ...workOrderSummarySchema.shape,
    ...versionShape,
    longDescription: z.string().nullable(),
    startedAt: instantSchema.nullable(),
    failureReport: failureReportSchema,
    tasks: z.array(taskSchema),
    safetyItems: z.array(safetyItemSchema),
    labor: z.array(laborEntrySchema),
    materials: z.array(materialSchema),
    plannedMaterials: z.array(plannedMaterialSchema),
    attachments: z.array(attachmentSchema),
    transitions: transitionsSchema,
    history: z.array(createHistoryEntrySchema(statusSchema).openapi('HistoryEntry')),
  })
  .openapi('WorkOrder');
export type WorkOrder = z.infer<typeof workOrderSchema>;

const sortSchema = z.enum(['priority', 'due', 'newest']).openapi('WorkOrderSort');
export type WorkOrderSort = z.infer<typeof sortSchema>;

export const workOrderQuerySchema = searchQuerySchema
  .extend({
    status: createCommaListSchema(statusSchema),
    priority: createCommaListSchema(z.coerce.number().pipe(prioritySchema)),
    workType: createCommaListSchema(workTypeSchema),
    mine: booleanParamSchema,
    assignedTo: codeSchema,
    unassigned: booleanParamSchema,
    assetnum: codeSchema,
    location: codeSchema,
    parentWoId: idSchema,
    dueFrom: dateSchema,
    dueTo: dateSchema,
    finishedFrom: utcInstantSchema,
    finishedTo: utcInstantSchema,
    sort: sortSchema,
    exactCount: booleanParamSchema.describe(
      'Without it, a search for a short or common term among more than 100,000 work orders has no totalCount',
    ),
  })
  .partial();
export type WorkOrderQuery = z.infer<typeof workOrderQuerySchema>;
