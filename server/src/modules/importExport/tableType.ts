import { randomUUID } from 'node:crypto';

import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { partition, pick } from 'es-toolkit';

import { insertRows } from '../../database/queries.js';
import { deleteRowsByKey, updateRows } from './bulkQueries.js';
import { ConcurrentChangeError } from './ConcurrentChangeError.js';
import type { ImportContext, SiteContext } from './context.js';
import { getKeyFieldNames, type Change, type ImportType, type Row } from './importType.js';
import { saveInBatches } from './saveInBatches.js';
import { loadReferencedRecords, type Reference } from './values/references.js';

/** A field that holds a record's code, where the table holds that record's ID. */
interface IdColumn {
  fieldName: string;
  columnName: string;
  reference: Reference;
}

interface TableMapping extends Pick<ImportType, 'fields'> {
  /** Has a column for each field that is not in `idColumns`, under the field's name. */
  table: PgTable;
  idColumns?: IdColumn[];
  /** Values to load beside the columns. */
  extraSelection?: Record<string, SQL>;
  /** Returns the columns to write beside the fields. */
  getExtraValues?(change: Change): Row;
}

type TableTypeDefinition<TypeRow> = TableMapping &
  Omit<ImportType<TypeRow>, 'loadRows' | 'saveChanges' | 'deleteRows'> & { canDelete?: boolean };

function getColumnName({ idColumns }: TableMapping, name: string): string {
  return idColumns?.find(({ fieldName }) => fieldName === name)?.columnName ?? name;
}

function getPrimaryKeyNames(mapping: TableMapping): string[] {
  const { id, siteId } = getTableColumns(mapping.table);
  if (id) return ['id'];
  const names = getKeyFieldNames(mapping).map((name) => getColumnName(mapping, name));
  return siteId ? ['siteId', ...names] : names;
}

async function loadRows(context: SiteContext, mapping: TableMapping): Promise<Row[]> {
  const columns = getTableColumns(mapping.table);
  let rows: Row[] = await context.database
    .select({ ...columns, ...mapping.extraSelection })
    .from(mapping.table)
    .where(columns.siteId && eq(columns.siteId, context.getSite().siteId));
  for (const { fieldName, columnName, reference } of mapping.idColumns ?? []) {
    const records = await loadReferencedRecords(context, reference);
    const codesById = new Map<unknown, string>(records.map(({ id, code }) => [id, code]));
    for (const row of rows) row[fieldName] = codesById.get(row[columnName]) ?? null;
    // A child table has no site of its own: its rows belong to the site of their parent.
    if (mapping.fields[fieldName]?.isKey) rows = rows.filter((row) => row[fieldName] !== null);
  }
  return rows;
}

/** Adds to each row the columns that a file does not show: its ID, site and referenced IDs. */
async function addIds(context: SiteContext, mapping: TableMapping, rows: Row[]): Promise<void> {
  const { id, siteId } = getTableColumns(mapping.table);
  for (const row of rows) {
    if (id) row.id ??= randomUUID();
    if (siteId) row.siteId = context.getSite().siteId;
  }
  for (const { fieldName, columnName, reference } of mapping.idColumns ?? []) {
    const records = await loadReferencedRecords(context, reference);
    const idsByCode = new Map<unknown, unknown>(records.map(({ id, code }) => [code, id]));
    if (reference.table === mapping.table) {
      for (const row of rows) idsByCode.set(row[reference.code.name], row.id);
    }
    for (const row of rows) row[columnName] = idsByCode.get(row[fieldName]) ?? null;
  }
}

/** Returns the columns to write for `change`, with the columns `keyNames` that identify its row. */
function getColumnValues(mapping: TableMapping, change: Change, keyNames: string[]): Row {
  const changedNames = change.changedFields.map((name) => getColumnName(mapping, name));
  return {
    ...pick(change.row, [...keyNames, ...changedNames]),
    ...mapping.getExtraValues?.(change),
  };
}

async function insertRecords(
  { database }: SiteContext,
  mapping: TableMapping,
  changes: Change[],
): Promise<void> {
  const rows = changes.map((change) => getColumnValues(mapping, change, ['id', 'siteId']));
  await insertRows(database, mapping.table, rows);
}

/** Matches each row by the `rowstamp` that was loaded too, so that no user's change is overwritten. */
async function updateRecords(
  { database }: SiteContext,
  mapping: TableMapping,
  changes: Change[],
): Promise<void> {
  const keyNames = getPrimaryKeyNames(mapping);
  if ('rowstamp' in mapping.table) keyNames.push('rowstamp');
  const rows = changes.map((change) => getColumnValues(mapping, change, keyNames));
  const updatedCount = await updateRows(database, mapping.table, keyNames, rows);
  if (updatedCount < rows.length) throw new ConcurrentChangeError();
}

async function saveChanges(
  context: ImportContext,
  mapping: TableMapping,
  changes: Change[],
): Promise<void> {
  const rows = changes.map(({ row }) => row);
  await addIds(context, mapping, rows);
  await saveInBatches(context, mapping.table, changes, async (batch) => {
    const [creations, updates] = partition(batch, ({ storedRow }) => !storedRow);
    await insertRecords(context, mapping, creations);
    await updateRecords(context, mapping, updates);
  });
}

/** Defines a type whose records are the rows of one table. */
export function defineTableType<TypeRow extends Row = Row>(
  definition: TableTypeDefinition<TypeRow>,
): ImportType<TypeRow> {
  return {
    ...definition,
    loadRows: (context) => loadRows(context, definition) as Promise<TypeRow[]>,
    saveChanges: (context, changes) => saveChanges(context, definition, changes),
    deleteRows: definition.canDelete
      ? ({ database }, rows) =>
          deleteRowsByKey(database, definition.table, getPrimaryKeyNames(definition), rows)
      : undefined,
  };
}
