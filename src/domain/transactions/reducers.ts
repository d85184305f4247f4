import type { SessionProfile, Transaction } from '../../api/types';
import {
  createRecordLookup,
  getRecordKey,
  type RecordMap,
  type RecordReference,
} from '../records/recordKeys';
import { workOrderReducers } from '../workOrders/reducers';
import type { Change, TransactionKind, TransactionReducer, TransactionReducers } from './types';
import { assetReducers } from '../assets/reducers';
import { inventoryReducers } from '../inventory/reducers';
import { meterReducers } from '../meters/reducers';
import { routeReducers } from '../routes/reducers';
import { purchasingReducers } from '../purchasing/reducers';
import { assignmentReducers } from '../assignments/reducers';

/** Covers every kind in the API types, so a new kind does not compile without its reducer. */
const REDUCERS: TransactionReducers = {
  ...assetReducers,
  ...inventoryReducers,
  ...meterReducers,
  ...routeReducers,
  ...purchasingReducers,
  ...assignmentReducers,
  ...workOrderReducers,
};

export function getReducer<Kind extends TransactionKind>(kind: Kind): TransactionReducer<Kind> {
  return REDUCERS[kind];
}

export function getReferences({ kind, payload }: Change): RecordReference[] {
  return getReducer(kind).getReferences(payload);
}

/** Returns the record that the change is about. */
export function getSubjectReference({ kind, payload }: Change): RecordReference {
  return getReducer(kind).getReferences(payload)[0];
}

interface ReductionInput {
  author: SessionProfile;
  serverCopies: RecordMap;
  /** The result for the transactions that precede these. */
  pendingRecords?: RecordMap;
}

/** Applies `transactions` in order, and returns each record that they change or create. */
export function reduceTransactions(
  transactions: Transaction[],
  { author, serverCopies, pendingRecords }: ReductionInput,
): RecordMap {
  const reducedRecords = new Map(pendingRecords);
  const getRecord = createRecordLookup(reducedRecords, serverCopies);
  for (const { kind, payload, localId, createdAt } of transactions) {
    const records = getReducer(kind).reduce(payload, { localId, createdAt, author, getRecord });
    for (const record of records) reducedRecords.set(getRecordKey(record), record);
  }
  return reducedRecords;
}
