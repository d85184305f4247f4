/** A CSV cell is text. An XLSX cell may be typed; its `Date` holds the wall time as UTC. */
export type Cell = string | number | boolean | Date;

export interface TableRow {
  /** The line on which a CSV row starts, or the number of an XLSX row. */
  line: number;
  /** `null` for a blank cell. */
  cells: (Cell | null)[];
}

/** Returns about the number of fields that a row names. The best row is the header. */
export type HeaderScorer = (cells: TableRow['cells']) => number;

/** The header is among this many rows from the top. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

export type OutputRow = (string | number | null)[];

/** Removes what saving a file adds to a text: surrounding space and the kind of line end. */
export function normalizeText(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.trim();
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200B\uFEFF]/g, '')
    .trim()
    .normalize();
}
