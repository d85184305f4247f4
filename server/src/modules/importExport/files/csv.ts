import { isUtf8 } from 'node:buffer';

import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { InputError } from '../../administration/errors.js';
import { HEADER_SEARCH_ROW_COUNT, normalizeText } from './table.js';
import type { HeaderScorer, OutputRow, TableRow } from './table.js';

const DELIMITERS = [',', ';', '\t', '|'] as const;
/** Text that a spreadsheet would run as a formula, or that looks like the escaped form of one. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

function decodeUtf8(bytes: Buffer): string {
  // UTF-16 without a byte order mark is valid UTF-8 with NUL bytes.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new InputError(
      'The file is not UTF-8 text, or holds NUL bytes. Save it from your spreadsheet as "CSV UTF-8" or as .xlsx.',
    );
  }
  return new TextDecoder().decode(bytes);
}

function parseCell(rawText: string): string | null {
  const text = normalizeText(rawText);
  // ="007" is how exports keep a spreadsheet from reading a code as a number.
  if (text.startsWith('="')) return text.replace(/^="([^"]*)"$/, '$1') || null;
  if (text.startsWith("'") && FORMULA_PATTERN.test(text)) return text.slice(1);
  return text || null;
}

/** Returns the delimiter that yields the best header. Title rows mislead Papa's own guess. */
function selectDelimiter(text: string, scoreHeader: HeaderScorer): string {
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT);
  return maxBy(DELIMITERS, (delimiter) => {
    const rows = lines.flatMap((line) => Papa.parse<string[]>(line, { delimiter }).data);
    return Math.max(0, ...rows.map((row) => scoreHeader(row.map(parseCell))));
  });
}

export function parseCsv(bytes: Buffer, scoreHeader: HeaderScorer): TableRow[] {
  const text = decodeUtf8(bytes).replace(/\r*\n|\r/g, '\n');
  const rows: TableRow[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text, scoreHeader),
    newline: '\n',
    step({ data, errors }) {
      if (errors.length > 0) {
        throw new InputError(
          `Line ${line}: a quoted cell is not closed correctly. Inside quotes, write a quote as "".`,
        );
      }
      rows.push({ line, cells: data.map(parseCell) });
      line += data.join('').split('\n').length;
    },
  });
  return rows;
}

/** Returns CSV text in which no cell runs as a formula. `parseCsv` undoes the escaping. */
export function formatCsv(rows: OutputRow[]): string {
  return Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (value) => typeof value === 'string' && /[;\t|]/.test(value),
  });
}
