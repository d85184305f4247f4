import { z } from '@hono/zod-openapi';
import { pick } from 'es-toolkit';

import { codeSchema, idSchema } from '../../../http/schemas.js';
import { assetLock, locationLock } from '../../assets/handlers/locks.js';
import { hasGrant } from '../../auth/grants.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler, type BatchContext } from '../../sync/handler.js';
import { insertNumberedWorkOrder } from '../numbering.js';
import { workOrderRecordType } from '../record.js';
import { editableFieldsSchema, getAssetLocks } from './editableFields.js';
import { workOrderLock, type WorkOrderRow } from './workOrderLock.js';

const payloadSchema = editableFieldsSchema.extend({
  woId: idSchema,
  parentWoId: idSchema.nullish().describe('Makes it a follow-up of that work order'),
  isSelfApproved: z.boolean().optional().describe('Approves it, and assigns it to its creator'),
  temporaryWonum: codeSchema.optional().describe('Shown on the device until the server numbers it'),
});

/** Returns the asset, location and coordinates, with those that `payload` omits inherited. */
async function resolveInheritedFields(
  context: BatchContext,
  payload: z.infer<typeof payloadSchema>,
): Promise<Partial<WorkOrderRow>> {
  const { parentWoId } = payload;
  const parent = parentWoId ? await context.rows.get(workOrderLock, parentWoId) : undefined;
  const assetnum = payload.assetnum ?? parent?.assetnum ?? null;
  const assetRow = assetnum ? await context.rows.get(assetLock, assetnum) : undefined;
  const location = payload.location ?? (parent ?? assetRow)?.location ?? null;
  const locationRow = location ? await context.rows.get(locationLock, location) : undefined;

  const isAtParent = parent?.assetnum === assetnum && parent.location === location;
  const position = isAtParent
    ? parent
    : [assetRow, locationRow].find((row) => typeof row?.lat === 'number');
  return { assetnum, location, lat: position?.lat, lon: position?.lon };
}

export const createWorkOrderHandler = defineHandler({
  kind: 'workOrder.create',
  grant: 'workorders.create',
  payloadSchema,
  getLocks: ({ parentWoId, ...fields }) => [
    ...(parentWoId ? [{ lock: workOrderLock, key: parentWoId }] : []),
    ...getAssetLocks(fields),
  ],
  async apply(context, { payload, occurredAt }) {
    const { woId, parentWoId, description, isSelfApproved } = payload;
    const { siteId, username } = context.user;
    if (isSelfApproved && !hasGrant(context.user, 'workorders.selfApprove')) {
      throw new BusinessRuleError(
        'forbidden',
        'You do not have permission to approve your own work orders.',
      );
    }

    const status = isSelfApproved ? 'APPR' : 'WAPPR';
    await insertNumberedWorkOrder(context.database, {
      ...pick(payload, ['priority', 'longDescription', 'workType', 'dueDate', 'estimatedHours']),
      ...(await resolveInheritedFields(context, payload)),
      id: woId,
      siteId,
      parentWoId,
      description,
      status,
      assignedTo: isSelfApproved ? username : null,
      reportedBy: username,
      reportedAt: occurredAt,
      changedBy: username,
      changedAt: occurredAt,
    });
    const creation = { recordType: workOrderRecordType, id: woId, status };
    if (!parentWoId) return [creation];
    return [creation, { recordType: workOrderRecordType, id: parentWoId, memo: description }];
  },
});
