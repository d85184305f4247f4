import { randomUUID } from 'node:crypto';

import { once } from 'es-toolkit';
import { expect } from 'vitest';

import { classifications } from '../../src/database/schema/assets.js';
import { attachments } from '../../src/database/schema/attachments.js';
import { routeQuestions, routes, routeStops } from '../../src/database/schema/routes.js';
import { workOrderTasks } from '../../src/database/schema/workOrders.js';
import { createAsset, createLocation, createUser, createWorkOrder } from '../factories.js';
import { createBalance, createItem } from '../inventory.js';
import { createMeter, createReading } from '../meters.js';
import { createPurchaseOrder, createRequisition } from '../purchasing.js';
import { buildTransaction, postSyncBatch } from '../sync.js';
import { database, postForm } from '../testServer.js';

/** Matches the keys and descriptions of the records below, and nothing at another site. */
export const SITE_DATA_PATTERN = /alpha/i;

export const KEYS = {
  username: 'alpha-user',
  assetnum: 'ALPHA-PUMP',
  location: 'ALPHA-INTAKE',
  otherLocation: 'ALPHA-YARD',
  classification: 'ALPHA-CLASS',
  itemnum: 'ALPHA-ITEM',
  storeroom: 'ALPHA-STORE',
  routeId: 'ALPHA-ROUTE',
  woId: randomUUID(),
  prId: randomUUID(),
  submittedPrId: randomUUID(),
  batchId: randomUUID(),
  poId: randomUUID(),
  auditId: randomUUID(),
  inspectionId: randomUUID(),
  remoteId: randomUUID(),
  laborLocalId: randomUUID(),
  issueLocalId: randomUUID(),
  countLocalId: randomUUID(),
  readingLocalId: randomUUID(),
};
const { assetnum, location, itemnum, storeroom, routeId, woId, inspectionId } = KEYS;

export const POSITION = { lat: 45, lon: 7 };
export const INSTANT = '2024-03-04T08:00:00.000Z';
export const STOCK_SOURCE = { itemnum, fromStoreroom: storeroom, fromBin: 'A-1' };
export const AUDIT = { location, startedAt: INSTANT, found: [assetnum], moved: [], missing: [] };
export const UPLOAD = {
  file: new File(['%PDF-1.7\n'], 'manual.pdf'),
  ownerType: 'workorder',
  ownerId: woId,
  localId: randomUUID(),
};

async function createMasterData(siteId: string) {
  const named = { siteId, description: 'Alpha' };
  await database.insert(classifications).values({ ...named, classification: KEYS.classification });
  await createLocation({ ...named, location });
  await createLocation({ ...named, location: KEYS.otherLocation });
  await createAsset({ ...named, ...POSITION, assetnum, location });
  const meter = await createMeter({ assetnum });
  await createReading(meter, { localId: KEYS.readingLocalId, value: '1', readAt: INSTANT });
  await createItem({ ...named, itemnum });
  await createBalance({ itemnum, storeroom });
  await database.insert(routes).values({ ...named, routeId });
  await database.insert(routeStops).values({ siteId, routeId, seq: 1, assetnum });
  await database
    .insert(routeQuestions)
    .values({ siteId, routeId, seq: 1, questionId: 1, type: 'text', text: 'Condition' });
  await createWorkOrder({ ...named, id: woId, assetnum });
  await database.insert(workOrderTasks).values({ woId, taskId: 10, description: 'Isolate' });
  await createPurchaseOrder({ id: KEYS.poId, vendor: 'Alpha' });
}

/** Fills one site with a record of every type, once per test file. Returns the site's supervisor. */
export const createSiteRecords = once(async () => {
  const supervisor = await createUser('supervisor', { username: KEYS.username, craft: 'Fitter' });
  await createMasterData(supervisor.siteId);
  await createRequisition(supervisor, { id: KEYS.prId, description: 'Alpha', status: 'draft' });
  await createRequisition(supervisor, { id: KEYS.submittedPrId, description: 'Alpha' });
  await createWorkOrder({ assignedTo: KEYS.username, scheduledDate: '2024-03-04' });
  await postForm(supervisor, '/attachments', { ...UPLOAD, localId: randomUUID() });
  await database.update(attachments).set({ remoteId: KEYS.remoteId });

  const labor = buildTransaction('labor.create', { woId, hours: 1, startAt: INSTANT });
  const issue = buildTransaction('inventory.issue', { ...STOCK_SOURCE, qty: 2, woId });
  const count = buildTransaction('inventory.count', { ...STOCK_SOURCE, qty: 8 });
  const { firstError } = await postSyncBatch(
    supervisor,
    [
      { ...labor, localId: KEYS.laborLocalId },
      { ...issue, localId: KEYS.issueLocalId },
      { ...count, localId: KEYS.countLocalId },
      buildTransaction('audit.finish', { ...AUDIT, auditId: KEYS.auditId }),
      buildTransaction('inspection.start', { inspectionId, routeId }),
      buildTransaction('inspection.skipStop', { inspectionId, seq: 1, reason: 'Locked' }),
    ],
    { batchId: KEYS.batchId },
  );
  expect(firstError).toBeUndefined();
  return supervisor;
});
