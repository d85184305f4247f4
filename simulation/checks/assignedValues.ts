import { union, without } from 'es-toolkit';
import { vi } from 'vitest';

import type { SyncRecord, Transaction } from '../../src/api/types';
import { createRecordLookup, createRecordMap } from '../../src/domain/records/recordKeys';

const INSTANT_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** The server replaces each future time with its own, which is then the latest in its response. */
function clampFutureTimes(transaction: Transaction, responseRecords: SyncRecord[]): Transaction {
  const json = JSON.stringify(transaction).replace(INSTANT_PATTERN, (instant) => {
    if (Date.parse(instant) <= vi.getRealSystemTime()) return instant;
    return JSON.stringify(responseRecords).match(INSTANT_PATTERN)?.sort().at(-1) ?? instant;
  });
  return JSON.parse(json);
}

/**
 * Returns a copy of `sent` with the values that only the server knows: its time, the number of a new
 * record, and the descendants that a device omits when it shows them detached by a move that is then
 * discarded. The fields that a reducer derives from them can then be compared too.
 */
export function insertAssignedValues(
  sent: Transaction,
  responseRecords: SyncRecord[],
): Transaction {
  const transaction = clampFutureTimes(sent, responseRecords);
  const { kind, payload } = transaction;
  const getRecord = createRecordLookup(createRecordMap(responseRecords));
  if (kind === 'workOrder.create')
    payload.temporaryWonum = getRecord('workOrder', payload.woId)?.wonum;
  if (kind === 'requisition.create')
    payload.temporaryPrnum = getRecord('requisition', payload.prId)?.prnum;
  if (kind === 'asset.move') {
    // The reducer ignores those that are not below the asset.
    const assetnums = responseRecords
      .filter(({ type }) => type === 'asset')
      .map(({ data }) => data.id);
    payload.descendants = without(union(payload.descendants ?? [], assetnums), payload.assetnum);
  }
  return transaction;
}
