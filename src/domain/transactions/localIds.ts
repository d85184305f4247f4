import type { Transaction } from '../../api/types';

export function getLocalIds(transactions: Transaction[]): string[] {
  return transactions.map(({ localId }) => localId);
}
