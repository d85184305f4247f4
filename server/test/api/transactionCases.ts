import { randomUUID } from 'node:crypto';

import type { Grant } from '../../src/modules/auth/grants.js';
import { AUDIT, INSTANT, KEYS, STOCK_SOURCE } from './siteRecords.js';

const { assetnum, location, itemnum, storeroom, routeId, woId, prId, poId } = KEYS;
const { inspectionId, laborLocalId, issueLocalId, countLocalId, readingLocalId } = KEYS;
const rowstamp = '1';
const DESTINATION = { toStoreroom: storeroom, toBin: 'B-2' };
const REQUISITION = {
  description: 'Spares',
  status: 'draft',
  lines: [{ itemnum, qty: 1, requiredDate: '2030-01-01' }],
};

/** The kind, the grant that it needs, and a valid payload for the records of `createSiteRecords`. */
// prettier-ignore
const ROWS: [string, Grant, Record<string, unknown>][] = [
  ['workOrder.create', 'workorders.create', { woId: randomUUID(), description: 'Leak', priority: 2, assetnum }],
  ['workOrder.update', 'workorders.update', { woId, rowstamp, changedFields: { priority: 1 } }],
  ['workOrder.changeStatus', 'workorders.update', { woId, rowstamp, status: 'INPRG' }],
  ['workOrder.reportFailure', 'workorders.update', { woId, problemCode: 'LEAK', causeCode: null, remedyCode: null }],
  ['workOrder.assign', 'assignments.assign', { woId, rowstamp, assignedTo: KEYS.username }],
  ['task.complete', 'workorders.update', { woId, taskId: 10 }],
  ['task.reopen', 'workorders.update', { woId, taskId: 10 }],
  ['note.create', 'workorders.update', { woId, text: 'Checked' }],
  ['labor.create', 'workorders.update', { woId, hours: 2, startAt: INSTANT }],
  ['labor.update', 'workorders.update', { woId, laborLocalId, hours: 2, startAt: INSTANT }],
  ['labor.delete', 'workorders.update', { woId, laborLocalId }],
  ['asset.update', 'assets.update', { assetnum, rowstamp, changedFields: { model: 'X2' } }],
  ['asset.move', 'assets.move', { assetnum, rowstamp, location: KEYS.otherLocation }],
  ['location.update', 'assets.update', { location, rowstamp, changedFields: { barcode: '17' } }],
  ['audit.finish', 'audits.perform', { ...AUDIT, auditId: randomUUID() }],
  ['inventory.issue', 'inventory.issue', { ...STOCK_SOURCE, qty: 1, woId }],
  ['inventory.return', 'inventory.return', { ...DESTINATION, issueLocalId, itemnum, qty: 1, woId }],
  ['inventory.transfer', 'inventory.transfer', { ...STOCK_SOURCE, ...DESTINATION, qty: 1 }],
  ['inventory.count', 'inventory.count', { ...STOCK_SOURCE, qty: 7 }],
  ['inventory.reconcile', 'inventory.reconcile', { countLocalId }],
  ['meterReading.create', 'assets.recordReading', { assetnum, meterName: 'RUNHOURS', value: '5', readAt: INSTANT }],
  ['meterReading.void', 'assets.recordReading', { assetnum, meterName: 'RUNHOURS', readingLocalId }],
  ['inspection.start', 'routes.perform', { inspectionId: randomUUID(), routeId }],
  ['inspection.completeStop', 'routes.perform', { inspectionId, routeId, seq: 1, answers: [{ questionId: 1, value: 'Dry' }] }],
  ['inspection.skipStop', 'routes.perform', { inspectionId, seq: 1, reason: 'Flooded' }],
  ['inspection.finish', 'routes.perform', { inspectionId, routeId }],
  ['requisition.create', 'requisitions.create', { ...REQUISITION, prId: randomUUID() }],
  ['requisition.update', 'requisitions.create', { ...REQUISITION, prId, rowstamp }],
  ['requisition.changeStatus', 'requisitions.approve', { prId: KEYS.submittedPrId, rowstamp, status: 'APPR' }],
  ['purchaseOrder.changeStatus', 'purchaseorders.approve', { poId, rowstamp, status: 'CAN', reason: 'Duplicate' }],
];

/** Every transaction kind. `access.test.ts` fails until a new kind has a row. */
export const TRANSACTION_CASES = ROWS.map(([kind, grant, payload]) => ({ kind, grant, payload }));
