import { getTableColumns, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { getKeyFieldNames, type Change, type ImportType, type Row } from '../importType.js';
import type { Reference } from '../reference.js';

/** A field that holds a record's code, where the table holds that record's ID. */
interface IdColumn {
  fieldName: string;
  columnName: string;
  reference: Reference;
}

export interface TableMapping extends Pick<ImportType, 'fields'> {
  /** Has a column for each field that is not in `idColumns` or `extraSelection`, under its name. */
  table: PgTable;
  idColumns?: IdColumn[];
  /** Values to load beside the fields and keys. No other column is loaded. */
  extraSelection?: Record<string, PgColumn | SQL>;
  /** Returns the columns to write beside the fields. */
  getExtraValues?(change: Change): Row;
}

export function getColumnName({ idColumns }: TableMapping, name: string): string {
  return idColumns?.find(({ fieldName }) => fieldName === name)?.columnName ?? name;
}

export function getPrimaryKeyNames(mapping: TableMapping): string[] {
  const { id, siteId } = getTableColumns(mapping.table);
  if (id) return ['id'];
  const names = getKeyFieldNames(mapping).map((name) => getColumnName(mapping, name));
  return siteId ? ['siteId', ...names] : names;
}
