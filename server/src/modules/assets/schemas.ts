import { z } from '@hono/zod-openapi';

import { ATTRIBUTE_TYPES, auditOutcome, OPERATING_STATUSES } from '../../database/schema/assets.js';
import { searchQuerySchema } from '../../http/querySchemas.js';
import {
  booleanParamSchema,
  codeSchema,
  createCommaListSchema,
  createTextSchema,
  dateSchema,
  instantSchema,
} from '../../http/schemas.js';
import { attachmentSchema } from '../attachments/schemas.js';
import { createHistoryEntrySchema } from '../records/history.js';
import { versionShape } from '../records/versionFields.js';

export const operatingStatusSchema = z.enum(OPERATING_STATUSES).openapi('OperatingStatus');

export const auditOutcomeSchema = z.enum(auditOutcome.enumValues).openapi('AuditOutcome');
export type AuditOutcome = z.infer<typeof auditOutcomeSchema>;

export const attributeSchema = z
  .object({ name: createTextSchema(100).min(1), value: createTextSchema(200).min(1) })
  .openapi('AssetAttribute');
export type Attribute = z.infer<typeof attributeSchema>;

const summaryShape = {
  description: z.string(),
  barcode: z.string().nullable(),
  status: operatingStatusSchema,
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  rowstamp: z.string(),
};

const detailShape = {
  ...versionShape,
  attachments: z.array(attachmentSchema),
  history: z.array(createHistoryEntrySchema(auditOutcomeSchema).openapi('AssetHistoryEntry')),
};

export const assetSummarySchema = z
  .object({
    id: z.string().describe('Equals assetnum'),
    assetnum: z.string(),
    ...summaryShape,
    location: z.string().nullable(),
    locationDescription: z.string().nullable(),
    parentAssetnum: z.string().nullable(),
    serialNumber: z.string().nullable(),
    classification: z.string().nullable(),
    missingSince: instantSchema.nullable().describe('The first audit that missed the asset'),
  })
  .openapi('AssetSummary');
export type AssetSummary = z.infer<typeof assetSummarySchema>;

const moveSchema = z
  .object({
    localId: z.uuid().describe('The history entry that has the user and the time'),
    fromLocation: z.string().nullable(),
    fromDescription: z.string().nullable(),
    toLocation: z.string(),
    toDescription: z.string(),
  })
  .openapi('AssetMove');

export const assetSchema = z
  .object({
    ...assetSummarySchema.shape,
    ...detailShape,
    manufacturer: z.string().nullable(),
    model: z.string().nullable(),
    attributes: z.array(attributeSchema),
    moves: z.array(moveSchema),
  })
  .openapi('Asset');
export type Asset = z.infer<typeof assetSchema>;

export const locationSummarySchema = z
  .object({
    id: z.string().describe('Equals location'),
    location: z.string(),
    ...summaryShape,
    parentLocation: z.string().nullable(),
    parentDescription: z.string().nullable(),
    childCount: z.int(),
    assetCount: z.int(),
    lastAuditedAt: instantSchema.nullable(),
    auditDueDate: dateSchema,
  })
  .openapi('LocationSummary');
export type LocationSummary = z.infer<typeof locationSummarySchema>;

export const locationSchema = z
  .object({ ...locationSummarySchema.shape, ...detailShape })
  .openapi('Location');
export type Location = z.infer<typeof locationSchema>;

const attributeDefinitionSchema = z
  .object({
    name: z.string(),
    type: z.enum(ATTRIBUTE_TYPES),
    unit: z.string().nullable(),
    domainValues: z.array(z.string()),
  })
  .openapi('AttributeDefinition');

export const classificationSchema = z
  .object({
    id: z.string(),
    recordVersion: z.string(),
    description: z.string(),
    attributes: z.array(attributeDefinitionSchema),
  })
  .openapi('Classification');
export type Classification = z.infer<typeof classificationSchema>;

const statusListSchema = createCommaListSchema(operatingStatusSchema);

export const assetQuerySchema = searchQuerySchema
  .extend({
    status: statusListSchema,
    location: codeSchema,
    parentAssetnum: codeSchema,
    missing: booleanParamSchema,
  })
  .partial();
export type AssetQuery = z.infer<typeof assetQuerySchema>;

export const locationQuerySchema = searchQuerySchema
  .extend({
    status: statusListSchema,
    parentLocation: codeSchema,
    root: booleanParamSchema,
    hasAssets: booleanParamSchema,
    auditDueBy: dateSchema,
    sort: z.enum(['location', 'auditDue']).openapi('LocationSort'),
  })
  .partial();
export type LocationQuery = z.infer<typeof locationQuerySchema>;
