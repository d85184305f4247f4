import type { RecordOf, RecordType } from '../../src/domain/records/recordKeys';
import type { PendingTransaction } from '../../src/domain/transactions/types';
import type { TestDevice } from './TestDevice';

export function getQueueStates(device: TestDevice): PendingTransaction['state'][] {
  return device.user.queueStore.getState().transactions.map(({ state }) => state);
}

export function getQueuedLocalId(device: TestDevice, index: number): string {
  const transaction = device.user.queueStore.getState().transactions[index];
  if (!transaction) throw new Error(`The queue has no transaction at index ${index}`);
  return transaction.localId;
}

/** Returns the messages of the sync log, newest first. */
export function getLogMessages(device: TestDevice): string[] {
  return device.user.log.store.getState().entries.map(({ message }) => message);
}

/** Returns what an offline screen shows: the stored copy with the pending changes applied. */
export async function readDisplayedRecord<Type extends RecordType>(
  device: TestDevice,
  type: Type,
  id: string,
): Promise<RecordOf<Type> | undefined> {
  const [record] = await device.user.records.findLocalRecords({
    type,
    conditions: [{ field: 'id', operator: 'equals', value: id }],
    orderBy: [],
  });
  return record;
}
