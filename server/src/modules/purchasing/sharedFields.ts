import { sql, type SQL } from 'drizzle-orm';

import type { purchaseOrders, requisitions } from '../../database/schema/purchasing.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { SessionUser } from '../auth/sessionUser.js';
import { selectRecordVersion } from '../records/recordType.js';

interface VersionFields {
  recordVersion: SQL<string>;
  rowstamp: SQL<string>;
  changedByName: SQL<string | null>;
}

export function selectVersionFields(
  table: typeof requisitions | typeof purchaseOrders,
  user: SessionUser,
): VersionFields {
  return {
    recordVersion: selectRecordVersion(table, user),
    rowstamp: sql`${table.rowstamp}::text`,
    changedByName: selectDisplayName(table.changedBy),
  };
}
