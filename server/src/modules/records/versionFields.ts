import { z } from '@hono/zod-openapi';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { instantSchema } from '../../http/schemas.js';
import { selectDisplayName } from '../auth/displayName.js';

/** A table with `createChangeColumns`. */
type VersionedTable = Record<'rowstamp' | 'changedBy' | 'changedAt', PgColumn>;

interface VersionFields<Table extends VersionedTable> {
  rowstamp: SQL<string>;
  changedByName: SQL<string | null>;
  changedAt: Table['changedAt'];
}

/** What a device needs to refresh an editable record, and to detect and explain a conflict. */
export const versionShape = {
  recordVersion: z.string(),
  rowstamp: z.string(),
  changedByName: z.string().nullable(),
  changedAt: instantSchema,
};

export function selectVersionFields<Table extends VersionedTable>(
  table: Table,
): VersionFields<Table> {
  return {
    rowstamp: sql`${table.rowstamp}::text`,
    changedByName: selectDisplayName(table.changedBy),
    changedAt: table.changedAt,
  };
}
