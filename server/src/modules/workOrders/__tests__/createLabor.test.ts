import { expect, it } from 'vitest';

import { createSite, createUser, createWorkOrder } from '../../../../test/factories.js';
import { postSyncBatch } from '../../../../test/sync.js';
import {
  buildLaborTransaction,
  buildStatusTransaction,
  getWorkOrder,
} from '../../../../test/workOrders.js';

async function postLabor(workOrder: { id: string }, payload = {}) {
  return postSyncBatch(await createUser('technician'), [buildLaborTransaction(workOrder, payload)]);
}

it('logs labor under the code of the signed-in user', async () => {
  const technician = await createUser('technician', { displayName: 'Dana Okafor' });
  const workOrder = await createWorkOrder();
  const startAt = '2024-03-04T08:00:00.000Z';
  const transaction = buildLaborTransaction(workOrder, { hours: 1.5, startAt });

  await postSyncBatch(technician, [transaction]);

  expect((await getWorkOrder(technician, workOrder)).labor).toEqual([
    {
      localId: transaction.localId,
      laborCode: technician.username,
      laborName: 'Dana Okafor',
      hours: 1.5,
      startAt,
    },
  ]);
});

it('logs labor for a colleague', async () => {
  const { username } = await createUser('technician', { displayName: 'Tom Berg' });

  const response = await postLabor(await createWorkOrder(), { laborCode: username });

  expect(response.records[0].data.labor[0].laborName).toBe('Tom Berg');
});

it('rejects the labor code of another site', async () => {
  const { username } = await createUser('technician', { siteId: (await createSite()).siteId });

  const response = await postLabor(await createWorkOrder(), { laborCode: username });

  expect(response.firstError.code).toBe('notFound');
});

it('orders entries by start time, then by application order', async () => {
  const technician = await createUser('technician');
  const workOrder = await createWorkOrder();

  await postSyncBatch(technician, [
    buildLaborTransaction(workOrder, { hours: 3, startAt: '2024-03-05T08:00:00Z' }),
    buildLaborTransaction(workOrder, { hours: 1, startAt: '2024-03-05T08:00:00Z' }),
    buildLaborTransaction(workOrder, { hours: 2, startAt: '2024-03-04T08:00:00Z' }),
  ]);

  expect((await getWorkOrder(technician, workOrder)).labor.map(({ hours }) => hours)).toEqual([
    2, 3, 1,
  ]);
});

it.each([
  [0.01, 0.01],
  [24, 24],
  [4 / 3, 1.33],
])('stores %d hours as %d', async (hours, expectedHours) => {
  const response = await postLabor(await createWorkOrder(), { hours });

  expect(response.records[0].data.labor[0].hours).toBe(expectedHours);
});

it.each([0, -1, 0.001, 24.01, '2'])('rejects %j hours', async (hours) => {
  const response = await postLabor(await createWorkOrder(), { hours });

  expect(response.firstError.code).toBe('invalidPayload');
});

it.each(['APPR', 'WMATL', 'INPRG', 'COMP'] as const)('accepts labor in %s', async (status) => {
  expect((await postLabor(await createWorkOrder({ status }))).ok).toBe(true);
});

it.each(['WAPPR', 'CAN', 'CLOSE'] as const)('rejects labor in %s', async (status) => {
  const workOrder = await createWorkOrder({ status, changedAt: '2024-03-04T12:00:00Z' });

  expect((await postLabor(workOrder)).firstError.code).toBe('invalidStatus');
});

it('accepts labor that was logged before the work order was closed and syncs late', async () => {
  const workOrder = await createWorkOrder();
  const labor = { ...buildLaborTransaction(workOrder), createdAt: '2024-03-04T10:00:00Z' };
  await postSyncBatch(await createUser('supervisor'), [buildStatusTransaction(workOrder, 'CLOSE')]);

  const response = await postSyncBatch(await createUser('technician'), [labor]);

  expect(response.records[0].data).toMatchObject({ status: 'CLOSE', labor: [{ hours: 2 }] });
});
