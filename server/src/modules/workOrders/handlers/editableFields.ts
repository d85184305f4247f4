import { z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';

import { assets, locations } from '../../../database/schema/assets.js';
import { codeSchema, createTextSchema, dateSchema } from '../../../http/schemas.js';
import type { UserContext } from '../../auth/sessionUser.js';
import { BusinessRuleError } from '../../sync/errors.js';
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

/** Returns `undefined` without an `assetnum`, and rejects one that the site does not have. */
export async function loadAsset(
  { database, user }: UserContext,
  assetnum: string | null | undefined,
): Promise<typeof assets.$inferSelect | undefined> {
  if (!assetnum) return undefined;
  const [row] = await database
    .select()
    .from(assets)
    .where(and(eq(assets.siteId, user.siteId), eq(assets.assetnum, assetnum)));
  if (!row) throw new BusinessRuleError('notFound', `Asset ${assetnum} was not found.`);
  return row;
}

/** Returns `undefined` without a `location`, and rejects one that the site does not have. */
export async function loadLocation(
  { database, user }: UserContext,
  location: string | null | undefined,
): Promise<typeof locations.$inferSelect | undefined> {
  if (!location) return undefined;
  const [row] = await database
    .select()
    .from(locations)
    .where(and(eq(locations.siteId, user.siteId), eq(locations.location, location)));
  if (!row) throw new BusinessRuleError('notFound', `Location ${location} was not found.`);
  return row;
}
