import { and, eq } from 'drizzle-orm';

import { isAnyOf } from '../../database/queries.js';
import { storerooms } from '../../database/schema/inventory.js';
import type { UserContext } from '../auth/sessionUser.js';
import { selectRecordVersion, type RecordType } from '../records/recordType.js';
import { storeroomSchema, type Storeroom } from './schemas.js';

/** Returns the storerooms among `ids`, or all those of the site. */
export async function loadStorerooms(
  { database, user }: UserContext,
  ids?: string[],
): Promise<Storeroom[]> {
  return database
    .select({
      id: storerooms.storeroom,
      recordVersion: selectRecordVersion(storerooms, user),
      description: storerooms.description,
    })
    .from(storerooms)
    .where(and(eq(storerooms.siteId, user.siteId), ids && isAnyOf(storerooms.storeroom, ids)))
    .orderBy(storerooms.storeroom);
}

export const storeroomRecordType: RecordType<Storeroom> = {
  name: 'storeroom',
  schema: storeroomSchema,
  grant: 'inventory.read',
  loadRecords: loadStorerooms,
};
