import { cloneDeepWith } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createMalformedValue } from '../../test/api/malformedValues.js';
import { FIELDS_BY_KIND, FIELDS_BY_ROUTE, type InputField } from '../../test/api/openApi.js';
import { ROUTE_CASES } from '../../test/api/routeCases.js';
import { sendRequest } from '../../test/api/sendRequest.js';
import { createSiteRecords, KEYS } from '../../test/api/siteRecords.js';
import { TRANSACTION_CASES } from '../../test/api/transactionCases.js';
import { applyAndRollBack } from '../../test/applyAndRollBack.js';
import { buildTransaction } from '../../test/sync.js';

// Set these variables for a longer search than the one that every test run makes.
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.PROPERTY_RUNS_PER_FIELD ?? 2);
const NESTED_ARRAYS = '['.repeat(5000) + ']'.repeat(5000);

function copyValue<Value>(value: Value) {
  return cloneDeepWith(value, (child) => (child instanceof File ? child : undefined));
}

/** Calls `check` with copies of `validInput` in which one or two of `fields` are malformed. */
function checkMalformedInputs<Input extends object>(
  validInput: Input,
  fields: InputField[],
  check: (input: Input) => Promise<void>,
) {
  const replacement = fc.oneof(
    ...fields.map((field) => fc.tuple(fc.constant(field.path), createMalformedValue(field))),
  );
  const replacements = fc.array(replacement, { minLength: 1, maxLength: 2 });
  const property = fc.asyncProperty(replacements, (entries) => {
    const input = copyValue(validInput);
    for (const [path, value] of entries) set(input, path, copyValue(value));
    return check(input);
  });
  return fc.assert(property, {
    seed: SEED,
    numRuns: fields.length * RUNS_PER_FIELD,
    unbiased: true,
  });
}

const routeCases = ROUTE_CASES.map((routeCase) => ({
  ...routeCase,
  fields: FIELDS_BY_ROUTE.get(routeCase.route) ?? [],
}));

it.each(routeCases.filter(({ fields }) => fields.length > 0))(
  '$route answers malformed fields without a server error',
  async ({ route, input, fields }) => {
    const supervisor = await createSiteRecords();

    await checkMalformedInputs(input, fields, async (malformedInput) => {
      const { status, text } = await sendRequest(supervisor, route, malformedInput);

      expect(status).toBeLessThan(500);
      expect(text).not.toContain('internalError');
    });
  },
);

it.each(TRANSACTION_CASES)(
  '$kind applies or rejects malformed fields without a server error',
  async ({ kind, payload }) => {
    const supervisor = await createSiteRecords();
    // The route validates `localId`, and the test of POST /sync covers it.
    const fields = FIELDS_BY_KIND.get(kind)!.filter(({ path }) => path[0] !== 'localId');

    await checkMalformedInputs(buildTransaction(kind, payload), fields, async (transaction) => {
      const response = await applyAndRollBack(supervisor, [transaction]);

      expect(response).not.toHaveProperty('firstError.code', 'internalError');
    });
  },
);

describe.each(routeCases.filter(({ input }) => input.json ?? input.form))(
  '$route',
  ({ route, input }) => {
    it.each([
      ['an empty body', 'application/json', ''],
      ['truncated JSON', 'application/json', '{"a":'],
      ['deeply nested JSON', 'application/json', NESTED_ARRAYS],
      ['another content type', 'text/plain', '{}'],
      ['a truncated form', 'multipart/form-data; boundary=a', '--a\r\nContent-'],
    ])('refuses %s', async (_name, contentType, body) => {
      const supervisor = await createSiteRecords();

      const response = await sendRequest(supervisor, route, {
        ...input,
        raw: { contentType, body },
      });

      expect(response.text).toContain('invalidRequest');
    });
  },
);

it('rejects a transaction with a deeply nested payload', async () => {
  const note = buildTransaction('note.create', { woId: KEYS.woId, text: 'Dry', extra: 'NESTED' });
  const batch = JSON.stringify({ batchId: crypto.randomUUID(), transactions: [note] });
  const raw = { contentType: 'application/json', body: batch.replace('"NESTED"', NESTED_ARRAYS) };

  const response = await sendRequest(await createSiteRecords(), 'POST /sync', { raw });

  expect(JSON.parse(response.text).firstError.code).toBe('invalidPayload');
});

it.each(['POST /sync', 'POST /offline/{dataset}/records'])(
  '%s refuses more than 200,000 array items before validating them',
  async (route) => {
    const json = { records: Array(1000).fill(Array(200).fill(0)) };

    const response = await sendRequest(await createSiteRecords(), route, {
      path: { dataset: 'assets' },
      json,
    });

    expect(response.status).toBe(413);
  },
);
