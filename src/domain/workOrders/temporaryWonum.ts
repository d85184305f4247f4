import type { Change } from '../transactions/types';

const PREFIX = 'NEW-';

/** Returns the number that follows those of the work orders that `queuedChanges` create. */
export function getNextTemporaryWonum(queuedChanges: Change[]): string {
  const usedNumbers = queuedChanges.map(({ kind, payload }) =>
    kind === 'workOrder.create' ? Number(payload.temporaryWonum?.slice(PREFIX.length) ?? 0) : 0,
  );
  return `${PREFIX}${Math.max(0, ...usedNumbers) + 1}`;
}
