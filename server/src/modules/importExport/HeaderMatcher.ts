import { difference, groupBy } from 'es-toolkit';

import { InputError } from '../administration/errors.js';
import { parseFieldArguments, type NamedField } from './fieldOptions.js';
import type { TableRow } from './files/table.js';
import type { ImportOptions } from './importOptions.js';
import { getCellText, normalizeLabel } from './values/valueType.js';

/** "Asset No." and "Asset ID" mean "Asset". */
const CODE_SUFFIXES = ['', 'number', 'num', 'no', 'nr', 'code', 'id'];

export interface Column {
  index: number;
  header: string;
}

export function getColumns(cells: TableRow['cells']): Column[] {
  return cells.map((cell, index) => ({ index, header: getCellText(cell ?? '') }));
}

function findColumns(columns: Column[], label: string): Column[] {
  const exactMatches = columns.filter(({ header }) => header === label);
  if (exactMatches.length > 0) return exactMatches;
  return columns.filter(({ header }) => header && normalizeLabel(header) === normalizeLabel(label));
}

/** Finds the column of each field in a header row, by `--map` or by the field's labels. */
export class HeaderMatcher {
  private readonly mappings: { field: NamedField; text: string }[];
  private readonly ignoredHeaders: string[];

  constructor(
    private readonly fields: NamedField[],
    options: ImportOptions,
  ) {
    this.mappings = parseFieldArguments(fields, { usage: '--map field=column' }, options.map);
    this.ignoredHeaders = options.ignore ?? [];
  }

  /** Returns the number of fields that `cells` name. The cell count breaks a tie. */
  scoreHeader(cells: TableRow['cells']): number {
    const cellCount = cells.filter((cell) => cell !== null).length;
    return this.findCandidates(getColumns(cells)).size + cellCount / (cellCount + 1);
  }

  /** Throws if an option names a column that is absent, or two columns claim one field. */
  matchColumns({ line, cells }: TableRow): Map<NamedField, Column> {
    const columns = getColumns(cells);
    for (const header of [...this.mappings.map(({ text }) => text), ...this.ignoredHeaders]) {
      if (findColumns(columns, header).length === 0) {
        throw new InputError(`No column "${header}". ${describeHeader({ line, cells })}`);
      }
    }
    const columnsByField = new Map<NamedField, Column>();
    for (const [field, [column, duplicate]] of this.findCandidates(columns)) {
      if (column && duplicate) {
        throw new InputError(
          `Line ${line}: columns ${column.index + 1} ("${column.header}") and ${duplicate.index + 1} ("${duplicate.header}") both name ${field.name}. Rename or remove one.`,
        );
      }
      if (column) columnsByField.set(field, column);
    }
    return columnsByField;
  }

  private findCandidates(columns: Column[]): Map<NamedField, Column[]> {
    const candidates = new Map<NamedField, Column[]>();
    for (const { field, text } of this.mappings) {
      const matches = findColumns(columns, text);
      if (matches.length > 0) candidates.set(field, matches);
    }
    const ignoredColumns = this.ignoredHeaders.flatMap((header) => findColumns(columns, header));
    const freeColumns = difference(columns, [...ignoredColumns, ...candidates.values()].flat());
    const columnsBySpelling = new Map(
      Object.entries(groupBy(freeColumns, ({ header }) => normalizeLabel(header))),
    );
    for (const suffix of CODE_SUFFIXES) {
      for (const field of this.fields) {
        const spelling = field.spellings.find((label) => columnsBySpelling.has(label + suffix));
        if (spelling === undefined || candidates.has(field)) continue;
        candidates.set(field, columnsBySpelling.get(spelling + suffix) ?? []);
        columnsBySpelling.delete(spelling + suffix);
      }
    }
    return candidates;
  }
}

export function describeHeader({ line, cells }: TableRow): string {
  const headers = getColumns(cells).map(({ header }) => `"${header}"`);
  return `The header on line ${line} has ${headers.join(', ')}.`;
}
