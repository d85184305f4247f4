import type { ImportContext } from './context.js';
import { getKeyFieldNames } from './importType.js';
import type { Change, ImportType, Row } from './importType.js';
import type { ParsedRow } from './parseRows.js';
import { RowMerger } from './RowMerger.js';
import { isSameValue } from './values/isSameValue.js';
import { normalizeCode } from './values/text.js';

interface ImportInput {
  type: ImportType;
  parsedRows: ParsedRow[];
  storedRows: Row[];
  defaults: Row;
}

interface ImportPlan {
  changes: Change[];
  deletedRows: Row[];
  /** The stored rows that the file does not list. */
  omittedRows: Row[];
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
  const fieldNames = Object.keys(type.fields);
  const keyNames = getKeyFieldNames(type);
  const buildKey = (row: Row): string =>
    keyNames
      .map((name) => row[name] ?? defaults[name] ?? '')
      .map(normalizeCode)
      .join('\0');
  const storedRowsByKey = new Map(input.storedRows.map((row) => [buildKey(row), row]));
  const firstRowsByKey = new Map<string, ParsedRow>();
  const merger = new RowMerger(context, type, defaults);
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
    const mergedRow = merger.mergeRow(parsedRow, storedRow);
    if (!mergedRow) continue;
    firstRowsByKey.set(key, parsedRow);

    const row = adjuster?.adjustRow({ line, values, row: mergedRow, storedRow }) ?? mergedRow;
    const changedFields = fieldNames.filter((name) =>
      storedRow ? !isSameValue(row[name], storedRow[name]) : row[name] !== null,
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
