import { eq } from 'drizzle-orm';

import { storerooms } from '../../database/schema/inventory.js';
import type { UserContext } from '../auth/sessionUser.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import { selectRecordVersion, type TableRecordType } from '../records/recordType.js';
import { storeroomSchema, type Storeroom } from './schemas.js';

const storeroomFields = { id: storerooms.storeroom, description: storerooms.description };

/** Returns all the storerooms of the user's site. */
export async function loadStorerooms({ database, user }: UserContext): Promise<Storeroom[]> {
  return database
    .select({ ...storeroomFields, recordVersion: selectRecordVersion(storerooms, user) })
    .from(storerooms)
    .where(eq(storerooms.siteId, user.siteId))
    .orderBy(storerooms.storeroom);
}

export const storeroomRecordType: TableRecordType<Storeroom> = {
  name: 'storeroom',
  schema: storeroomSchema,
  grant: 'inventory.read',
  ...defineRecordLoader({ table: storerooms, fields: storeroomFields }),
};
