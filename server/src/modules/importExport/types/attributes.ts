import { and, eq } from 'drizzle-orm';
import { compact, groupBy } from 'es-toolkit';

import { isAnyOf } from '../../../database/queries.js';
import type { assets, classifications } from '../../../database/schema/assets.js';
import { updateRows } from '../bulkQueries.js';
import type { SiteContext } from '../context.js';
import type { Field } from '../importType.js';
import { createTextType } from '../values/text.js';
import { getChangeStamp } from './commonRules.js';

/** Replaces or appends the entry `name` in the `attributes` of a record, or removes it. */
interface AttributeEdit {
  ownerCode: string;
  name: string;
  entry?: { name: string };
}

export const attributeNameField: Field = {
  type: createTextType(100),
  isKey: true,
  labels: ['ASSETATTRID', 'Attribute', 'Attribute name'],
};

export async function saveAttributes(
  { database, getSite }: SiteContext,
  table: typeof assets | typeof classifications,
  edits: AttributeEdit[],
): Promise<void> {
  const isAssetTable = 'assetnum' in table;
  const code = isAssetTable ? table.assetnum : table.classification;
  const editsByOwner = groupBy(edits, ({ ownerCode }) => ownerCode);
  const owners = await database
    .select({ id: table.id, code, attributes: table.attributes })
    .from(table)
    .where(and(eq(table.siteId, getSite().siteId), isAnyOf(code, Object.keys(editsByOwner))))
    .orderBy(table.id)
    .for('no key update');
  const rows = owners.map((owner) => {
    const entries = new Map<string, object | undefined>(
      owner.attributes.map((entry) => [entry.name, entry]),
    );
    for (const { name, entry } of editsByOwner[owner.code] ?? []) entries.set(name, entry);
    const attributes = compact([...entries.values()]);
    return { id: owner.id, attributes, ...(isAssetTable && getChangeStamp()) };
  });
  await updateRows(database, table, ['id'], rows);
}
