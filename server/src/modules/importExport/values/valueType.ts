import type { ImportContext, SiteContext } from '../context.js';
import type { Cell } from '../files/table.js';

const MAX_QUOTED_LENGTH = 60;

export type Value = string | number | boolean | string[] | null;

/** Why a cell was refused. `reason` continues a sentence that starts with the cell's text. */
export class InvalidValue {
  constructor(readonly reason: string) {}
}

/** Returns `undefined` if the cell says nothing about the field. */
export type CellParser<Result = Value> = (cell: Cell) => Result | InvalidValue | undefined;

export interface ValueType {
  /** The accepted values, as the `fields` command shows them. */
  description: string;
  /** `getCells` returns the column, whose other values may settle how an ambiguous one is read. */
  createParser(context: ImportContext, getCells: () => Cell[]): CellParser | Promise<CellParser>;
  /** Needed unless the stored value is the exported cell. */
  formatValue?(value: unknown, context: SiteContext): string | number;
}

/** Whether `cell` is one of the ways in which people and database tools write "no value". */
export function isBlankMarker(cell: Cell): boolean {
  return /^(null|none|nan|n\/a|\\N|[-–—]+)$/i.test(getCellText(cell));
}

/** Whether `cell` is what a spreadsheet shows for a formula that failed. */
export function isFormulaError(cell: Cell): boolean {
  return typeof cell === 'string' && /^#(N\/A|NAME\?|DIV\/0!|GETTING_DATA|[A-Z]+!)$/.test(cell);
}

export function getCellText(cell: Cell): string {
  return cell instanceof Date ? cell.toISOString().replace(/(T00:00:00)?(\.000)?Z/, '') : `${cell}`;
}

/** Returns the text of `cell` for a message. */
export function quoteCell(cell: Cell): string {
  const text = getCellText(cell);
  return JSON.stringify(
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text,
  );
}

/** Returns the form in which headers and choices are compared: lowercase letters and digits. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
