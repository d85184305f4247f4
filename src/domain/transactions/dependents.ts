import type { Transaction } from '../../api/types';
import { getReducer } from './reducers';

/** Returns the IDs that exist on the server only once `transaction` is applied. */
export function getCreatedIds({ localId, kind, payload }: Transaction): string[] {
  const createdId = getReducer(kind).getCreatedId?.(payload);
  return createdId ? [localId, createdId] : [localId];
}

/** Returns the transactions that refer, directly or not, to something that `localId` creates. */
export function findDependents<Item extends Transaction>(
  transactions: Item[],
  localId: string,
): Item[] {
  const removedIds = new Set<unknown>();
  const dependents: Item[] = [];
  for (const transaction of transactions) {
    const isDependent = Object.values(transaction.payload).some((value) => removedIds.has(value));
    if (isDependent) dependents.push(transaction);
    if (isDependent || transaction.localId === localId) {
      for (const createdId of getCreatedIds(transaction)) removedIds.add(createdId);
    }
  }
  return dependents;
}

/** Keeps the order of `transactions`, except that a creation moves ahead of the first use of its ID. */
export function sortByDependency<Item extends Transaction>(transactions: Item[]): Item[] {
  const creatorsById = new Map<unknown, Item>(
    transactions.flatMap((item) => getCreatedIds(item).map((id) => [id, item] as const)),
  );
  const visited = new Set<Item>();
  const sorted: Item[] = [];
  function visitTransaction(transaction: Item | undefined): void {
    if (!transaction || visited.has(transaction)) return;
    visited.add(transaction);
    for (const value of Object.values(transaction.payload))
      visitTransaction(creatorsById.get(value));
    sorted.push(transaction);
  }
  transactions.forEach(visitTransaction);
  return sorted;
}
