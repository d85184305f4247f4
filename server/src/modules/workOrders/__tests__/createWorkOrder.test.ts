import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  createAsset,
  createLocation,
  createSite,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { postSyncBatch } from '../../../../test/sync.js';
import { database, getJson } from '../../../../test/testServer.js';
import {
  buildCreateTransaction,
  buildLaborTransaction,
  buildStatusTransaction,
} from '../../../../test/workOrders.js';
import { groupGrants, securityGroups } from '../../../database/schema/security.js';

async function postCreation(payload = {}, groupId = 'technician') {
  const user = await createUser(groupId, { displayName: 'Dana Okafor' });
  const response = await postSyncBatch(user, [buildCreateTransaction(payload)]);
  const created = response.records?.find(
    ({ data }: { data: { description: string } }) => data.description === 'Tighten guard',
  );
  return { ...response, user, workOrder: created?.data };
}

it('creates unassigned work that awaits approval', async () => {
  const { workOrder } = await postCreation();

  expect(workOrder).toMatchObject({ wonum: 'WO-1001', status: 'WAPPR', assignedTo: null });
});

it('approves self-approved work and assigns it to its creator', async () => {
  const { workOrder } = await postCreation({ isSelfApproved: true });

  expect(workOrder).toMatchObject({ status: 'APPR', assignedToName: 'Dana Okafor' });
});

it('rejects self-approval without its grant', async () => {
  await database.insert(securityGroups).values({ groupId: 'requester', name: 'Requester' });
  await database.insert(groupGrants).values({ groupId: 'requester', grant: 'workorders.create' });

  const { firstError } = await postCreation({ isSelfApproved: true }, 'requester');

  expect(firstError.code).toBe('forbidden');
});

it('rejects a user who may not create work orders', async () => {
  expect((await postCreation({}, 'clerk')).firstError.code).toBe('forbidden');
});

it('rejects a blank description', async () => {
  expect((await postCreation({ description: '  ' })).firstError.code).toBe('invalidPayload');
});

it('numbers after the highest imported number, whatever its case or padding', async () => {
  for (const wonum of ['WO-9999', 'wo-020000', 'WO-30000-A', '777777']) {
    await createWorkOrder({ wonum });
  }

  expect((await postCreation()).workOrder.wonum).toBe('WO-20001');
});

it('gives concurrent creations different numbers', async () => {
  const results = await Promise.all([postCreation(), postCreation(), postCreation()]);

  const wonums = results.map(({ workOrder }) => workOrder.wonum);
  expect(wonums.sort()).toEqual(['WO-1001', 'WO-1002', 'WO-1003']);
});

it('takes the location and position from the asset', async () => {
  const { location } = await createLocation();
  const { assetnum } = await createAsset({ location, lat: 45.5, lon: -122.6 });

  const { workOrder } = await postCreation({ assetnum });

  expect(workOrder).toMatchObject({ assetnum, location, lat: 45.5, lon: -122.6 });
});

it('rejects the asset of another site', async () => {
  const { assetnum } = await createAsset({ siteId: (await createSite()).siteId });

  expect((await postCreation({ assetnum })).firstError.code).toBe('notFound');
});

it('gives a follow-up the asset, location and number of its parent', async () => {
  const { location } = await createLocation();
  const { assetnum } = await createAsset();
  const parent = await createWorkOrder({ wonum: 'WO-1042', assetnum, location });

  const { workOrder } = await postCreation({ parentWoId: parent.id });

  expect(workOrder).toMatchObject({ assetnum, location, parentWonum: 'WO-1042', status: 'WAPPR' });
});

it('rejects a parent of another site', async () => {
  const parent = await createWorkOrder({ siteId: (await createSite()).siteId });

  expect((await postCreation({ parentWoId: parent.id })).firstError.code).toBe('notFound');
});

it('applies a whole job, from creation to completion, in one batch', async () => {
  const workOrder = { id: randomUUID(), rowstamp: '1' };

  const { records } = await postSyncBatch(await createUser('technician'), [
    buildCreateTransaction({ woId: workOrder.id, isSelfApproved: true }),
    buildStatusTransaction(workOrder, 'INPRG'),
    buildLaborTransaction(workOrder),
    buildStatusTransaction(workOrder, 'COMP'),
  ]);

  expect(records).toMatchObject([{ data: { status: 'COMP', labor: [{ hours: 2 }] } }]);
});

it('keeps unassigned work in the offline data of its creator', async () => {
  const { user, workOrder } = await postCreation();

  const { body } = await getJson(user, '/offline/workorders');

  expect(body.manifest).toContainEqual(expect.objectContaining({ id: workOrder.id }));
});
