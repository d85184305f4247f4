import { z } from '@hono/zod-openapi';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { isAnyOf } from '../../database/queries.js';
import { users } from '../../database/schema/security.js';
import { recordHistory } from '../../database/schema/sync.js';
import { instantSchema } from '../../http/schemas.js';
import { groupByParent } from './recordType.js';

/** The `userName` of a change that no user made. */
const IMPORT_AUTHOR_NAME = 'Data import';

interface HistoryEntry<Status> {
  localId: string;
  kind: string;
  at: string;
  userName: string;
  status: Status | null;
  memo: string | null;
}

export function createHistoryEntrySchema<Status>(
  statusSchema: z.ZodType<Status>,
): z.ZodType<HistoryEntry<Status>> {
  return z.object({
    localId: z.uuid(),
    kind: z.string().describe('The kind of the transaction'),
    at: instantSchema,
    userName: z.string(),
    status: z.union([statusSchema, z.null()]),
    memo: z.string().nullable(),
  });
}

const selectEntries = definePreparedQuery(['recordType', 'ids'], (database, { recordType, ids }) =>
  database
    .select({
      parentId: recordHistory.recordId,
      localId: recordHistory.localId,
      kind: recordHistory.kind,
      at: recordHistory.at,
      userName: sql<string>`coalesce(${users.displayName}, ${IMPORT_AUTHOR_NAME})`,
      status: recordHistory.status,
      memo: recordHistory.memo,
    })
    .from(recordHistory)
    .leftJoin(users, eq(users.id, recordHistory.userId))
    .where(and(eq(recordHistory.recordType, recordType), isAnyOf(recordHistory.recordId, ids)))
    .orderBy(recordHistory.at, recordHistory.sequence),
);

/** Returns the history of each record in `ids`, oldest first. */
export async function loadHistory<Status extends string>(
  database: Database,
  recordType: string,
  ids: string[],
): Promise<Map<string, HistoryEntry<Status>[]>> {
  const rows = await selectEntries(database, { recordType, ids });
  return groupByParent(rows) as Map<string, HistoryEntry<Status>[]>;
}
