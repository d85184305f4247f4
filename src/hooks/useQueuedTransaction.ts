import { useStore } from 'zustand';

import type { PendingTransaction, TransactionKind } from '../domain/transactions/types';
import { useUserServices } from './useServices';

/** The queued transaction `localId`, for a form that edits it. */
export function useQueuedTransaction<Kind extends TransactionKind>(
  kind: Kind,
  localId: string | undefined,
): Extract<PendingTransaction, { kind: Kind }> | undefined {
  return useStore(useUserServices().queueStore, ({ transactions }) =>
    transactions.find(
      (transaction): transaction is Extract<PendingTransaction, { kind: Kind }> =>
        transaction.kind === kind && transaction.localId === localId,
    ),
  );
}
