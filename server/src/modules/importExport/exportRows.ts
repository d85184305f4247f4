import { isNil, sortBy } from 'es-toolkit';

import type { Database } from '../../database/client.js';
import { createSiteContext, type SiteContext } from './context.js';
import { normalizeText, type OutputRow } from './files/table.js';
import { getKeyFieldNames, type Field, type ImportType } from './importType.js';

function formatCell(context: SiteContext, { type }: Field, value: unknown): OutputRow[number] {
  if (isNil(value)) return null;
  const cell = type.formatValue?.(value, context) ?? value;
  return typeof cell === 'string' ? normalizeText(cell) : Number(cell);
}

/** Returns the records of `type` in key order, with a cell for each of its fields. */
export async function exportRows(
  database: Database,
  type: ImportType,
  siteId?: string,
): Promise<OutputRow[]> {
  return database.transaction(
    async (transaction) => {
      const context = await createSiteContext(transaction, siteId);
      const fields = Object.entries(type.fields);
      return sortBy(await type.loadRows(context), getKeyFieldNames(type)).map((row) =>
        fields.map(([name, field]) => formatCell(context, field, row[name])),
      );
    },
    { isolationLevel: 'repeatable read' },
  );
}
