import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createSite, createUser, createWorkOrder } from '../../../../test/factories.js';
import { createItem } from '../../../../test/inventory.js';
import { createRequisition, getRequisition } from '../../../../test/purchasing.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';

const LINE = { itemnum: 'BRG-1', qty: 2, requiredDate: '2027-02-01' };
const CONTENT = { description: 'Bearings', status: 'WAPPR', lines: [LINE] };

beforeEach(async () => {
  await createItem({ itemnum: 'BRG-1', unitCost: 12.5 });
});

function buildCreation(payload: object = {}) {
  return buildTransaction('requisition.create', { ...CONTENT, prId: randomUUID(), ...payload });
}

function buildUpdate(prId: unknown, payload: object = {}) {
  return buildTransaction('requisition.update', { ...CONTENT, prId, rowstamp: '1', ...payload });
}

async function saveNewRequisition(payload: object = {}) {
  const technician = await createUser('technician');
  const creation = buildCreation(payload);
  await postSyncBatch(technician, [creation]);
  return getRequisition(technician, creation.payload.prId);
}

it('replaces the temporary number of a new requisition', async () => {
  const { prnum } = await saveNewRequisition({ temporaryPrnum: 'PR-NEW-1' });

  expect(prnum).toMatch(/^PR-\d{4}$/);
});

it('submits a requisition for a work order', async () => {
  const { id: woId, wonum } = await createWorkOrder();

  expect(await saveNewRequisition({ woId })).toMatchObject({ status: 'WAPPR', wonum });
});

it('prices the lines from the catalog', async () => {
  expect(await saveNewRequisition()).toMatchObject({
    total: 25,
    lines: [{ ...LINE, description: 'Ball bearing', issueUnit: 'each', unitCost: 12.5 }],
  });
});

it('rounds half a cent up', async () => {
  await createItem({ itemnum: 'WIRE', unitCost: 2.01 });

  const { total } = await saveNewRequisition({ lines: [{ ...LINE, itemnum: 'WIRE', qty: 0.5 }] });

  expect(total).toBe(1.01);
});

it('leaves an item without a cost out of the total', async () => {
  await createItem({ itemnum: 'UNPRICED' });
  const lines = [LINE, { ...LINE, itemnum: 'UNPRICED', qty: 0.07 }];

  expect((await saveNewRequisition({ lines })).total).toBe(25);
});

it.each([
  ['no lines', []],
  ['a quantity of 0', [{ ...LINE, qty: 0 }]],
  ['three decimals', [{ ...LINE, qty: 1.005 }]],
  ['a huge quantity', [{ ...LINE, qty: 1e9 }]],
  ['an impossible date', [{ ...LINE, requiredDate: '2027-02-30' }]],
  ['101 lines', Array.from({ length: 101 }, () => LINE)],
])('rejects a requisition with %s', async (_, lines) => {
  const response = await postSyncBatch(await createUser('clerk'), [buildCreation({ lines })]);

  expect(response.firstError.code).toBe('invalidPayload');
});

it("rejects another site's item", async () => {
  const { itemnum } = await createItem({ siteId: (await createSite()).siteId });

  const response = await postSyncBatch(await createUser('clerk'), [
    buildCreation({ lines: [{ ...LINE, itemnum }] }),
  ]);

  expect(response.firstError.message).toBe(`Item ${itemnum} was not found.`);
});

it("rejects another site's work order", async () => {
  const { id: woId } = await createWorkOrder({ siteId: (await createSite()).siteId });

  const response = await postSyncBatch(await createUser('technician'), [buildCreation({ woId })]);

  expect(response.firstError.code).toBe('notFound');
});

it('rejects a user who may not raise requisitions', async () => {
  const response = await postSyncBatch(await createUser('auditor'), [buildCreation()]);

  expect(response.firstError.code).toBe('forbidden');
});

it('creates, edits and submits a draft in one batch', async () => {
  const clerk = await createUser('clerk');
  const prId = randomUUID();

  await postSyncBatch(clerk, [
    buildCreation({ prId, status: 'draft' }),
    buildUpdate(prId, { status: 'draft', lines: [{ ...LINE, qty: 4 }] }),
    buildTransaction('requisition.changeStatus', { prId, rowstamp: null, status: 'WAPPR' }),
  ]);

  expect(await getRequisition(clerk, prId)).toMatchObject({
    status: 'WAPPR',
    total: 50,
    lines: [{ qty: 4 }],
  });
});

describe('an edit of a draft for a work order', () => {
  async function editDraft(payload: object) {
    const technician = await createUser('technician');
    const { id: woId } = await createWorkOrder({ wonum: 'WO-1' });
    const { id } = await createRequisition(technician, { status: 'draft', woId });
    await postSyncBatch(technician, [buildUpdate(id, payload)]);
    return getRequisition(technician, id);
  }

  it('moves it to another work order', async () => {
    const { id: woId } = await createWorkOrder({ wonum: 'WO-2' });

    expect((await editDraft({ woId })).wonum).toBe('WO-2');
  });

  it('removes the work order for a woId of null', async () => {
    expect((await editDraft({ woId: null })).wonum).toBeNull();
  });

  it('keeps the work order if it omits woId', async () => {
    expect(await editDraft({})).toMatchObject({ status: 'WAPPR', wonum: 'WO-1' });
  });

  it("is not applied with another site's work order", async () => {
    const { id: woId } = await createWorkOrder({ siteId: (await createSite()).siteId });

    expect(await editDraft({ woId })).toMatchObject({ status: 'draft', wonum: 'WO-1' });
  });
});

it('rejects an edit of a submitted requisition', async () => {
  const clerk = await createUser('clerk');
  const { id } = await createRequisition(clerk);

  expect((await postSyncBatch(clerk, [buildUpdate(id)])).firstError.code).toBe('invalidStatus');
});

it("rejects an edit of another user's draft", async () => {
  const { id } = await createRequisition(await createUser('clerk'), { status: 'draft' });

  const response = await postSyncBatch(await createUser('supervisor'), [buildUpdate(id)]);

  expect(response.firstError.code).toBe('notFound');
});

it('reports a conflict when a draft was edited on another device', async () => {
  const clerk = await createUser('clerk');
  const { id } = await createRequisition(clerk, { status: 'draft' });
  await postSyncBatch(clerk, [buildUpdate(id, { status: 'draft' })]);

  expect((await postSyncBatch(clerk, [buildUpdate(id)])).firstError.code).toBe('conflict');
});
