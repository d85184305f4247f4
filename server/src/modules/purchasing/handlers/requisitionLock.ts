import { requisitions } from '../../../database/schema/purchasing.js';
import { BusinessRuleError } from '../../sync/errors.js';
import type { BatchContext } from '../../sync/handler.js';
import type { RowLock } from '../../sync/LockedRows.js';
import { requisitionRecordType } from '../requisitions.js';

export type RequisitionRow = typeof requisitions.$inferSelect;

export const requisitionLock: RowLock<typeof requisitions> = {
  table: requisitions,
  key: requisitions.id,
  describeMissingRow: () => 'This requisition was not found.',
};

/** Returns the requisition, unless it is another user's draft or has changed since `rowstamp`. */
export async function getUnchangedRequisition(
  { rows, history, user }: BatchContext,
  { prId, rowstamp }: { prId: string; rowstamp: string | null },
): Promise<RequisitionRow> {
  const requisition = await rows.get(requisitionLock, prId);
  if (requisition.status === 'draft' && requisition.requestedBy !== user.username) {
    throw new BusinessRuleError('notFound', requisitionLock.describeMissingRow(prId));
  }
  history.assertRowstamp(requisitionRecordType, requisition, rowstamp);
  return requisition;
}

export function assertDraft({ prnum, status }: RequisitionRow): void {
  if (status !== 'draft')
    throw new BusinessRuleError('invalidStatus', `${prnum} is no longer a draft.`);
}
