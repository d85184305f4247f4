import { identity, isNotNil } from 'es-toolkit';

import { InputError } from '../administration/errors.js';
import type { ImportContext } from './context.js';
import { parseFieldArguments, type NamedField } from './fieldOptions.js';
import type { Cell } from './files/table.js';
import { describeHeader } from './HeaderMatcher.js';
import type { Row } from './importType.js';
import type { Source } from './readSource.js';
import { normalizeCode } from './values/text.js';
import {
  getCellText,
  InvalidValue,
  isBlankMarker,
  isFormulaError,
  type CellParser,
} from './values/valueType.js';

const MAX_QUOTED_LENGTH = 60;
const FORMULA_ERROR = new InvalidValue(
  'is a formula error. Correct the formula or empty the cell.',
);

export interface ParsedRow {
  line: number;
  /** `null` for a blank cell. `undefined` for a field without a cell. */
  values: Row;
  isValid: boolean;
}

function quoteCell(cell: Cell): string {
  const text = getCellText(cell);
  return JSON.stringify(
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text,
  );
}

/** Returns the values of `--default`. */
export async function parseDefaults(context: ImportContext, fields: NamedField[]): Promise<Row> {
  const usage = '--default field=value';
  const defaults: Row = {};
  for (const { field, text } of parseFieldArguments(fields, { usage }, context.options.default)) {
    const parseCell = await field.type.createParser(context, [text]);
    const value = text ? parseCell(text) : new InvalidValue('is empty.');
    if (value instanceof InvalidValue) {
      throw new InputError(`--default ${field.name}: ${quoteCell(text)} ${value.reason}`);
    }
    defaults[field.name] = value;
  }
  return defaults;
}

/** Returns a function that applies `--translate` to a cell of `field`. */
function createTranslator(
  { options }: ImportContext,
  fields: NamedField[],
  field: NamedField,
): (cell: Cell) => Cell | null {
  const syntax = { usage: '--translate field:cell=value', separator: ':' };
  const translations = new Map(
    parseFieldArguments(fields, syntax, options.translate)
      .filter((argument) => argument.field === field)
      .map(({ text }) => text.split(/=(.*)/s))
      .map(([cellText, value]) => [normalizeCode(cellText), value?.trim()]),
  );
  if (translations.size === 0) return identity;
  return (cell) => {
    const translation = translations.get(normalizeCode(getCellText(cell)));
    return translation === undefined ? cell : translation || null;
  };
}

function findColumnIndex(
  { columnsByField }: Source,
  fieldName: string | undefined,
): number | undefined {
  return [...columnsByField].find(([{ name }]) => name === fieldName)?.[1].index;
}

/** Throws if no column and no default gives a part of the key. */
export function assertKeyColumns(source: Source, fields: NamedField[], defaults: Row): void {
  for (const field of fields) {
    const hasValues = source.columnsByField.has(field) || field.name in defaults;
    if (field.isKey && !hasValues) {
      throw new InputError(
        `No column holds ${field.name}. Add one, or name it with --map ${field.name}=<column>. ${describeHeader(source.header)}`,
      );
    }
  }
}

function storeCell(
  { report }: ImportContext,
  row: ParsedRow,
  { name, isKey }: NamedField,
  cell: Cell,
  parseCell: CellParser,
): void {
  const value = isFormulaError(cell) ? FORMULA_ERROR : parseCell(cell);
  if (!(value instanceof InvalidValue)) {
    row.values[name] = value;
  } else if (isBlankMarker(cell) && !isKey) {
    report.addNotice(`${quoteCell(cell)} is read as a blank ${name}.`, row.line);
    row.values[name] = null;
  } else {
    report.addProblem(row.line, name, `${quoteCell(cell)} ${value.reason}`);
    row.isValid = false;
  }
}

/** Parses the cells column by column, and reports each invalid one. */
export async function parseRows(
  context: ImportContext,
  fields: NamedField[],
  source: Source,
): Promise<ParsedRow[]> {
  const rows = source.rows.map(({ line }): ParsedRow => ({ line, values: {}, isValid: true }));
  for (const field of fields) {
    const ownIndex = findColumnIndex(source, field.name);
    const columnIndex = ownIndex ?? findColumnIndex(source, field.sharedColumn?.fieldName);
    const type = ownIndex === undefined ? field.sharedColumn?.type : field.type;
    if (columnIndex === undefined || !type) continue;

    const translateCell = createTranslator(context, fields, field);
    const cells = source.rows
      .map((row) => row.cells[columnIndex])
      .map((cell) => (isNotNil(cell) ? translateCell(cell) : cell));
    const parseCell = await type.createParser(context, cells.filter(isNotNil));
    for (const [rowIndex, row] of rows.entries()) {
      const cell = cells[rowIndex];
      if (cell === null) row.values[field.name] = null;
      if (isNotNil(cell)) storeCell(context, row, field, cell, parseCell);
    }
  }
  return rows;
}
