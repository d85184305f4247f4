import { inspections } from '../../../database/schema/routes.js';
import { BusinessRuleError } from '../../sync/errors.js';
import type { BatchContext } from '../../sync/handler.js';
import type { LockRequest, RowLock } from '../../sync/LockedRows.js';

export const inspectionLock: RowLock<typeof inspections> = {
  table: inspections,
  key: inspections.id,
  describeMissingRow: () => 'This inspection was not found.',
};

export function getInspectionLocks({ inspectionId }: { inspectionId: string }): LockRequest[] {
  return [{ lock: inspectionLock, key: inspectionId }];
}

/** Returns the inspection, or rejects the transaction unless it is the user's and unfinished. */
export async function getOwnInspection(
  context: BatchContext,
  inspectionId: string,
): Promise<typeof inspections.$inferSelect> {
  const inspection = await context.rows.get(inspectionLock, inspectionId);
  if (inspection.performedBy !== context.user.username) {
    throw new BusinessRuleError('forbidden', 'Someone else started this inspection.');
  }
  if (inspection.finishedAt) {
    throw new BusinessRuleError('invalidStatus', 'This inspection is already finished.');
  }
  return inspection;
}
