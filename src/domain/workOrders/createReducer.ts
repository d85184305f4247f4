import { compact } from 'es-toolkit/array/compact';

import type { WorkOrder } from '../../api/types';
import type { PayloadOf, ReducerContext, TransactionReducer } from '../transactions/types';
import { getAssetReferences, getInheritedFields } from './inheritedFields';
import { buildHistoryEntry, reduceWorkOrder, REFERENCE_DATA } from './reduceWorkOrder';

const NO_TRANSITIONS = { WAPPR: [], APPR: [], WMATL: [], INPRG: [], COMP: [], CLOSE: [], CAN: [] };

function buildWorkOrder(
  payload: PayloadOf<'workOrder.create'>,
  context: ReducerContext,
): WorkOrder {
  const { createdAt, author, getRecord } = context;
  const assignee = payload.isSelfApproved ? author.user : undefined;
  const status = assignee ? 'APPR' : 'WAPPR';
  return {
    ...getInheritedFields(payload, getRecord),
    id: payload.woId,
    recordVersion: '',
    rowstamp: '1',
    wonum: payload.temporaryWonum ?? 'NEW',
    description: payload.description,
    longDescription: payload.longDescription ?? null,
    status,
    priority: payload.priority,
    workType: payload.workType ?? 'CM',
    assignedTo: assignee?.username ?? null,
    assignedToName: assignee?.displayName ?? null,
    reportedAt: createdAt,
    dueDate: payload.dueDate ?? null,
    dueTime: null,
    scheduledDate: null,
    estimatedHours: payload.estimatedHours ?? null,
    startedAt: null,
    finishedAt: null,
    changedByName: author.user.displayName,
    changedAt: createdAt,
    failureReport: { problemCode: null, causeCode: null, remedyCode: null },
    tasks: [],
    safetyItems: [],
    labor: [],
    materials: [],
    plannedMaterials: [],
    attachments: [],
    history: [buildHistoryEntry(context, { kind: 'workOrder.create', status })],
    transitions: getRecord('reference', 'reference')?.defaultTransitions ?? NO_TRANSITIONS,
  };
}

export const createWorkOrderReducer: TransactionReducer<'workOrder.create'> = {
  getReferences: ({ woId, parentWoId, ...payload }) => [
    { type: 'workOrder', id: woId },
    ...compact([parentWoId]).map((id) => ({ type: 'workOrder', id }) as const),
    ...getAssetReferences(payload),
    REFERENCE_DATA,
  ],
  getCreatedId: ({ woId }) => woId,
  reduce(payload, context) {
    const { parentWoId, description: memo } = payload;
    const created = { type: 'workOrder', data: buildWorkOrder(payload, context) } as const;
    if (!parentWoId) return [created];
    return [
      created,
      ...reduceWorkOrder(context, { kind: 'workOrder.create', woId: parentWoId, memo }),
    ];
  },
};
