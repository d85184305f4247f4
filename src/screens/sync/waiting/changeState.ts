import type { PendingTransaction, TransactionKind } from '../../../domain/transactions/types';

/** `unconfirmed`: the batch was sent, and its outcome is unknown. */
export type ChangeState = PendingTransaction['state'] | 'unconfirmed';

/** The sheets that a waiting change opens. */
export type ChangeSheetName = 'actions' | 'discard' | 'move';

/** These payloads mean the same on any work order. */
const MOVABLE_KINDS: TransactionKind[] = ['labor.create', 'note.create'];

export function getChangeState({ state }: PendingTransaction, sendingCount: number): ChangeState {
  return state === 'sending' && sendingCount === 0 ? 'unconfirmed' : state;
}

export function isMovable({ kind }: PendingTransaction): boolean {
  return MOVABLE_KINDS.includes(kind);
}
