import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/node';
import writeXlsxFile from 'write-excel-file/node';

import { InputError } from '../../administration/errors.js';
import { HEADER_SEARCH_ROW_COUNT, normalizeText } from './table.js';
import type { HeaderScorer, OutputRow, TableRow } from './table.js';

const COLUMN_WIDTH = 22;
const MIN_HEADER_SCORE = 2;

/** The attribute that marks a formula error, alone and with the start of its cell element. */
const ERROR_TYPE_PATTERN = /t=["']e["']/;
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c\b[^>]*\s)t=["']e["']/g;

/** Retypes each error cell as text, such as "#REF!", because read-excel-file reads it as blank. */
function convertErrorCellsToText(workbook: Buffer): Buffer {
  const parts = unzipSync(workbook);
  const errorParts = Object.entries(parts)
    .filter(([path]) => path.endsWith('.xml'))
    .map(([path, content]) => ({ path, xml: strFromU8(content) }))
    .filter(({ xml }) => ERROR_TYPE_PATTERN.test(xml));
  if (errorParts.length === 0) return workbook;
  for (const { path, xml } of errorParts) {
    parts[path] = strToU8(xml.replace(ERROR_CELL_PATTERN, '$1t="str"'));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

async function readSheets(workbook: Buffer): Promise<Sheet[]> {
  try {
    return await readXlsxFile(convertErrorCellsToText(workbook));
  } catch {
    throw new InputError('The file is not a readable workbook. Save it as .xlsx, unencrypted.');
  }
}

/** Reads the sheet whose name or number is `sheetName`, or else the only sheet with a header. */
export async function parseXlsx(
  bytes: Buffer,
  scoreHeader: HeaderScorer,
  sheetName?: string,
): Promise<TableRow[]> {
  const sheets = await readSheets(bytes);
  const hasHeader = (rows: TableRow['cells'][]): boolean =>
    rows.slice(0, HEADER_SEARCH_ROW_COUNT).some((cells) => scoreHeader(cells) >= MIN_HEADER_SCORE);
  const [match, ...otherMatches] = sheets.filter(({ sheet, data }, index) =>
    sheetName === undefined
      ? sheets.length === 1 || hasHeader(data)
      : [sheet.toLowerCase(), String(index + 1)].includes(sheetName.toLowerCase()),
  );
  if (!match || otherMatches.length > 0) {
    const names = sheets.map(({ sheet }) => `"${sheet}"`).join(', ');
    throw new InputError(`Choose a sheet with --sheet. The workbook has ${names}.`);
  }
  return match.data.map((cells, index) => ({
    line: index + 1,
    cells: cells.map((cell) => (typeof cell === 'string' ? normalizeText(cell) || null : cell)),
  }));
}

/** Returns a workbook with one sheet. Text cells are typed as text, so none runs as a formula. */
export function formatXlsx([header = [], ...rows]: OutputRow[]): Promise<Buffer> {
  const headerCells = header.map((name) => ({ value: String(name), fontWeight: 'bold' as const }));
  return writeXlsxFile([headerCells, ...rows], {
    stickyRowsCount: 1,
    columns: header.map(() => ({ width: COLUMN_WIDTH })),
  }).toBuffer();
}
