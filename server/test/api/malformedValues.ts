import fc from 'fast-check';

import type { InputField, JsonSchema } from './openApi.js';
import { KEYS } from './siteRecords.js';

const NUMBERS = [0, -1, 0.001, 1.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e21, 1e308, -1e308];
// prettier-ignore
const TEXTS = ['', ' ', '\0', 'a\0b', '\ud800', "'; --", '%_\\', '{"}', '|', ':', ',', '__proto__', 'NaN', '1e999', '9'.repeat(30)];
const DATES = ['0000-01-01', '0001-01-01', '0099-12-31', '2023-02-29', '9999-12-31'];
const TIMES = ['00:00:00', '23:59:59.999999999', '24:00'];
const UTC_OFFSETS = ['Z', '+23:59', '-23:59'];

const text = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const date = fc.constantFrom(...DATES);
const time = fc.constantFrom(...TIMES);
const instant = fc
  .tuple(date, fc.constant('T'), time, fc.constantFrom(...UTC_OFFSETS))
  .map((parts) => parts.join(''));
/** The key of an existing record, usually one of another type. */
const recordKey = fc.constantFrom(...Object.values(KEYS));
const cursor = fc
  .record({
    isBackward: fc.boolean(),
    boundary: fc.array(fc.oneof(text, instant, recordKey), { maxLength: 4 }),
  })
  .map((value) => Buffer.from(JSON.stringify(value)).toString('base64url'));
const anyType = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, 1e308),
  text,
  fc.jsonValue(),
);

const VALUES_BY_FORMAT: Record<string, fc.Arbitrary<unknown>> = {
  date,
  time,
  'date-time': instant,
  uuid: fc.oneof(recordKey, fc.uuid()),
  binary: fc
    .tuple(fc.constantFrom('', '%PDF-', 'PK\x03\x04', 'RIFF', 'II*\0'), text)
    .map(([content, name]) => new File([content], name)),
};

/** Values of the declared type, which are the ones that can pass validation and reach a query. */
function createExtremeValue(schema: JsonSchema): fc.Arbitrary<unknown> {
  const { minimum = 0, maximum = 0, maxLength = 10_000 } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch ([schema.type].flat()[0] ?? 'object') {
    case 'integer':
    case 'number':
      return fc.constantFrom(...NUMBERS, minimum, maximum, maximum + 1);
    case 'boolean':
      return fc.boolean();
    case 'string': {
      const longText = fc.constantFrom('\u4e2d'.repeat(maxLength), 'x'.repeat(maxLength + 1));
      return VALUES_BY_FORMAT[schema.format ?? ''] ?? fc.oneof(text, text, recordKey, longText);
    }
    default:
      return anyType;
  }
}

export function createMalformedValue({ path, schema }: InputField) {
  const extremeValue = path.at(-1) === 'cursor' ? cursor : createExtremeValue(schema);
  return fc.oneof({ weight: 3, arbitrary: extremeValue }, { weight: 1, arbitrary: anyType });
}
