import { compact, omit } from 'es-toolkit';
import { expect } from 'vitest';

import type { SessionProfile, SyncRecord, Transaction } from '../../src/api/types';
import {
  createRecordMap,
  getRecordKey,
  getReferenceKey,
  type RecordType,
} from '../../src/domain/records/recordKeys';
import { getReferences, reduceTransactions } from '../../src/domain/transactions/reducers';
import { READ_GRANTS } from '../../src/services/records/recordFetchers';
import { insertAssignedValues } from './assignedValues';
import { getIndirectChanges } from './indirectChanges';

/** Read-only views that the server computes for each user. No reducer returns one. */
const COMPUTED_TYPES: RecordType[] = [
  'reference',
  'approvalLimit',
  'crewMember',
  'workOrderSummary',
];

function getComparedFields({ type, data }: SyncRecord, reader: SessionProfile): object {
  const fields: Record<string, unknown> = data;
  return omit(fields, [
    // Opaque values that the server assigns.
    'recordVersion',
    'rowstamp',
    // A move does not name the location that it leaves, so a device waits for the next refresh.
    ...(type === 'location' ? ['assetCount', 'childCount'] : []),
    // They differ by user, and the model holds the supervisor's.
    ...(reader.grants.includes('workorders.cancel') ? [] : ['transitions']),
  ]);
}

function canRead({ grants }: SessionProfile, type: RecordType): boolean {
  const grant = READ_GRANTS[type];
  return !grant || grants.includes(grant);
}

/**
 * The site's records as the app's reducers predict them: the first download, with each applied
 * transaction reduced once, in the server's order. It never takes over a record from a response.
 */
export class ServerModel {
  /** The applied transactions that changed a record. */
  readonly effectiveLocalIds = new Set<string>();
  private readonly records = new Map<string, SyncRecord>();

  /** Keeps the first copy of each record, so add the supervisor's first. */
  addInitialRecords(records: SyncRecord[]): void {
    this.storeRecords(records.filter((record) => !this.records.has(getRecordKey(record))));
  }

  applyTransaction(sent: Transaction, author: SessionProfile, responseRecords: SyncRecord[]): void {
    const transaction = insertAssignedValues(sent, responseRecords);
    // As on a device, the reducer receives only the records that it names.
    const copies = getReferences(transaction).map((reference) =>
      this.records.get(getReferenceKey(reference)),
    );
    const serverCopies = createRecordMap(compact(copies));
    const changedRecords = [
      ...reduceTransactions([transaction], { author, serverCopies }).values(),
    ];

    this.storeRecords(changedRecords);
    this.storeRecords(getIndirectChanges(transaction, this.records));
    if (changedRecords.length > 0) this.effectiveLocalIds.add(transaction.localId);

    // A record that the response omits would revert on the screen when its change leaves the queue.
    const readableKeys = changedRecords
      .filter(({ type }) => canRead(author, type))
      .map(getRecordKey);
    expect(responseRecords.map(getRecordKey), `the response to ${sent.kind}`).toEqual(
      expect.arrayContaining(readableKeys),
    );
  }

  /** `serverRecords` are the current copies as `reader` receives them. */
  assertPredicted(serverRecords: SyncRecord[], reader: SessionProfile): void {
    for (const record of serverRecords.filter(({ type }) => !COMPUTED_TYPES.includes(type))) {
      const predicted = this.records.get(getRecordKey(record));
      expect(
        predicted && getComparedFields(predicted, reader),
        `the predicted ${getRecordKey(record)}`,
      ).toEqual(getComparedFields(record, reader));
    }
  }

  private storeRecords(records: SyncRecord[]): void {
    for (const record of records) this.records.set(getRecordKey(record), record);
  }
}
