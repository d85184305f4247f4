import { isEqual, maxBy } from 'es-toolkit';

import { InputError } from '../administration/errors.js';
import type { ImportOptions } from './context.js';
import type { NamedField } from './fieldOptions.js';
import type { TableRow } from './files/table.js';
import { readTableFile } from './files/tableFile.js';
import { getColumns, HeaderMatcher, type Column } from './HeaderMatcher.js';
import type { ImportReport } from './ImportReport.js';

const MAX_HEADER_ROW_NUMBER = 20;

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

/** Reads the file, finds its header, and returns the rows below it. */
export async function readSource(
  fields: NamedField[],
  options: ImportOptions,
  report: ImportReport,
): Promise<Source> {
  const matcher = new HeaderMatcher(fields, options);
  const allRows = await readTableFile(options, (cells) => matcher.scoreHeader(cells));
  const header = maxBy(allRows.slice(0, MAX_HEADER_ROW_NUMBER), ({ cells }) =>
    matcher.scoreHeader(cells),
  );
  if (!header) throw new InputError('The file is empty.');

  const source: Source = { header, columnsByField: matcher.matchColumns(header), rows: [] };
  for (const row of allRows) {
    if (row === header) continue;
    if (row.line < header.line) {
      report.addNotice('Skipped above the header.', row.line);
    } else if (isEqual(row.cells, header.cells)) {
      report.addNotice('Skipped as a repeat of the header.', row.line);
    } else if (row.cells.slice(header.cells.length).some((cell) => cell !== null)) {
      report.addProblem(
        row.line,
        undefined,
        `The row has ${row.cells.length} cells and the header ${header.cells.length}. Put quotes around a value that contains the separator.`,
      );
    } else {
      source.rows.push(row);
    }
  }
  for (const [{ name }, column] of source.columnsByField) {
    report.headersByField.set(name, column.header);
  }
  reportIgnoredColumns(report, source);
  return source;
}
