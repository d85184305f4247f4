import { expect, it } from 'vitest';

import {
  createAsset,
  createSite,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';

async function postUpdate(
  workOrder: { id: string },
  changedFields: object,
  groupId = 'technician',
) {
  return postSyncBatch(await createUser(groupId), [
    buildTransaction('workOrder.update', { woId: workOrder.id, rowstamp: '1', changedFields }),
  ]);
}

it('changes only the given fields', async () => {
  const workOrder = await createWorkOrder({ description: 'Replace seal', dueDate: '2027-01-15' });

  const { records } = await postUpdate(workOrder, { priority: 1, dueDate: null });

  expect(records[0].data).toMatchObject({
    description: 'Replace seal',
    priority: 1,
    dueDate: null,
    rowstamp: expect.not.stringMatching(/^1$/),
  });
});

it('shows the description of a newly chosen asset', async () => {
  const { assetnum } = await createAsset({ description: 'Aeration blower 1' });

  const { records } = await postUpdate(await createWorkOrder(), { assetnum });

  expect(records[0].data.assetDescription).toBe('Aeration blower 1');
});

it('rejects an edit after that of another user', async () => {
  const workOrder = await createWorkOrder();
  await postUpdate(workOrder, { priority: 1 });

  expect((await postUpdate(workOrder, { priority: 5 })).firstError.code).toBe('conflict');
});

it('does not change the status', async () => {
  const { records } = await postUpdate(await createWorkOrder({ status: 'WAPPR' }), {
    status: 'APPR',
  });

  expect(records[0].data.status).toBe('WAPPR');
});

it('rejects a latitude without a longitude', async () => {
  const { firstError } = await postUpdate(await createWorkOrder(), { lat: 45 });

  expect(firstError.code).toBe('invalidPayload');
});

it.each(['CLOSE', 'CAN'] as const)('rejects an edit in %s', async (status) => {
  const { firstError } = await postUpdate(await createWorkOrder({ status }), { priority: 1 });

  expect(firstError.code).toBe('invalidStatus');
});

it('rejects a user who may not update work orders', async () => {
  const { firstError } = await postUpdate(await createWorkOrder(), { priority: 1 }, 'clerk');

  expect(firstError.code).toBe('forbidden');
});

it('rejects a work order of another site', async () => {
  const workOrder = await createWorkOrder({ siteId: (await createSite()).siteId });

  expect((await postUpdate(workOrder, { priority: 1 })).firstError.code).toBe('notFound');
});
