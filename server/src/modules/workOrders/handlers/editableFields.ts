import { z } from '@hono/zod-openapi';
import { compact } from 'es-toolkit';

import { codeSchema, createTextSchema, dateSchema } from '../../../http/schemas.js';
import { assetLock, locationLock } from '../../assets/handlers/locks.js';
import type { LockRequest } from '../../sync/LockedRows.js';
import { prioritySchema, workTypeSchema } from '../schemas.js';

/** The fields that both `workOrder.create` and `workOrder.update` set. */
export const editableFieldsSchema = z.object({
  description: createTextSchema(200).regex(/\S/, 'Must not be blank.'),
  priority: prioritySchema,
  longDescription: createTextSchema(10_000).nullish(),
  workType: workTypeSchema.optional(),
  assetnum: codeSchema.nullish(),
  location: codeSchema.nullish(),
  dueDate: dateSchema.nullish(),
  estimatedHours: z.number().min(0).max(10_000).nullish(),
});

interface AssetKeys {
  assetnum?: string | null;
  location?: string | null;
}

export function getAssetLocks({ assetnum, location }: AssetKeys): LockRequest[] {
  return compact([
    assetnum ? { lock: assetLock, key: assetnum } : null,
    location ? { lock: locationLock, key: location } : null,
  ]);
}
