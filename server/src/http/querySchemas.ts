import { z } from '@hono/zod-openapi';

import { pageQuerySchema } from './paging.js';
import { createTextSchema } from './schemas.js';

export const searchQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(200).optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** A parameter or form field is text, and `Number('')` is 0, which would be a valid coordinate. */
function createDegreesSchema(maxDegrees: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1)
    .pipe(z.coerce.number<string>().min(-maxDegrees).max(maxDegrees))
    .openapi({ type: 'number' });
}

export const latitudeParamSchema = createDegreesSchema(90);
export const longitudeParamSchema = createDegreesSchema(180);
