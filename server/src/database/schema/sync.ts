import { sql } from 'drizzle-orm';
import { bigint, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../columns.js';
import { createUserReference, users } from './security.js';

export interface RecordKey {
  type: string;
  id: string;
}

export interface Rejection {
  localId: string;
  code: string;
  message: string;
  conflictingRecord: RecordKey | null;
}

export type BatchOutcome =
  | { state: 'applied'; recordKeys: RecordKey[] }
  | { state: 'rejected'; rejection: Rejection }
  | { state: 'aborted' };

/** The first outcome of each `batchId`. */
export const syncBatches = pgTable(
  'sync_batches',
  {
    userId: createUserReference(),
    batchId: uuid().notNull(),
    outcome: json().$type<BatchOutcome>().notNull(),
    receivedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [primaryKey({ columns: [table.userId, table.batchId] })],
);

/** The idempotency record of each applied transaction. */
export const appliedTransactions = pgTable(
  'applied_transactions',
  {
    userId: createUserReference(),
    localId: uuid().notNull(),
    payloadHash: text().notNull(),
    recordKeys: json().$type<RecordKey[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.localId] })],
);

/** Who did what and when, with one row per transaction and touched record of any type. */
export const recordHistory = pgTable(
  'record_history',
  {
    /** Application order, which breaks ties in `at`. */
    sequence: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    recordType: text().notNull(),
    recordId: uuid().notNull(),
    localId: uuid().notNull(),
    kind: text().notNull(),
    at: instant().notNull(),
    /** `null` for an import. */
    userId: uuid().references(() => users.id),
    deviceId: text(),
    /** The rowstamp that the change produced; `null` if it left the record's own fields. */
    rowstamp: integer(),
    /** The rowstamp that `rowstamp` replaced. */
    previousRowstamp: integer(),
    status: text(),
    memo: text(),
  },
  (table) => [index('record_history_record').on(table.recordId)],
);
