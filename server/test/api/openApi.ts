import { createApiRouter } from '../../src/app.js';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

interface Operation {
  parameters?: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

/** One value of a `RequestInput` or of a transaction. */
export interface InputField {
  path: (string | number)[];
  schema: JsonSchema;
}

const { paths, components } = createApiRouter().getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Keyway', version: 'test' },
}) as unknown as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
};

/** Follows references, and takes the first member of a union. */
function resolveSchema(schema: JsonSchema): JsonSchema {
  const target = schema.$ref
    ? components.schemas[schema.$ref.split('/').at(-1)!]
    : (schema.anyOf ?? schema.oneOf)?.[0];
  return target ? resolveSchema(target) : schema;
}

function listFields(unresolvedSchema: JsonSchema, path: InputField['path']): InputField[] {
  const schema = resolveSchema(unresolvedSchema);
  return [
    ...(path.length > 0 ? [{ path, schema }] : []),
    ...(schema.items ? listFields(schema.items, [...path, 0]) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      listFields(property, [...path, name]),
    ),
  ];
}

function listOperationFields({ parameters = [], requestBody }: Operation) {
  return [
    ...parameters.map((parameter) => ({
      path: [parameter.in, parameter.name],
      schema: resolveSchema(parameter.schema.items ?? parameter.schema),
    })),
    ...Object.entries(requestBody?.content ?? {}).flatMap(([contentType, { schema }]) =>
      listFields(schema, [contentType === 'application/json' ? 'json' : 'form']),
    ),
  ];
}

/** The parameters and body fields of each route, at any depth. */
export const FIELDS_BY_ROUTE = new Map<string, InputField[]>(
  Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, operation]) =>
        [`${method.toUpperCase()} ${path}`, listOperationFields(operation)] as const,
    ),
  ),
);

/** The fields of each transaction kind, at any depth. */
export const FIELDS_BY_KIND = new Map(
  components.schemas
    .Transaction!.oneOf!.map(resolveSchema)
    .map((schema) => [String(schema.properties!.kind!.enum![0]), listFields(schema, [])]),
);
