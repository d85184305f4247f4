import { z } from '@hono/zod-openapi';
import { round } from 'es-toolkit';

import { codeSchema } from '../../../http/schemas.js';

const MAX_QUANTITY = 999_999;
const FLOATING_POINT_TOLERANCE = 1e-9;

export const countedQuantitySchema = z
  .number()
  .min(0, 'Must not be negative.')
  .max(MAX_QUANTITY, `Must be at most ${MAX_QUANTITY}.`)
  .refine(
    (qty) => Math.abs(qty - round(qty, 2)) < FLOATING_POINT_TOLERANCE,
    'Must have at most two decimals.',
  )
  .overwrite((qty) => round(qty, 2));

export const quantitySchema = countedQuantitySchema.positive('Must be more than 0.');

export const movedItemShape = { itemnum: codeSchema, qty: quantitySchema };

export const sourceShape = { fromStoreroom: codeSchema, fromBin: codeSchema };

export const destinationShape = {
  toStoreroom: codeSchema,
  toBin: codeSchema.regex(/^[^|]*$/, 'Must not contain "|".').describe('Created if it is new'),
};
