import { compact } from 'es-toolkit/array/compact';

import { getNextTemporaryNumber } from '../transactions/getNextTemporaryNumber';
import type { Change } from '../transactions/types';
import type { DocumentReference, DocumentSummary } from './types';

const TEMPORARY_PREFIX = 'PR-NEW-';

/** The application that grants each type of document. It is also the ID of its approval limit. */
export const SECURITY_APPS = {
  requisition: 'requisitions',
  purchaseOrder: 'purchaseorders',
} as const;

export function getDocumentNumber(document: DocumentSummary): string {
  return 'prnum' in document ? document.prnum : document.ponum;
}

/** Returns the number that follows those of the requisitions that `queuedChanges` create. */
export function getNextTemporaryPrnum(queuedChanges: Change[]): string {
  const usedNumbers = queuedChanges.map(
    ({ kind, payload }) => kind === 'requisition.create' && payload.temporaryPrnum,
  );
  return getNextTemporaryNumber(TEMPORARY_PREFIX, compact(usedNumbers));
}

export function buildDecisionChange(
  { type, id }: DocumentReference,
  decision: { rowstamp: string | null; status: 'APPR' | 'CAN'; reason?: string },
): Change {
  return type === 'requisition'
    ? { kind: 'requisition.changeStatus', payload: { prId: id, ...decision } }
    : { kind: 'purchaseOrder.changeStatus', payload: { poId: id, ...decision } };
}
