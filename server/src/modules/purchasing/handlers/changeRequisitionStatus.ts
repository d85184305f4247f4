import { z } from '@hono/zod-openapi';

import { idSchema } from '../../../http/schemas.js';
import { FORBIDDEN_MESSAGE, hasGrant } from '../../auth/grants.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler, rowstampSchema, type BatchContext } from '../../sync/handler.js';
import { requisitionRecordType as recordType } from '../requisitions.js';
import { reasonSchema, validateDecision } from './decisions.js';
import {
  assertDraft,
  getUnchangedRequisition,
  requisitionLock,
  type RequisitionRow,
} from './requisitionLock.js';

const payloadSchema = z.object({
  prId: idSchema,
  rowstamp: rowstampSchema,
  status: z.enum(['WAPPR', 'APPR', 'CAN']),
  reason: reasonSchema,
});

/** The requester submits or cancels a draft, and an approver decides. Returns a rejection's reason. */
async function validateTransition(
  context: BatchContext,
  requisition: RequisitionRow,
  payload: z.infer<typeof payloadSchema>,
): Promise<string | null> {
  const isRejection = payload.status === 'CAN' && requisition.status !== 'draft';
  if (payload.status === 'APPR' || isRejection) {
    return validateDecision(
      context,
      { ...requisition, app: 'requisitions', number: requisition.prnum },
      payload,
    );
  }
  if (!hasGrant(context.user, 'requisitions.create'))
    throw new BusinessRuleError('forbidden', FORBIDDEN_MESSAGE);
  assertDraft(requisition);
  return null;
}

export const changeRequisitionStatusHandler = defineHandler({
  kind: 'requisition.changeStatus',
  grant: ['requisitions.create', 'requisitions.approve'],
  payloadSchema,
  getLocks: ({ prId }) => [{ lock: requisitionLock, key: prId }],
  async apply(context, { payload, occurredAt }) {
    const { prId, status } = payload;
    const requisition = await getUnchangedRequisition(context, payload);
    const rejectionReason = await validateTransition(context, requisition, payload);

    const newRowstamp = await context.rows.editFields(
      requisitionLock,
      prId,
      { status, rejectionReason },
      occurredAt,
    );
    return [{ recordType, id: prId, rowstamp: newRowstamp, status, memo: rejectionReason }];
  },
});
