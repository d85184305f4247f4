import type { PgTable } from 'drizzle-orm/pg-core';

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
  /** Whether the file has no row for `storedRow`. */
  isOmitted(this: void, storedRow: TypeRow): boolean;
}

export type ProblemCollector = (fieldName: string, message: string) => void;

/** The rules of a type that need other records or the report. */
export interface RowRules<TypeRow> {
  /** Returns `change.row` with the values that follow from the rules. */
  adjustRow?(change: Omit<Change<TypeRow>, 'changedFields'>): TypeRow;
  checkRow?(change: Change<TypeRow>, addProblem: ProblemCollector): void;
}

/** How a change to one record changes others of its type. */
export interface Cascade<TypeRow> {
  /** Whether `expandChanges` needs `change`. Other changes may be saved before it runs. */
  isCascading(change: Change<TypeRow>): boolean;
  /** Returns `changes` with the changes that they cause, such as to records that the file omits. */
  expandChanges(
    context: ImportContext,
    changes: Change<TypeRow>[],
    stored: StoredRecords<TypeRow>,
  ): Change<TypeRow>[];
}

/** One kind of record that the importer reads and the exporter writes. */
export interface ImportType<TypeRow = Row> {
  name: string;
  description: string;
  /** Whether the records apply to every site. */
  isShared?: boolean;
  fields: Record<string, Field>;
  /** The table that gains a row for each new record, if one does. */
  table?: PgTable;
  cascade?: Cascade<TypeRow>;
  loadRows(context: SiteContext): Promise<TypeRow[]>;
  /** Checks the rules that need only the changed row. */
  checkRow?(change: Change<TypeRow>, addProblem: ProblemCollector, context: SiteContext): void;
  createRowRules?(context: ImportContext): RowRules<TypeRow> | Promise<RowRules<TypeRow>>;
  /** Saves one batch. A new parent is in the batch of its children or in an earlier one. */
  saveChanges(context: ImportContext, changes: Change<TypeRow>[]): Promise<void>;
  /** A type with this method accepts a `delete` column. */
  deleteRows?(context: ImportContext, storedRows: TypeRow[]): Promise<void>;
}

/** Returns a row to copy. V8 is several times slower on an object that gains its keys one by one. */
export function createEmptyRow(fieldNames: string[]): Row {
  return Object.fromEntries(fieldNames.map((name) => [name, undefined]));
}

export function getKeyFieldNames({ fields }: Pick<ImportType, 'fields'>): string[] {
  return Object.keys(fields).filter((name) => fields[name]?.isKey);
}
