import { isNotNil, sortBy } from 'es-toolkit';

import type { NamedField } from './fieldOptions.js';
import type { ImportReport } from './ImportReport.js';
import type { Change, Row } from './importType.js';
import type { Source } from './readSource.js';
import { normalizeCode } from './values/text.js';
import { getCellText, InvalidValue, type CellParser, type ValueType } from './values/valueType.js';

/** The fields of a type whose records form a tree. */
export interface Hierarchy {
  keyField: NamedField;
  parentField: NamedField;
}

export function findHierarchy(fields: NamedField[]): Hierarchy | undefined {
  const keyField = fields.find(({ isKey }) => isKey);
  const parentField = fields.find(({ isParent }) => isParent);
  return keyField && parentField && { keyField, parentField };
}

function createParentParser(keyField: NamedField, source: Source, storedRows: Row[]): CellParser {
  const column = source.columnsByField.get(keyField);
  const fileCells = source.rows.map(({ cells }) => column && cells[column.index]).filter(isNotNil);
  // Later entries win: the stored spelling of a code, then its first in the file.
  const codes = new Map(
    [
      ...fileCells.reverse().map(getCellText),
      ...storedRows.map((row) => String(row[keyField.name])),
    ].map((code) => [normalizeCode(code), code]),
  );
  const unknownCode = new InvalidValue('is neither stored nor in this file. Add a row for it.');
  return (cell) => codes.get(normalizeCode(getCellText(cell))) ?? unknownCode;
}

/** Reads a cell as the key of a record that is stored or anywhere in the file. */
export function createParentType(
  { keyField, parentField }: Hierarchy,
  source: Source,
  storedRows: Row[],
): ValueType {
  return {
    ...parentField.type,
    createParser: () => createParentParser(keyField, source, storedRows),
  };
}

export function isParentChanged({ parentField }: Hierarchy, { changedFields }: Change): boolean {
  return changedFields.includes(parentField.name);
}

/** Returns `changes` with parents first, and reports each record that would be its own ancestor. */
export function sortByDepth(
  report: ImportReport,
  hierarchy: Hierarchy,
  changes: Change[],
  storedRows: Row[],
): Change[] {
  if (!changes.some((change) => isParentChanged(hierarchy, change))) return changes;

  const { keyField, parentField } = hierarchy;
  const parentsByCode = new Map(
    [...storedRows, ...changes.map(({ row }) => row)].map((row) => [
      row[keyField.name],
      row[parentField.name],
    ]),
  );
  const entries = changes.map((change) => {
    const code = change.row[keyField.name];
    const path = new Set([code]);
    let ancestor = parentsByCode.get(code);
    while (ancestor && !path.has(ancestor)) {
      path.add(ancestor);
      ancestor = parentsByCode.get(ancestor);
    }
    if (ancestor === code) {
      const cycle = [...path, code].map(String).join(' > ');
      report.addProblem(change.line, parentField.name, `The parents form a cycle: ${cycle}.`);
    }
    return { change, depth: path.size };
  });
  return sortBy(entries, ['depth']).map(({ change }) => change);
}
