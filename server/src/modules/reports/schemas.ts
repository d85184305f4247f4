import { z } from '@hono/zod-openapi';

import { booleanParamSchema, codeSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { prioritySchema } from '../workOrders/schemas.js';

const paperSizeSchema = z.enum(['LETTER', 'A4']);
export type PaperSize = z.infer<typeof paperSizeSchema>;

const periodSchema = z
  .string()
  .transform((text): unknown => text.split('/'))
  .pipe(z.tuple([dateSchema, dateSchema]))
  .refine(([from, to]) => from <= to, 'The last day must not be before the first.')
  .openapi({
    type: 'string',
    description: "The first and last day, in the site's time zone",
    example: '2027-01-01/2027-01-31',
  });
export type Period = z.infer<typeof periodSchema>;

export const reportQuerySchema = z
  .object({
    woId: idSchema,
    period: periodSchema,
    person: codeSchema,
    priority: z.coerce.number().pipe(prioritySchema),
    assetnum: codeSchema,
    location: codeSchema.describe('Includes the locations under it'),
    routeId: codeSchema,
    storeroom: codeSchema,
    binPrefix: codeSchema,
    overdueOnly: booleanParamSchema,
    lowStockOnly: booleanParamSchema,
    differencesOnly: booleanParamSchema,
    paperSize: paperSizeSchema,
  })
  .partial();
export type ReportQuery = z.infer<typeof reportQuerySchema>;

const parameterSchema = z
  .object({
    name: reportQuerySchema.keyof(),
    type: z.enum(['workOrder', 'asset', 'location', 'route', 'period', 'choice', 'text', 'flag']),
    label: z.string(),
    isRequired: z.boolean(),
    placeholder: z.string().optional().describe('What the report covers without a value'),
    defaultValue: z.string().optional(),
    options: z.array(z.object({ value: z.string(), label: z.string() })).optional(),
  })
  .openapi('ReportParameter');
export type ReportParameter = z.infer<typeof parameterSchema>;

export const reportSchema = z
  .object({
    reportId: z.string(),
    name: z.string(),
    description: z.string(),
    app: z.enum(['workorders', 'inventory', 'assets']),
    parameters: z.array(parameterSchema),
  })
  .openapi('Report');
export type Report = z.infer<typeof reportSchema>;
