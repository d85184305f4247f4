import { randomUUID } from 'node:crypto';

import { partition, pick } from 'es-toolkit';

import { insertRows } from '../../../database/queries.js';
import { updateRows } from '../bulkQueries.js';
import type { SiteContext } from '../context.js';
import type { Change, Row } from '../importType.js';
import { ConcurrentChangeError } from './ConcurrentChangeError.js';
import { getColumnName, getPrimaryKeyNames, type TableMapping } from './tableMapping.js';

/** Gives `newRow` the keys that a file does not show: its ID and site. */
function addOwnIds({ getSite }: SiteContext, { table }: TableMapping, newRow: Row): void {
  if ('id' in table) newRow.id = randomUUID();
  if ('siteId' in table) newRow.siteId = getSite().siteId;
}

/** Sets each ID column from its field's code, which may be that of a row that this import creates. */
async function addReferencedIds(
  context: SiteContext,
  mapping: TableMapping,
  changes: Change[],
): Promise<void> {
  for (const { fieldName, columnName, reference } of mapping.idColumns ?? []) {
    const rows = changes
      .filter(({ storedRow, changedFields }) => !storedRow || changedFields.includes(fieldName))
      .map(({ row }) => row);
    if (rows.length === 0) continue;

    const records = await context.loadReferencedRecords(reference);
    for (const row of reference.table === mapping.table ? rows : []) {
      const code = String(row[reference.code.name]);
      records.set(code, { id: String(row.id), code, name: code });
    }
    for (const row of rows) row[columnName] = records.get(row[fieldName])?.id ?? null;
  }
}

/** Returns the columns to write for `change`, with the columns `keyNames` that identify its row. */
function getColumnValues(mapping: TableMapping, change: Change, keyNames: string[]): Row {
  const changedNames = change.changedFields.map((name) => getColumnName(mapping, name));
  const values = pick(change.row, [...keyNames, ...changedNames]);
  return Object.assign(values, mapping.getExtraValues?.(change));
}

function insertRecords(
  { database }: SiteContext,
  mapping: TableMapping,
  changes: Change[],
): Promise<void> {
  const rows = changes.map((change) => getColumnValues(mapping, change, ['id', 'siteId']));
  return insertRows(database, mapping.table, rows);
}

/** Matches each row by the `rowstamp` that was loaded too, so that no user's change is overwritten. */
async function updateRecords(
  { database }: SiteContext,
  mapping: TableMapping,
  changes: Change[],
): Promise<void> {
  if (changes.length === 0) return;
  const keyNames = getPrimaryKeyNames(mapping);
  if ('rowstamp' in mapping.table) keyNames.push('rowstamp');
  const rows = changes.map((change) => getColumnValues(mapping, change, keyNames));
  const updatedCount = await updateRows(database, mapping.table, keyNames, rows);
  if (updatedCount < rows.length) throw new ConcurrentChangeError();
}

export async function saveTableChanges(
  context: SiteContext,
  mapping: TableMapping,
  changes: Change[],
): Promise<void> {
  const [creations, updates] = partition(changes, ({ storedRow }) => !storedRow);
  for (const { row } of creations) addOwnIds(context, mapping, row);
  await addReferencedIds(context, mapping, changes);
  await insertRecords(context, mapping, creations);
  await updateRecords(context, mapping, updates);
}
