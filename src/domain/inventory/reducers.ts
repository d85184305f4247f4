import { round } from 'es-toolkit/math/round';

import type { SyncRecord } from '../../api/types';
import { insertChronologically } from '../records/insertChronologically';
import type { RecordLookup, RecordReference } from '../records/recordKeys';
import type { ReducerContext, TransactionReducer } from '../transactions/types';
import { reduceWorkOrder, removeCancelTransitions } from '../workOrders/reduceWorkOrder';
import { findBin, getDestination, getSource } from './bins';
import { buildBalanceId, buildMovementId, parseBalanceId } from './keys';
import { StockProjection } from './StockProjection';
import type { BinAddress } from './types';
import { calculateVariance } from './variance';

function getBinReferences(
  itemnum: string,
  address: BinAddress,
): [RecordReference, RecordReference] {
  return [
    { type: 'item', id: itemnum },
    { type: 'balance', id: buildBalanceId(address, itemnum) },
  ];
}

/** A clerk has only the summary of a work order. */
function getWorkOrderReferences(woId: string): RecordReference[] {
  return [
    { type: 'workOrder', id: woId },
    { type: 'workOrderSummary', id: woId },
  ];
}

export function findWonum(woId: string, getRecord: RecordLookup): string | null {
  return (getRecord('workOrder', woId) ?? getRecord('workOrderSummary', woId))?.wonum ?? null;
}

function reduceStock(
  context: ReducerContext,
  itemnum: string,
  applyChange: (projection: StockProjection) => void,
): SyncRecord[] {
  const item = context.getRecord('item', itemnum);
  if (!item) return [];
  const projection = new StockProjection(context, item);
  applyChange(projection);
  return projection.getRecords();
}

const issueReducer: TransactionReducer<'inventory.issue'> = {
  getReferences: (payload) => [
    ...getBinReferences(payload.itemnum, getSource(payload)),
    ...getWorkOrderReferences(payload.woId),
  ],
  reduce(payload, context) {
    const { itemnum, qty, woId } = payload;
    const source = getSource(payload);
    const item = context.getRecord('item', itemnum);
    const wonum = findWonum(woId, context.getRecord);
    const material = {
      localId: context.localId,
      itemnum,
      description: item?.description ?? itemnum,
      issueUnit: item?.issueUnit ?? '',
      ...source,
      storeroomName: findBin(item, source)?.storeroomName ?? source.storeroom,
      qty,
      returnedQty: 0,
      occurredAt: context.createdAt,
      enteredByName: context.author.user.displayName,
    };
    return [
      ...reduceStock(context, itemnum, (projection) =>
        projection.moveStock(source, { type: 'issue', qty: -qty, woId, wonum }),
      ),
      ...reduceWorkOrder(context, { kind: 'inventory.issue', woId }, (workOrder) => ({
        materials: insertChronologically(workOrder.materials, material, 'occurredAt'),
        transitions: removeCancelTransitions(workOrder),
      })),
    ];
  },
};

const returnReducer: TransactionReducer<'inventory.return'> = {
  getReferences: (payload) => [
    ...getBinReferences(payload.itemnum, getDestination(payload)),
    ...getWorkOrderReferences(payload.woId),
    { type: 'movement', id: buildMovementId(payload.issueLocalId) },
    { type: 'storeroom', id: payload.toStoreroom },
  ],
  reduce(payload, context) {
    const { issueLocalId, itemnum, qty, woId } = payload;
    const wonum = findWonum(woId, context.getRecord);
    const records = [
      ...reduceStock(context, itemnum, (projection) =>
        projection.moveStock(getDestination(payload), { type: 'return', qty, woId, wonum }),
      ),
      ...reduceWorkOrder(context, { kind: 'inventory.return', woId }, ({ materials }) => ({
        materials: materials.map((material) =>
          material.localId === issueLocalId
            ? { ...material, returnedQty: round(material.returnedQty + qty, 2) }
            : material,
        ),
      })),
    ];
    const issue = context.getRecord('movement', buildMovementId(issueLocalId));
    if (!issue) return records;
    const returnableQty = round(issue.returnableQty - qty, 2);
    return [...records, { type: 'movement', data: { ...issue, returnableQty } }];
  },
};

const transferReducer: TransactionReducer<'inventory.transfer'> = {
  getReferences: (payload) => [
    ...getBinReferences(payload.itemnum, getSource(payload)),
    { type: 'balance', id: buildBalanceId(getDestination(payload), payload.itemnum) },
    { type: 'storeroom', id: payload.toStoreroom },
  ],
  reduce: (payload, context) =>
    reduceStock(context, payload.itemnum, (projection) => {
      projection.moveStock(getSource(payload), { type: 'transfer', qty: -payload.qty });
      projection.moveStock(getDestination(payload), { type: 'transfer', qty: payload.qty });
    }),
};

// The server also allows for other users' movements that are dated after the count.
const countReducer: TransactionReducer<'inventory.count'> = {
  getReferences: (payload) => getBinReferences(payload.itemnum, getSource(payload)),
  reduce: (payload, context) =>
    reduceStock(context, payload.itemnum, (projection) => {
      const stock = projection.getBin(getSource(payload));
      if (stock.countedAt !== null && context.createdAt < stock.countedAt) return;
      const variance = calculateVariance(payload.qty, stock.currentBal);
      projection.setBin({
        ...stock,
        countLocalId: context.localId,
        physicalCount: payload.qty,
        countedAt: context.createdAt,
        countedByName: context.author.user.displayName,
        variance: variance.qty,
        countStatus: variance.status,
      });
    }),
};

const reconcileReducer: TransactionReducer<'inventory.reconcile'> = {
  getReferences({ balanceId = '' }) {
    const { itemnum, ...address } = parseBalanceId(balanceId);
    return getBinReferences(itemnum, address);
  },
  reduce({ countLocalId, balanceId = '' }, context) {
    const { itemnum, ...address } = parseBalanceId(balanceId);
    return reduceStock(context, itemnum, (projection) => {
      const stock = projection.getBin(address);
      const { countedAt, variance: qty } = stock;
      const isOpenCount = stock.countLocalId === countLocalId && stock.countStatus !== 'reconciled';
      if (!isOpenCount || countedAt === null || qty === null) return;
      if (qty !== 0) projection.addLine(stock, { type: 'adjustment', qty, occurredAt: countedAt });
      const currentBal = round(stock.currentBal + qty, 2);
      projection.setBin({
        ...stock,
        currentBal,
        countStatus: 'reconciled',
        reconciledCountAt: countedAt,
      });
    });
  },
};

export const inventoryReducers = {
  'inventory.issue': issueReducer,
  'inventory.return': returnReducer,
  'inventory.transfer': transferReducer,
  'inventory.count': countReducer,
  'inventory.reconcile': reconcileReducer,
};
