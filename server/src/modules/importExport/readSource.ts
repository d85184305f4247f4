import { isEqual, maxBy, minBy } from 'es-toolkit';

import { InputError } from '../administration/errors.js';
import type { NamedField } from './fieldOptions.js';
import { HEADER_SEARCH_ROW_COUNT, type TableRow } from './files/table.js';
import { readTableFile } from './files/tableFile.js';
import { describeHeader, getColumns, HeaderMatcher, type Column } from './HeaderMatcher.js';
import type { ImportOptions } from './importOptions.js';
import type { ImportReport } from './ImportReport.js';
import type { Row } from './importType.js';

export interface Source {
  header: TableRow;
  columnsByField: Map<NamedField, Column>;
  rows: TableRow[];
}

function reportIgnoredColumns(report: ImportReport, source: Source): void {
  const usedIndexes = [...source.columnsByField.values()].map(({ index }) => index);
  const names = getColumns(source.header.cells)
    .filter(({ index }) => !usedIndexes.includes(index))
    .filter(({ index, header }) => header || source.rows.some(({ cells }) => cells[index]))
    .map(({ index, header }) => (header ? `"${header}"` : `column ${index + 1} (no header)`));
  if (names.length > 0) {
    report.addNotice(`Ignored columns: ${names.join(', ')}. To use one, add --map field=column.`);
  }
}

function selectDataRows(report: ImportReport, header: TableRow, allRows: TableRow[]): TableRow[] {
  const columnCount = header.cells.length;
  const rowsBelow = allRows.filter(({ line }) => line > header.line);
  // A separator at the end of every row is harmless. In only some rows, it shifted their cells.
  const shortestRow = minBy(rowsBelow, ({ cells }) => cells.length) ?? header;
  const maxCellCount = Math.max(columnCount, shortestRow.cells.length);

  for (const { line } of allRows.slice(0, allRows.indexOf(header))) {
    report.addNotice('Skipped above the header.', line);
  }
  return rowsBelow.filter(({ line, cells }) => {
    if (isEqual(cells, header.cells)) {
      report.addNotice('Skipped as a repeat of the header.', line);
      return false;
    }
    if (cells.length > maxCellCount || cells.slice(columnCount).some((cell) => cell !== null)) {
      const message = `The row has ${cells.length} cells and the header ${columnCount}. Put quotes around a value that contains the separator.`;
      report.addProblem(line, undefined, message);
      return false;
    }
    if (cells.length < columnCount) report.addNotice('The row ends before the last column.', line);
    return true;
  });
}

/** Throws if no column and no default gives a part of the key. */
export function assertKeyColumns(source: Source, fields: NamedField[], defaults: Row): void {
  for (const field of fields) {
    const hasValues = source.columnsByField.has(field) || field.name in defaults;
    if (field.isKey && !hasValues) {
      throw new InputError(
        `No column holds ${field.name}. Add one, name it with --map ${field.name}=<column>, or add --default ${field.name}=<value>. ${describeHeader(source.header)}`,
      );
    }
  }
}

/** Reads the file, finds its header, and returns the rows below it. */
export async function readSource(
  fields: NamedField[],
  options: ImportOptions,
  report: ImportReport,
): Promise<Source> {
  const matcher = new HeaderMatcher(fields, options);
  const allRows = await readTableFile(options, (cells) => matcher.scoreHeader(cells));
  const header = maxBy(allRows.slice(0, HEADER_SEARCH_ROW_COUNT), ({ cells }) =>
    matcher.scoreHeader(cells),
  );
  if (!header) throw new InputError('The file is empty.');

  const rows = selectDataRows(report, header, allRows);
  const source: Source = { header, columnsByField: matcher.matchColumns(header), rows };
  for (const [{ name }, column] of source.columnsByField) {
    report.headersByField.set(name, column.header);
  }
  reportIgnoredColumns(report, source);
  return source;
}
