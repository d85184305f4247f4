import { z } from '@hono/zod-openapi';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { GrantRequirement } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { BatchHistory, RecordChange } from './BatchHistory.js';
import type { LockedRows, LockRequest } from './LockedRows.js';

export const rowstampSchema = z
  .string()
  .max(100)
  .nullable()
  .describe('The rowstamp that the user saw; null for a record created on the device');

/** What the handlers of one batch share. `database` is the batch's open transaction. */
export interface BatchContext extends UserContext {
  rows: LockedRows;
  history: BatchHistory;
  /** Like `database.insert`, through a statement that is prepared once. */
  insertRow<Table extends PgTable>(table: Table, values: Table['$inferInsert']): Promise<void>;
  /** Calls `load` once per batch. For data that no transaction changes, such as the workflow. */
  loadOnce<Result>(load: (context: UserContext) => Promise<Result>): Promise<Result>;
  /** Returns a device's timestamp in UTC, no later than the server's time. */
  clampTime(deviceTime: string): string;
}

interface ValidTransaction<Payload> {
  localId: string;
  payload: Payload;
  /** The transaction's `createdAt`, clamped. */
  occurredAt: string;
}

/** Everything that the server knows about one transaction kind. */
export interface TransactionHandler<Payload = unknown> {
  kind: string;
  grant: GrantRequirement;
  payloadSchema: z.ZodType<Payload>;
  /** Names the rows that `apply` reads through `context.rows`, so that they are locked in bulk. */
  getLocks(payload: Payload): LockRequest[];
  /** Returns the touched records, or throws a `BusinessRuleError`. */
  apply(context: BatchContext, transaction: ValidTransaction<Payload>): Promise<RecordChange[]>;
}

/** Infers the payload type of `handler` from its schema. */
export function defineHandler<Payload>(
  handler: TransactionHandler<Payload>,
): TransactionHandler<Payload> {
  return handler;
}
