import { z } from '@hono/zod-openapi';

import { questionType, stopStatus } from '../../database/schema/routes.js';
import {
  codeSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.js';

export const seqSchema = z.int32();

export const positionStampShape = {
  lat: latitudeSchema.nullish(),
  lon: longitudeSchema.nullish(),
};

/** `routeId` lets a device find the route from the payload alone. */
export const inspectionPayloadSchema = z.object({ inspectionId: idSchema, routeId: codeSchema });

const questionShape = {
  questionId: z.int(),
  type: z.enum(questionType.enumValues),
  text: z.string(),
  unit: z.string().nullable(),
};

const questionSchema = z
  .object({
    ...questionShape,
    isRequired: z.boolean(),
    min: z.number().nullable(),
    max: z.number().nullable(),
    choices: z.array(z.string()).nullable(),
    failingChoices: z.array(z.string()).nullable(),
  })
  .openapi('RouteQuestion');
export type Question = z.infer<typeof questionSchema>;

const stopShape = {
  seq: z.int(),
  assetnum: z.string().nullable(),
  location: z.string().nullable(),
  description: z.string().describe('Of the asset, or of the location at a stop without an asset'),
};

const routeStopSchema = z
  .object({
    ...stopShape,
    locationDescription: z.string().nullable(),
    barcode: z.string().nullable(),
    meterNames: z.array(z.string()).nullable().describe('null for every meter of the asset'),
    questions: z.array(questionSchema),
  })
  .openapi('RouteStop');

export const routeSchema = z
  .object({
    id: z.string().describe('The routeId'),
    recordVersion: z.string(),
    routeId: z.string(),
    description: z.string(),
    instructions: z.string().nullable(),
    intervalDays: z.int().nullable(),
    lastFinishedAt: instantSchema.nullable(),
    stops: z.array(routeStopSchema),
  })
  .openapi('Route');
export type Route = z.infer<typeof routeSchema>;

const answerSchema = z
  .object({
    ...questionShape,
    value: z.string(),
    note: z.string().nullable(),
    isFailed: z.boolean(),
  })
  .openapi('InspectionAnswer');
export type Answer = z.infer<typeof answerSchema>;

const inspectionReadingSchema = z
  .object({
    meterName: z.string(),
    description: z.string(),
    unit: z.string().nullable(),
    value: z.string(),
    isOutOfRange: z.boolean(),
  })
  .openapi('InspectionReading');

const inspectionStopSchema = z
  .object({
    ...stopShape,
    status: z.enum(stopStatus.enumValues),
    recordedAt: instantSchema.nullable(),
    skipReason: z.string().nullable(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    answers: z.array(answerSchema),
    readings: z.array(inspectionReadingSchema).describe('In the order in which they were saved'),
  })
  .openapi('InspectionStop');

export const inspectionSchema = z
  .object({
    id: z.uuid(),
    recordVersion: z.string(),
    routeId: z.string(),
    routeDescription: z.string(),
    performedBy: z.string(),
    performedByName: z.string(),
    startedAt: instantSchema,
    finishedAt: instantSchema.nullable(),
    stops: z.array(inspectionStopSchema),
  })
  .openapi('Inspection', { description: 'One run of a route' });
export type Inspection = z.infer<typeof inspectionSchema>;
