import { z } from '@hono/zod-openapi';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

type JsonResponse<Schema> = JsonContent<Schema> & { description: string };

const apiErrorSchema = z.object({ code: z.string(), message: z.string() }).openapi('ApiError');

export function describeBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonResponse<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

/** Describes a route that answers 200 with `schema`, and any other status with an `ApiError`. */
export function describeResponses<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): { 200: JsonResponse<Schema>; default: JsonResponse<typeof apiErrorSchema> } {
  return {
    200: describeResponse(schema, description),
    default: describeResponse(apiErrorSchema, 'The request failed'),
  };
}

/** Returns the first issue of `error` as "field: message". */
export function describeValidationError({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

/** Input text that PostgreSQL can store: NUL is refused, and an unpaired surrogate is replaced. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Must not contain a NUL character.')
    .overwrite((text) => text.replace(/\p{Surrogate}/gu, '\uFFFD'));
}

/** A query parameter that takes several values, as in `status=APPR,INPRG`. */
export function createCommaListSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Value[], string> {
  return z
    .string()
    .transform((text): unknown[] => text.split(','))
    .pipe(z.array(valueSchema))
    .openapi({ type: 'string', description: 'Comma-separated values' });
}

/** A natural key, such as `assetnum`. */
export const codeSchema = createTextSchema(100).min(1);

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** PostgreSQL has no year 0. */
const hasValidYear = (isoText: string): boolean => !isoText.startsWith('0000');

export const dateSchema = z.iso.date().refine(hasValidYear, 'Invalid year');

/** An instant that a query can use as it is. PostgreSQL refuses the largest offsets. */
export const utcInstantSchema = z.iso.datetime().refine(hasValidYear, 'Invalid year');

export const instantSchema = z.iso.datetime({ offset: true });

export const booleanParamSchema = z.stringbool().openapi({ type: 'boolean' });

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);
