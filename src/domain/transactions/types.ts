import type { SessionProfile, SyncRecord, Transaction } from '../../api/types';
import type { RecordLookup, RecordReference } from '../records/recordKeys';

type PayloadsByKind = { [Entry in Transaction as Entry['kind']]: Entry['payload'] };

export type TransactionKind = keyof PayloadsByKind;
export type PayloadOf<Kind extends TransactionKind> = PayloadsByKind[Kind];

/** What a form submits. The queue adds `localId` and `createdAt`. */
export type Change<Kinds extends TransactionKind = TransactionKind> = {
  [Kind in Kinds]: { kind: Kind; payload: PayloadOf<Kind> };
}[Kinds];

export interface TransactionError {
  code: string;
  message: string;
}

/** The `firstError` of a rejected batch. */
export interface Rejection extends TransactionError {
  localId: string;
  currentRecord?: SyncRecord | null;
}

export type PendingTransaction = Transaction & {
  /** `sending` outside a send means that the outcome is unknown. Applied items are deleted. */
  state: 'queued' | 'sending' | 'rejected';
  batchId: string | null;
  error: TransactionError | null;
};

export interface ReducerContext {
  localId: string;
  createdAt: string;
  author: SessionProfile;
  /** Returns a record named by `getReferences`, with the earlier transactions applied. */
  getRecord: RecordLookup;
}

/** Predicts on the device what the server does with one kind of transaction. */
export interface TransactionReducer<Kind extends TransactionKind> {
  /** The records that `reduce` reads or returns. The first is the one that the change is about. */
  getReferences(payload: PayloadOf<Kind>): [RecordReference, ...RecordReference[]];
  /** Returns the changed and created records. Skips any whose copy is not on the device. */
  reduce(payload: PayloadOf<Kind>, context: ReducerContext): SyncRecord[];
  /** The ID of the record that the transaction creates, if that is not its `localId`. */
  getCreatedId?(payload: PayloadOf<Kind>): string;
  /** For a payload with a `rowstamp`: the fields that it sets on its first reference. */
  getOverwrittenFields?(payload: PayloadOf<Kind>): Record<string, unknown>;
}

export type TransactionReducers<Kinds extends TransactionKind = TransactionKind> = {
  [Kind in Kinds]: TransactionReducer<Kind>;
};
