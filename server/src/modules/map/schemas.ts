import { z } from '@hono/zod-openapi';

import { latitudeParamSchema, longitudeParamSchema } from '../../http/querySchemas.js';
import { createCommaListSchema } from '../../http/schemas.js';

const layerSchema = z.enum(['workOrder', 'asset', 'location']).openapi('MapLayer');
export type MapLayer = z.infer<typeof layerSchema>;

export const mapRecordSchema = z
  .object({
    layer: layerSchema,
    id: z.string(),
    code: z.string().describe('The wonum, assetnum or location'),
    description: z.string(),
    lat: z.number(),
    lon: z.number(),
  })
  .openapi('MapRecord');
export type MapRecord = z.infer<typeof mapRecordSchema>;

const boundsSchema = z
  .object({ south: z.number(), north: z.number(), west: z.number(), east: z.number() })
  .openapi('MapBounds');
export type MapBounds = z.infer<typeof boundsSchema>;

export const mapCellSchema = z
  .object({
    layer: layerSchema,
    count: z.int(),
    bounds: boundsSchema,
    record: z.union([mapRecordSchema, z.null()]).describe('Set when count is 1'),
  })
  .openapi('MapCell', { description: 'The records of one layer in one square of a grid' });
export type MapCell = z.infer<typeof mapCellSchema>;

export const viewportQuerySchema = z.object({
  layers: createCommaListSchema(layerSchema),
  south: latitudeParamSchema,
  north: latitudeParamSchema,
  west: longitudeParamSchema,
  east: longitudeParamSchema,
});
export type ViewportQuery = z.infer<typeof viewportQuerySchema>;

export const nearestQuerySchema = viewportQuerySchema.extend({
  lat: latitudeParamSchema,
  lon: longitudeParamSchema,
});
export type NearestQuery = z.infer<typeof nearestQuerySchema>;
