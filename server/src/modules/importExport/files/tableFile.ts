import { readFile, stat, writeFile } from 'node:fs/promises';

import Papa from 'papaparse';

import { InputError } from '../../administration/errors.js';
import { formatCsv, parseCsv } from './csv.js';
import type { HeaderScorer, OutputRow, TableRow } from './table.js';
import { formatXlsx, parseXlsx } from './xlsx.js';

const MAX_FILE_MEGABYTES = 100;

function isWorkbook(path: string): boolean {
  return /\.xls[xm]$/i.test(path);
}

/** Returns the rows of a CSV or XLSX file, without the blank ones. */
export async function readTableFile(
  { path, sheet }: { path: string; sheet?: string },
  scoreHeader: HeaderScorer,
): Promise<TableRow[]> {
  if ((await stat(path)).size > MAX_FILE_MEGABYTES * 1e6) {
    throw new InputError(`The file is larger than ${MAX_FILE_MEGABYTES} MB. Split it.`);
  }
  if (sheet !== undefined && !isWorkbook(path)) {
    throw new InputError('--sheet applies only to .xlsx files.');
  }
  const bytes = await readFile(path);
  const rows = isWorkbook(path)
    ? await parseXlsx(bytes, scoreHeader, sheet)
    : parseCsv(bytes, scoreHeader);
  return rows.filter(({ cells }) => cells.some((cell) => cell !== null));
}

/** Writes XLSX or CSV, by the extension. Excel needs the byte order mark to read CSV as UTF-8. */
export async function writeTableFile(path: string, rows: OutputRow[]): Promise<void> {
  await writeFile(
    path,
    isWorkbook(path) ? await formatXlsx(rows) : `${Papa.BYTE_ORDER_MARK}${formatCsv(rows)}\r\n`,
  );
}
