import { compact } from 'es-toolkit/array/compact';

import { getNextTemporaryNumber } from '../transactions/getNextTemporaryNumber';
import type { Change } from '../transactions/types';

const PREFIX = 'NEW-';

/** Returns the number that follows those of the work orders that `queuedChanges` create. */
export function getNextTemporaryWonum(queuedChanges: Change[]): string {
  const usedNumbers = queuedChanges.map(
    ({ kind, payload }) => kind === 'workOrder.create' && payload.temporaryWonum,
  );
  return getNextTemporaryNumber(PREFIX, compact(usedNumbers));
}
