import type { Schemas } from '../../api/types';
import { insertChronologically } from '../records/insertChronologically';
import type { ReducerContext, TransactionKind } from '../transactions/types';
import type { Asset, Location } from './types';

type HistoryEntry = Schemas['AssetHistoryEntry'];

export function addHistoryEntry<Data extends Asset | Location>(
  data: Data,
  { localId, createdAt, author }: ReducerContext,
  kind: TransactionKind,
  status: HistoryEntry['status'] = null,
): Data {
  const userName = author.user.displayName;
  const entry: HistoryEntry = { localId, kind, at: createdAt, userName, status, memo: null };
  return { ...data, history: insertChronologically(data.history, entry, 'at') };
}
