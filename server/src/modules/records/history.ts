import { z } from '@hono/zod-openapi';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { selectChildRows } from '../../database/jsonRows.js';
import { users } from '../../database/schema/security.js';
import { recordHistory } from '../../database/schema/sync.js';
import { instantSchema } from '../../http/schemas.js';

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

/** Returns a scalar subquery for the history of the row whose UUID is `idColumn`, oldest first. */
export function selectHistory<Status extends string>(
  recordType: string,
  idColumn: PgColumn,
): SQL<HistoryEntry<Status>[]> {
  return selectChildRows({
    fields: {
      localId: recordHistory.localId,
      kind: recordHistory.kind,
      at: recordHistory.at,
      userName: sql<string>`coalesce(
        (select ${users.displayName} from ${users} where ${eq(users.id, recordHistory.userId)}),
        ${IMPORT_AUTHOR_NAME})`,
      status: sql<Status | null>`${recordHistory.status}`,
      memo: recordHistory.memo,
    },
    from: recordHistory,
    where: and(eq(recordHistory.recordType, recordType), eq(recordHistory.recordId, idColumn)),
    orderBy: [recordHistory.at, recordHistory.sequence],
  });
}
