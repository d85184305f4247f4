import { isNil, isNotNil } from 'es-toolkit';

import type { ImportContext } from './context.js';
import type { NamedField } from './fieldOptions.js';
import type { Cell, TableRow } from './files/table.js';
import { createEmptyRow, type Row } from './importType.js';
import { createTranslator } from './optionValues.js';
import type { Source } from './readSource.js';
import {
  InvalidValue,
  isBlankMarker,
  isFormulaError,
  quoteCell,
  type CellParser,
} from './values/valueType.js';

const FORMULA_ERROR = new InvalidValue(
  'is a formula error. Correct the formula or empty the cell.',
);

export interface ParsedRow {
  line: number;
  /** `null` for a blank cell. `undefined` for a field without a cell. */
  values: Row;
  isValid: boolean;
}

interface ColumnParser {
  field: NamedField;
  /** Returns the row's cell after `--translate`; `undefined` if the row ends before the column. */
  getCell: (row: TableRow) => Cell | null | undefined;
  parseCell: CellParser;
}

function findColumnIndex(
  { columnsByField }: Source,
  fieldName: string | undefined,
): number | undefined {
  return [...columnsByField].find(([{ name }]) => name === fieldName)?.[1].index;
}

/** Returns `undefined` if the file has no column for `field`. */
async function createColumnParser(
  context: ImportContext,
  fields: NamedField[],
  source: Source,
  field: NamedField,
): Promise<ColumnParser | undefined> {
  const ownIndex = findColumnIndex(source, field.name);
  const columnIndex = ownIndex ?? findColumnIndex(source, field.sharedColumn?.fieldName);
  const type = ownIndex === undefined ? field.sharedColumn?.type : field.type;
  if (columnIndex === undefined || !type) return undefined;

  const translateCell = createTranslator(context, fields, field);
  const getCell: ColumnParser['getCell'] = ({ cells }) => {
    const cell = cells[columnIndex];
    return isNil(cell) ? cell : translateCell(cell);
  };
  const getCells = (): Cell[] => source.rows.map(getCell).filter(isNotNil);
  return { field, getCell, parseCell: await type.createParser(context, getCells) };
}

function storeCell(
  { report }: ImportContext,
  row: ParsedRow,
  { field: { name, isKey }, parseCell }: ColumnParser,
  cell: Cell,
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

/** Returns a function that parses the cells of a row of `source`, and reports each invalid one. */
export async function createRowParser(
  context: ImportContext,
  fields: NamedField[],
  source: Source,
): Promise<(tableRow: TableRow) => ParsedRow> {
  const parsers: ColumnParser[] = [];
  for (const field of fields) {
    const parser = await createColumnParser(context, fields, source, field);
    if (parser) parsers.push(parser);
  }
  const emptyRow = createEmptyRow(fields.map(({ name }) => name));

  return (tableRow) => {
    const row: ParsedRow = { line: tableRow.line, values: { ...emptyRow }, isValid: true };
    for (const parser of parsers) {
      const cell = parser.getCell(tableRow);
      if (isNil(cell)) row.values[parser.field.name] = cell;
      else storeCell(context, row, parser, cell);
    }
    return row;
  };
}
