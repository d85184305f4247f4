import { z } from '@hono/zod-openapi';
import { pascalCase } from 'es-toolkit';

import { codeSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { syncRecordSchema, transactionHandlers } from '../registry.js';

/** The fields that transactions of every kind have. */
export const transactionHeaderSchema = z.object({
  localId: idSchema,
  kind: codeSchema,
  createdAt: instantSchema,
});

export function createTransactionSchema(): z.ZodType {
  const [first, ...rest] = transactionHandlers.map(({ kind, payloadSchema }) =>
    transactionHeaderSchema
      .extend({ kind: z.literal(kind), payload: payloadSchema })
      .openapi(`${pascalCase(kind)}Transaction`),
  );
  if (!first) throw new Error('transactionHandlers is empty');
  return z.discriminatedUnion('kind', [first, ...rest]);
}

// Documented as `Transaction`, but the route checks only `localId`. The rest is validated item by
// item, so that the rejection names the invalid one.
const uncheckedTransactionSchema = z
  .looseObject({ localId: z.string().max(100) })
  .openapi({ type: 'object', anyOf: [{ $ref: '#/components/schemas/Transaction' }] });
export type UncheckedTransaction = z.infer<typeof uncheckedTransactionSchema>;

export const syncRequestSchema = z
  .object({
    batchId: idSchema,
    deviceId: codeSchema.nullish(),
    transactions: z.array(uncheckedTransactionSchema),
  })
  .openapi('SyncRequest');
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncSuccessSchema = z
  .object({ ok: z.literal(true), records: z.array(syncRecordSchema) })
  .openapi('SyncSuccess');
export type SyncSuccess = z.infer<typeof syncSuccessSchema>;

const syncErrorSchema = z
  .object({
    localId: z.string(),
    code: z.string(),
    message: z.string(),
    currentRecord: z.union([syncRecordSchema, z.null()]).describe('Set for a conflict'),
  })
  .openapi('SyncError');

export const syncRejectionSchema = z
  .object({ ok: z.literal(false), firstError: syncErrorSchema })
  .openapi('SyncRejection');
export type SyncRejection = z.infer<typeof syncRejectionSchema>;

export const syncResolutionSchema = z
  .union([syncSuccessSchema, z.object({ ok: z.literal(false) })])
  .openapi('SyncResolution');
export type SyncResolution = z.infer<typeof syncResolutionSchema>;
