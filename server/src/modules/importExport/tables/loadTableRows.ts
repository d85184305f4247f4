import { getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { selectRows } from '../bulkQueries.js';
import type { SiteContext } from '../context.js';
import type { Row } from '../importType.js';
import { getColumnName, getPrimaryKeyNames, type TableMapping } from './tableMapping.js';

/** Returns the site's rows, with the code of each record that they refer to by ID. */
export async function loadTableRows(context: SiteContext, mapping: TableMapping): Promise<Row[]> {
  const columns = pick(getTableColumns(mapping.table), [
    ...getPrimaryKeyNames(mapping),
    ...Object.keys(mapping.fields).map((name) => getColumnName(mapping, name)),
    'rowstamp',
  ]);
  let rows = await selectRows(context, mapping.table, { ...columns, ...mapping.extraSelection });
  for (const { fieldName, columnName, reference } of mapping.idColumns ?? []) {
    const hasIds = rows.some((row) => row[columnName] !== null);
    const records = hasIds ? [...(await context.loadReferencedRecords(reference)).values()] : [];
    const codesById = new Map<unknown, string>(records.map(({ id, code }) => [id, code]));
    for (const row of rows) row[fieldName] = codesById.get(row[columnName]) ?? null;
    // A child table has no site of its own: its rows belong to the site of their parent.
    if (mapping.fields[fieldName]?.isKey) rows = rows.filter((row) => row[fieldName] !== null);
  }
  return rows;
}
