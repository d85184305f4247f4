import { z } from '@hono/zod-openapi';

import { meterType } from '../../database/schema/meters.js';
import { instantSchema } from '../../http/schemas.js';

const readingSchema = z
  .object({
    localId: z.uuid(),
    value: z.string(),
    readAt: instantSchema,
    readBy: z.string().nullable().describe('The username; null for an imported reading'),
    readByName: z.string().nullable(),
    isRollover: z.boolean(),
    isOutOfRange: z.boolean(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
  })
  .openapi('MeterReading');

export const meterSchema = z
  .object({
    id: z.string().describe('assetnum and meterName, joined by a colon'),
    recordVersion: z.string(),
    assetnum: z.string(),
    meterName: z.string(),
    description: z.string(),
    type: z.enum(meterType.enumValues),
    unit: z.string().nullable(),
    min: z.number().nullable(),
    max: z.number().nullable(),
    rolloverValue: z.number().nullable(),
    domainValues: z.array(z.string()).nullable(),
    lastReading: z.string().nullable(),
    readings: z
      .array(readingSchema)
      .describe('The 30 latest readings that are not voided, oldest first'),
  })
  .openapi('Meter');
export type Meter = z.infer<typeof meterSchema>;
