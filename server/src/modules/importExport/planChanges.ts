import { isEqual, isNil } from 'es-toolkit';

import type { ImportContext } from './context.js';
import { normalizeText } from './files/table.js';
import { getKeyFieldNames } from './importType.js';
import type { Change, Field, ImportType, Row } from './importType.js';
import type { ParsedRow } from './parseRows.js';
import { normalizeCode } from './values/text.js';

export interface ImportInput {
  type: ImportType;
  parsedRows: ParsedRow[];
  storedRows: Row[];
  defaults: Row;
}

export interface ImportPlan {
  changes: Change[];
  deletedRows: Row[];
  /** The stored rows that the file does not list. */
  omittedRows: Row[];
}

/** Returns `value` as a file would hold it, since the app may store text that a file trims. */
function normalizeValue(value: unknown): unknown {
  return typeof value === 'string' ? normalizeText(value) || null : (value ?? null);
}

function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || isEqual(normalizeValue(first), normalizeValue(second));
}

function getDefaultValue(context: ImportContext, { defaultValue }: Field, values: Row): unknown {
  return typeof defaultValue === 'function' ? defaultValue(values, context) : defaultValue;
}

/** Applies the row's values to `storedRow`. A default fills only what would stay empty. */
function mergeRow(
  context: ImportContext,
  { type, defaults }: ImportInput,
  { line, values }: ParsedRow,
  storedRow: Row | undefined,
): Row | undefined {
  const { report } = context;
  const row = { ...storedRow };
  let isComplete = true;
  for (const [name, field] of Object.entries(type.fields)) {
    if (field.isKey && storedRow) continue;
    const isCleared = values[name] === null && field.defaultValue === undefined;
    const storedValue = isCleared ? null : storedRow?.[name];
    row[name] =
      values[name] ??
      storedValue ??
      defaults[name] ??
      getDefaultValue(context, field, values) ??
      null;

    if (row[name] === null && (field.isKey || field.isRequired)) {
      const advice = report.headersByField.has(name) ? 'Fill it in' : `Add --map ${name}=<column>`;
      report.addProblem(
        line,
        name,
        `A value is required. ${advice}, or add --default ${name}=<value>.`,
      );
      isComplete = false;
    } else if (isCleared && !isSameValue(row[name], storedRow?.[name] ?? row[name])) {
      report.addNotice(`A blank cell clears the stored ${name}.`, line);
    } else if (isNil(values[name]) && !isSameValue(row[name], defaults[name] ?? row[name])) {
      report.addNotice(`The stored ${name} stays, because --default never replaces a value.`, line);
    }
  }
  return isComplete ? row : undefined;
}

function checkRepeatedRow(
  { report }: ImportContext,
  keyNames: string[],
  firstRow: ParsedRow,
  { line, values }: ParsedRow,
): void {
  const differingName = Object.keys({ ...firstRow.values, ...values }).find(
    (name) => !keyNames.includes(name) && !isSameValue(values[name], firstRow.values[name]),
  );
  if (differingName) {
    const key = keyNames.map((name) => `${name} ${JSON.stringify(values[name] ?? '')}`).join(', ');
    const message = `Differs from line ${firstRow.line}, which also has ${key}. Keep one of the rows.`;
    report.addProblem(line, differingName, message);
  } else {
    report.counts.repeated += 1;
  }
}

/** Compares the valid rows with the stored records, and counts the outcomes in the report. */
export async function planChanges(context: ImportContext, input: ImportInput): Promise<ImportPlan> {
  const { type, defaults } = input;
  const { counts } = context.report;
  const keyNames = getKeyFieldNames(type);
  const buildKey = (row: Row): string =>
    keyNames
      .map((name) => row[name] ?? defaults[name] ?? '')
      .map(normalizeCode)
      .join('\0');
  const storedRowsByKey = new Map(input.storedRows.map((row) => [buildKey(row), row]));
  const firstRowsByKey = new Map<string, ParsedRow>();
  const adjuster = await type.createRowAdjuster?.(context);
  const changes: Change[] = [];
  const deletedRows: Row[] = [];

  for (const parsedRow of input.parsedRows.filter(({ isValid }) => isValid)) {
    const { line, values } = parsedRow;
    const key = buildKey(values);
    const storedRow = storedRowsByKey.get(key);
    const firstRow = firstRowsByKey.get(key);
    if (firstRow) {
      checkRepeatedRow(context, keyNames, firstRow, parsedRow);
      continue;
    }
    if (values.delete ?? defaults.delete) {
      firstRowsByKey.set(key, parsedRow);
      if (storedRow) deletedRows.push(storedRow);
      counts[storedRow ? 'deleted' : 'unchanged'] += 1;
      continue;
    }
    const mergedRow = mergeRow(context, input, parsedRow, storedRow);
    if (!mergedRow) continue;
    firstRowsByKey.set(key, parsedRow);

    const row = adjuster?.adjustRow({ line, values, row: mergedRow, storedRow }) ?? mergedRow;
    const changedFields = Object.keys(type.fields).filter(
      (name) => !storedRow || !isSameValue(row[name], storedRow[name]),
    );
    if (changedFields.length === 0) {
      counts.unchanged += 1;
    } else {
      counts[storedRow ? 'updated' : 'created'] += 1;
      changes.push({ line, values, row, storedRow, changedFields });
    }
  }
  const omittedRows = [...storedRowsByKey].flatMap(([key, row]) =>
    firstRowsByKey.has(key) ? [] : [row],
  );
  return { changes, deletedRows, omittedRows };
}
