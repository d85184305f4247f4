import { z } from '@hono/zod-openapi';

import { createCommaListSchema, createTextSchema } from '../../http/schemas.js';

const recordMatchSchema = z.object({
  type: z.enum(['workOrder', 'asset', 'location', 'item']),
  id: z.string(),
  code: z.string().describe('The number of the record, also when its bar code matched'),
  description: z.string(),
});

const binMatchSchema = z.object({
  type: z.literal('bin'),
  storeroom: z.string(),
  code: z.string().describe('The bin'),
  description: z.string().describe('The name of the storeroom'),
});

const codeMatchSchema = z.union([recordMatchSchema, binMatchSchema]).openapi('CodeMatch');
export type CodeMatch = z.infer<typeof codeMatchSchema>;

export const MATCH_TYPES = [...recordMatchSchema.shape.type.options, 'bin'] as const;

export const lookupQuerySchema = z.object({
  code: createTextSchema(250).trim().min(1),
  types: createCommaListSchema(z.enum(MATCH_TYPES)).optional(),
});
export type LookupQuery = z.infer<typeof lookupQuerySchema>;

export const lookupResultSchema = z.object({ matches: z.array(codeMatchSchema) });
