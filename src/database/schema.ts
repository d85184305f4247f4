import { sql, type SQL } from 'drizzle-orm';
import { blob, index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DatasetName, Transaction } from '../api/types';
import type { Upload } from '../domain/attachments/types';
import type { RecordType } from '../domain/records/recordKeys';
import type { TransactionError, TransactionKind } from '../domain/transactions/types';
import { RECORD_INDEXES } from './recordIndexes';

export const HAS_ATTACHMENTS = sql`data -> 'attachments' <> '[]'`;

/** Unmodified server copies of every record type. */
export const records = sqliteTable(
  'records',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    recordVersion: text('record_version').notNull(),
    /** The values of `SEARCH_FIELDS`, with their ASCII letters in lowercase. */
    searchText: text('search_text').notNull(),
    /** The values of `CODE_FIELDS`, a record's number and bar code, with ASCII letters in uppercase. */
    firstCode: text('first_code'),
    secondCode: text('second_code'),
    /** JSONB, from which SQLite reads a field without parsing the record. */
    data: blob().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    ...RECORD_INDEXES.map(({ name, terms, where }) =>
      index(name)
        .on(...(terms.map(sql.raw) as [SQL, ...SQL[]]))
        .where(sql.raw(where)),
    ),
    index('records_by_first_code')
      .on(table.firstCode)
      .where(sql`first_code is not null`),
    index('records_by_second_code')
      .on(table.secondCode)
      .where(sql`second_code is not null`),
    index('records_with_attachments').on(table.type).where(HAS_ATTACHMENTS),
    index('assets_by_position')
      .on(
        table.type,
        sql`data ->> 'lat'`,
        sql`data ->> 'lon'`,
        table.id,
        sql`data ->> 'description'`,
      )
      .where(sql`type = 'asset'`),
  ],
);

/** The data sets that the user chose to download. */
export const datasets = sqliteTable('datasets', {
  name: text().$type<DatasetName>().primaryKey(),
  manifestEtag: text('manifest_etag'),
  /** The checksum of each bucket of the stored manifest; empty if there is none. */
  manifestChecksums: text('manifest_checksums', { mode: 'json' })
    .$type<number[]>()
    .notNull()
    .default([]),
  recordCount: integer('record_count').notNull().default(0),
  byteCount: integer('byte_count').notNull().default(0),
  /** `null` until the first download of this data set is complete. */
  completedAt: text('completed_at'),
  /** The keys of the chosen partitions, such as storerooms; `null` for all of them. */
  partitions: text({ mode: 'json' }).$type<string[]>(),
  /** The value of `partitions` at `completedAt`. */
  completedPartitions: text('completed_partitions', { mode: 'json' }).$type<string[]>(),
  /** The user cancelled the first download, so it does not resume by itself. */
  isPaused: integer('is_paused', { mode: 'boolean' }).notNull().default(false),
  /** The result of the first download has been compared with its manifest. */
  isChecked: integer('is_checked', { mode: 'boolean' }).notNull().default(false),
});

/** The latest manifest of each data set. An entry that differs from `records` is still to fetch. */
export const manifestEntries = sqliteTable(
  'manifest_entries',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    dataset: text()
      .$type<DatasetName>()
      .notNull()
      .references(() => datasets.name, { onDelete: 'cascade' }),
    recordVersion: text('record_version').notNull(),
    bucket: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.type, table.id, table.dataset] })],
);

/**
 * The records that may disagree with the manifests, so that a refresh need not compare the others:
 * those stored outside a download, and those whose entry changed. A trigger on `manifest_entries`
 * adds those whose entry was deleted. For a first download, see `datasets.isChecked`.
 */
export const uncheckedRecords = sqliteTable(
  'unchecked_records',
  { type: text().$type<RecordType>().notNull(), id: text().notNull() },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);

export const pendingTransactions = sqliteTable('pending_transactions', {
  /** Creation order, which a clock change cannot disturb. */
  sequence: integer().primaryKey({ autoIncrement: true }),
  localId: text('local_id').notNull().unique(),
  kind: text().$type<TransactionKind>().notNull(),
  payload: text({ mode: 'json' }).$type<Transaction['payload']>().notNull(),
  createdAt: text('created_at').notNull(),
  state: text({ enum: ['queued', 'sending', 'rejected'] }).notNull(),
  batchId: text('batch_id'),
  error: text({ mode: 'json' }).$type<TransactionError>(),
});

export const logEntries = sqliteTable('log_entries', {
  id: integer().primaryKey(),
  at: text().notNull(),
  level: text({ enum: ['info', 'warn', 'error'] }).notNull(),
  message: text().notNull(),
});

/** Small JSON values of this user: the device ID, list filters, work in progress. */
export const storedValues = sqliteTable('stored_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

/** The photos and signatures made on this device. `getLocalPath` names each one's file. */
export const uploads = sqliteTable('uploads', {
  localId: text('local_id').primaryKey(),
  ownerType: text('owner_type').$type<Upload['ownerType']>().notNull(),
  ownerId: text('owner_id').notNull(),
  ownerLabel: text('owner_label').notNull(),
  category: text().$type<Upload['category']>().notNull(),
  fileName: text('file_name').notNull(),
  mime: text().notNull(),
  byteCount: integer('byte_count').notNull(),
  signerName: text('signer_name'),
  lat: real(),
  lon: real(),
  createdByName: text('created_by_name'),
  createdAt: text('created_at').notNull(),
  uploadState: text('upload_state').$type<Upload['uploadState']>().notNull(),
  failureCount: integer('failure_count').notNull(),
  error: text(),
  uploadedAt: text('uploaded_at'),
});

/** The server's attachments that have a file on this device. */
export const downloadedFiles = sqliteTable('downloaded_files', {
  localId: text('local_id').primaryKey(),
  fileName: text('file_name').notNull(),
  byteCount: integer('byte_count').notNull(),
});
