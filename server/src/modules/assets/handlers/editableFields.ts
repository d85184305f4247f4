import { z } from '@hono/zod-openapi';

import {
  codeSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../../http/schemas.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { operatingStatusSchema } from '../schemas.js';

/** The fields that both an asset and a location let a user change. */
export const editableFieldsSchema = z.strictObject({
  description: createTextSchema(200).trim().min(1),
  barcode: codeSchema.nullable(),
  status: operatingStatusSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
});

export function assertCompletePosition({ lat, lon }: Record<'lat' | 'lon', number | null>): void {
  if ((lat === null) !== (lon === null)) {
    throw new BusinessRuleError('invalidPosition', 'A position needs a latitude and a longitude.');
  }
}
