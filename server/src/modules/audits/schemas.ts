import { z } from '@hono/zod-openapi';

import { searchQuerySchema } from '../../http/querySchemas.js';
import { codeSchema, instantSchema } from '../../http/schemas.js';
import { auditOutcomeSchema } from '../assets/schemas.js';

export const auditSummarySchema = z
  .object({
    id: z.uuid(),
    location: z.string(),
    locationDescription: z.string(),
    auditorName: z.string().nullable(),
    finishedAt: instantSchema,
    foundCount: z.int(),
    movedCount: z.int(),
    missingCount: z.int(),
  })
  .openapi('AuditSummary');
export type AuditSummary = z.infer<typeof auditSummarySchema>;

const resultSchema = z
  .object({ assetnum: z.string(), description: z.string(), outcome: auditOutcomeSchema })
  .openapi('AuditResult');

export const auditSchema = z
  .object({
    ...auditSummarySchema.shape,
    recordVersion: z.string(),
    startedAt: instantSchema,
    results: z.array(resultSchema),
    unknownTags: z.array(z.string()),
    note: z.string().nullable(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
  })
  .openapi('Audit');
export type Audit = z.infer<typeof auditSchema>;

export const auditQuerySchema = searchQuerySchema.extend({ location: codeSchema.optional() });
export type AuditQuery = z.infer<typeof auditQuerySchema>;
