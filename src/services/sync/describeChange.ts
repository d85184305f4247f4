import type { TFunction } from 'i18next';

import { createRecordLookup } from '../../domain/records/recordKeys';
import type { Change, TransactionKind } from '../../domain/transactions/types';
import type { QueueState } from '../../stores/queueStore';
import { workOrderDescribers } from '../workOrders/describers';
import type { ChangeDescribers, ChangeDescription } from './descriptionTypes';
import { assetDescribers } from '../assets/describers';
import { inventoryDescribers } from '../inventory/describers';
import { meterDescribers } from '../meters/describers';
import { routeDescribers } from '../routes/describers';
import { purchasingDescribers } from '../purchasing/describers';
import { assignmentDescribers } from '../assignments/describers';

/** Covers every kind in the API types, so a new kind does not compile without its description. */
const DESCRIBERS: ChangeDescribers = {
  ...assetDescribers,
  ...inventoryDescribers,
  ...meterDescribers,
  ...routeDescribers,
  ...purchasingDescribers,
  ...assignmentDescribers,
  ...workOrderDescribers,
};

/** Describes a queued change in the user's words, for Sync Center and the sync log. */
export function describeChange<Kind extends TransactionKind>(
  change: Change<Kind>,
  { pendingRecords, serverCopies }: Pick<QueueState, 'pendingRecords' | 'serverCopies'>,
  t: TFunction,
): ChangeDescription {
  const getRecord = createRecordLookup(pendingRecords, serverCopies);
  return DESCRIBERS[change.kind](change.payload, { t, getRecord });
}
