import type { ImportContext, SiteContext } from './context.js';
import type { Value, ValueType } from './values/valueType.js';

/** A record by field name. It refers to other records by code, as a file does. */
export type Row = Record<string, unknown>;

export interface Field {
  type: ValueType;
  /** Headers besides the field's name, best first: Maximo's attribute names and usual labels. */
  labels?: string[];
  /** Part of the key by which a row finds its stored record. */
  isKey?: boolean;
  /** A new record needs a value. */
  isRequired?: boolean;
  /** The value of a new record whose row gives none. A blank cell never clears such a field. */
  defaultValue?: Value | ((values: Row, context: SiteContext) => Value);
  /** Holds the key of another record of this type, which may be in the same file. */
  isParent?: boolean;
  /** Without a column of its own, reads this part of another field's column. */
  sharedColumn?: { fieldName: string; type: ValueType };
}

export interface Change<TypeRow = Row> {
  line: number;
  /** Only what the file gives. */
  values: Row;
  /** The stored record with the file's values applied. */
  row: TypeRow;
  /** `undefined` for a new record. */
  storedRow: TypeRow | undefined;
  /** For a new record, the fields that have a value. */
  changedFields: string[];
}

export interface StoredRecords<TypeRow> {
  storedRows: TypeRow[];
  /** The `storedRows` that the file does not list. */
  omittedRows: TypeRow[];
}

export type ProblemCollector = (fieldName: string, message: string) => void;

interface RowAdjuster<TypeRow> {
  /** Returns `change.row` with the values that follow from the type's rules. */
  adjustRow(change: Omit<Change<TypeRow>, 'changedFields'>): TypeRow;
}

/** One kind of record that the importer reads and the exporter writes. */
export interface ImportType<TypeRow = Row> {
  name: string;
  description: string;
  /** Whether the records apply to every site. */
  isShared?: boolean;
  fields: Record<string, Field>;
  loadRows(context: SiteContext): Promise<TypeRow[]>;
  createRowAdjuster?(context: ImportContext): RowAdjuster<TypeRow> | Promise<RowAdjuster<TypeRow>>;
  /** Returns `changes` with the changes that they cause, such as to records that the file omits. */
  expandChanges?(
    context: ImportContext,
    changes: Change<TypeRow>[],
    stored: StoredRecords<TypeRow>,
  ): Change<TypeRow>[];
  /** Checks the rules that need only the changed row. */
  checkRow?(change: Change<TypeRow>, addProblem: ProblemCollector, context: SiteContext): void;
  /** Checks the rules that need other records, and adds each problem to `context.report`. */
  checkChanges?(context: ImportContext, changes: Change<TypeRow>[]): Promise<void>;
  /** Receives parents before their children. */
  saveChanges(context: ImportContext, changes: Change<TypeRow>[]): Promise<void>;
  /** A type with this method accepts a `delete` column. */
  deleteRows?(context: ImportContext, storedRows: TypeRow[]): Promise<void>;
}

export function getKeyFieldNames({ fields }: Pick<ImportType, 'fields'>): string[] {
  return Object.keys(fields).filter((name) => fields[name]?.isKey);
}
