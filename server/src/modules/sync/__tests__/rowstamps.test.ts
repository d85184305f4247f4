import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createAsset, createUser, createWorkOrder } from '../../../../test/factories.js';
import { postSyncBatch } from '../../../../test/sync.js';
import { database } from '../../../../test/testServer.js';
import { buildLaborTransaction, buildStatusTransaction } from '../../../../test/workOrders.js';
import { assets } from '../../../database/schema/assets.js';
import { workOrders } from '../../../database/schema/workOrders.js';

const PHONE = { deviceId: 'phone' };

it('rejects a change to a record that another user changed, and returns the current copy', async () => {
  const workOrder = await createWorkOrder();
  const supervisor = await createUser('supervisor', { displayName: 'Sam Ruiz' });
  await postSyncBatch(supervisor, [buildStatusTransaction(workOrder, 'WMATL')]);

  const response = await postSyncBatch(await createUser('technician'), [
    buildStatusTransaction(workOrder, 'INPRG'),
  ]);

  expect(response.firstError).toMatchObject({
    code: 'conflict',
    message: 'Changed by another user',
    currentRecord: { type: 'workOrder', data: { status: 'WMATL', changedByName: 'Sam Ruiz' } },
  });
});

it('accepts the change when it is applied again onto the current copy', async () => {
  const technician = await createUser('technician');
  const workOrder = await createWorkOrder();
  await postSyncBatch(await createUser('supervisor'), [buildStatusTransaction(workOrder, 'WMATL')]);
  const { firstError } = await postSyncBatch(technician, [
    buildStatusTransaction(workOrder, 'INPRG'),
  ]);

  const response = await postSyncBatch(technician, [
    buildStatusTransaction(firstError.currentRecord.data, 'INPRG'),
  ]);

  expect(response.ok).toBe(true);
});

it('leaves the rolled-back transactions out of the current copy', async () => {
  const workOrder = await createWorkOrder();
  await postSyncBatch(await createUser('supervisor'), [buildStatusTransaction(workOrder, 'WMATL')]);

  const response = await postSyncBatch(await createUser('technician'), [
    buildLaborTransaction(workOrder),
    buildStatusTransaction(workOrder, 'INPRG'),
  ]);

  expect(response.firstError.currentRecord.data.labor).toEqual([]);
});

it.each(['1', null])(
  'accepts rowstamp %j when this device made every change since',
  async (rowstamp) => {
    const technician = await createUser('technician');
    const workOrder = await createWorkOrder();
    await postSyncBatch(technician, [buildStatusTransaction(workOrder, 'INPRG')], PHONE);

    const response = await postSyncBatch(
      technician,
      [buildStatusTransaction(workOrder, 'COMP', { rowstamp })],
      PHONE,
    );

    expect(response.ok).toBe(true);
  },
);

it.each([
  ['another device of the same user', PHONE, { deviceId: 'tablet' }],
  ['an earlier batch when no deviceId is sent', {}, {}],
])('conflicts with a change from %s', async (_name, firstOptions, secondOptions) => {
  const technician = await createUser('technician');
  const workOrder = await createWorkOrder();
  await postSyncBatch(technician, [buildStatusTransaction(workOrder, 'INPRG')], firstOptions);

  const response = await postSyncBatch(
    technician,
    [buildStatusTransaction(workOrder, 'COMP')],
    secondOptions,
  );

  expect(response.firstError.code).toBe('conflict');
});

it.each(['1', null])(
  'rejects rowstamp %j when the latest change is from this device but an earlier one is not',
  async (rowstamp) => {
    const technician = await createUser('technician');
    const workOrder = await createWorkOrder();
    const { records } = await postSyncBatch(await createUser('supervisor'), [
      buildStatusTransaction(workOrder, 'WMATL'),
    ]);
    await postSyncBatch(technician, [buildStatusTransaction(records[0].data, 'INPRG')], PHONE);

    const response = await postSyncBatch(
      technician,
      [buildStatusTransaction(workOrder, 'COMP', { rowstamp })],
      PHONE,
    );

    expect(response.firstError.code).toBe('conflict');
  },
);

it('conflicts with a change made outside a batch', async () => {
  const workOrder = await createWorkOrder();
  await database.update(workOrders).set({ priority: 1 }).where(eq(workOrders.id, workOrder.id));

  const response = await postSyncBatch(await createUser('technician'), [
    buildStatusTransaction(workOrder, 'INPRG'),
  ]);

  expect(response.firstError.code).toBe('conflict');
});

it.each(['99', '0', 'stale'])(
  'rejects rowstamp "%s", which the record never had',
  async (rowstamp) => {
    const transaction = buildStatusTransaction(await createWorkOrder(), 'INPRG', { rowstamp });

    const response = await postSyncBatch(await createUser('technician'), [transaction]);

    expect(response.firstError.code).toBe('conflict');
  },
);

it('does not conflict with labor from another technician', async () => {
  const workOrder = await createWorkOrder();
  await postSyncBatch(await createUser('technician'), [buildLaborTransaction(workOrder)]);

  const response = await postSyncBatch(await createUser('technician'), [
    buildStatusTransaction(workOrder, 'INPRG'),
  ]);

  expect(response.ok).toBe(true);
});

it('does not conflict with a new description of the asset', async () => {
  const { id, assetnum } = await createAsset();
  const workOrder = await createWorkOrder({ assetnum });
  await database.update(assets).set({ description: 'Chiller' }).where(eq(assets.id, id));

  const response = await postSyncBatch(await createUser('technician'), [
    buildStatusTransaction(workOrder, 'INPRG'),
  ]);

  expect(response.ok).toBe(true);
});
