import { z } from '@hono/zod-openapi';

import { failureCodes, failureCodeType } from '../../database/schema/workOrders.js';
import type { UserContext } from '../auth/sessionUser.js';

export const failureCodeSchema = z
  .object({ type: z.enum(failureCodeType.enumValues), code: z.string(), description: z.string() })
  .openapi('FailureCode');

export async function loadFailureCodes({
  database,
}: UserContext): Promise<z.infer<typeof failureCodeSchema>[]> {
  return database
    .select()
    .from(failureCodes)
    .orderBy(failureCodes.type, failureCodes.description, failureCodes.code);
}
