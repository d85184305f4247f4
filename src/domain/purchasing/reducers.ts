import { compact } from 'es-toolkit/array/compact';
import { omitBy } from 'es-toolkit/object/omitBy';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';

import { insertChronologically } from '../records/insertChronologically';
import type { RecordLookup, RecordReference } from '../records/recordKeys';
import type {
  PayloadOf,
  ReducerContext,
  TransactionKind,
  TransactionReducer,
} from '../transactions/types';
import { calculateTotal } from './calculateTotal';
import type { PurchasingDocument, Requisition, RequisitionLine } from './types';

type Content = Pick<PayloadOf<'requisition.create'>, 'description' | 'lines' | 'woId'>;

function getReferences({
  prId,
  lines,
  woId,
}: Content & { prId: string }): [RecordReference, ...RecordReference[]] {
  return [
    { type: 'requisition', id: prId },
    ...lines.map(({ itemnum }) => ({ type: 'item', id: itemnum }) as const),
    ...compact([woId]).map((id) => ({ type: 'workOrder', id }) as const),
  ];
}

/** Adds to each line the description, unit and cost of its item. */
export function buildLines({ lines }: Content, getRecord: RecordLookup): RequisitionLine[] {
  return lines.map((line) => {
    const {
      description = line.itemnum,
      issueUnit = '',
      unitCost = null,
    } = getRecord('item', line.itemnum) ?? {};
    return { ...line, description, issueUnit, unitCost };
  });
}

function buildContent(
  content: Content,
  getRecord: RecordLookup,
): Pick<Requisition, 'description' | 'lines' | 'total'> {
  const lines = buildLines(content, getRecord);
  return { description: content.description, lines, total: calculateTotal(lines) };
}

function buildWorkOrderLink(
  woId: string | null,
  getRecord: RecordLookup,
): Pick<Requisition, 'woId' | 'wonum'> {
  return { woId, wonum: woId && (getRecord('workOrder', woId)?.wonum ?? null) };
}

function applyStatus<Document extends PurchasingDocument>(
  document: Document,
  kind: TransactionKind,
  { status, reason = null }: { status: Document['status']; reason?: string | null },
  { localId, createdAt: at, author }: ReducerContext,
): Document {
  const userName = author.user.displayName;
  const rejectionReason = document.status === 'WAPPR' && status === 'CAN' ? reason : null;
  const entry = { localId, kind, at, userName, status, memo: rejectionReason };
  const history = insertChronologically<'at', { at: string }>(document.history, entry, 'at');
  return { ...document, status, rejectionReason, history, changedByName: userName, changedAt: at };
}

const createReducer: TransactionReducer<'requisition.create'> = {
  getReferences,
  getCreatedId: ({ prId }) => prId,
  reduce(payload, context) {
    const { prId, status, woId = null } = payload;
    const { createdAt, author, getRecord } = context;
    const requisition: Requisition = {
      ...buildContent(payload, getRecord),
      ...buildWorkOrderLink(woId, getRecord),
      id: prId,
      recordVersion: '',
      rowstamp: '1',
      prnum: payload.temporaryPrnum ?? 'PR-NEW',
      status,
      rejectionReason: null,
      requestedBy: author.user.username,
      requestedByName: author.user.displayName,
      requestedAt: createdAt,
      changedByName: null,
      changedAt: createdAt,
      history: [],
    };
    return [
      {
        type: 'requisition',
        data: applyStatus(requisition, 'requisition.create', payload, context),
      },
    ];
  },
};

const updateReducer: TransactionReducer<'requisition.update'> = {
  getReferences,
  getOverwrittenFields: ({ description, lines, status, woId }) =>
    omitBy({ description, lines, status, woId }, isUndefined),
  reduce(payload, context) {
    const draft = context.getRecord('requisition', payload.prId);
    if (!draft) return [];
    const requisition = {
      ...draft,
      ...buildContent(payload, context.getRecord),
      ...(payload.woId !== undefined && buildWorkOrderLink(payload.woId, context.getRecord)),
    };
    return [
      {
        type: 'requisition',
        data: applyStatus(requisition, 'requisition.update', payload, context),
      },
    ];
  },
};

const changeRequisitionStatusReducer: TransactionReducer<'requisition.changeStatus'> = {
  getReferences: ({ prId }) => [{ type: 'requisition', id: prId }],
  getOverwrittenFields: ({ status }) => ({ status }),
  reduce(payload, context) {
    const requisition = context.getRecord('requisition', payload.prId);
    if (!requisition) return [];
    return [
      {
        type: 'requisition',
        data: applyStatus(requisition, 'requisition.changeStatus', payload, context),
      },
    ];
  },
};

const changePurchaseOrderStatusReducer: TransactionReducer<'purchaseOrder.changeStatus'> = {
  getReferences: ({ poId }) => [{ type: 'purchaseOrder', id: poId }],
  getOverwrittenFields: ({ status }) => ({ status }),
  reduce(payload, context) {
    const order = context.getRecord('purchaseOrder', payload.poId);
    if (!order) return [];
    return [
      {
        type: 'purchaseOrder',
        data: applyStatus(order, 'purchaseOrder.changeStatus', payload, context),
      },
    ];
  },
};

export const purchasingReducers = {
  'requisition.create': createReducer,
  'requisition.update': updateReducer,
  'requisition.changeStatus': changeRequisitionStatusReducer,
  'purchaseOrder.changeStatus': changePurchaseOrderStatusReducer,
};
