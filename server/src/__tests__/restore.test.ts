// A batch that is rolled back after its response stands for one that a restore from backup undid.
import { randomUUID } from 'node:crypto';

import { assert, expect, it } from 'vitest';

import { applyAndRollBack } from '../../test/applyAndRollBack.js';
import { createUser, createWorkOrder } from '../../test/factories.js';
import { postSyncBatch } from '../../test/sync.js';
import { postJson } from '../../test/testServer.js';
import {
  buildLaborTransaction,
  buildStatusTransaction,
  getWorkOrder,
} from '../../test/workOrders.js';
import { workOrderSchema } from '../modules/workOrders/schemas.js';

const PHONE = { deviceId: 'phone' };

/** Returns a work order as the backup has it, and the later copy that the phone holds. */
async function loseStatusChange() {
  const technician = await createUser('technician');
  const workOrder = await createWorkOrder();
  const transactions = [buildStatusTransaction(workOrder, 'INPRG')];
  const response = await applyAndRollBack(technician, transactions, PHONE);
  assert(response.ok);
  return { technician, workOrder, lostCopy: workOrderSchema.parse(response.records[0]?.data) };
}

it('never gives a record the recordVersion of a lost copy', async () => {
  const { technician, workOrder, lostCopy } = await loseStatusChange();

  const { records } = await postSyncBatch(technician, [buildStatusTransaction(workOrder, 'WMATL')]);

  expect(records[0].data.recordVersion).not.toBe(lostCopy.recordVersion);
});

it("keeps a change queued on a lost copy from overwriting another user's change", async () => {
  const { technician, workOrder, lostCopy } = await loseStatusChange();
  await postSyncBatch(await createUser('supervisor'), [buildStatusTransaction(workOrder, 'WMATL')]);

  const response = await postSyncBatch(
    technician,
    [buildStatusTransaction(lostCopy, 'COMP')],
    PHONE,
  );

  expect(response.firstError).toMatchObject({
    code: 'conflict',
    currentRecord: { data: { status: 'WMATL' } },
  });
});

it('accepts a change queued on the copy that the backup has', async () => {
  const { workOrder } = await loseStatusChange();

  const response = await postSyncBatch(await createUser('technician'), [
    buildStatusTransaction(workOrder, 'COMP'),
  ]);

  expect(response.ok).toBe(true);
});

it('applies an unanswered batch again if the restore undid it', async () => {
  const technician = await createUser('technician');
  const workOrder = await createWorkOrder();
  const transactions = [buildLaborTransaction(workOrder)];
  const batchId = randomUUID();
  await applyAndRollBack(technician, transactions, { batchId });

  const resolution = await postJson(technician, '/sync/resolve', { batchId });
  await postSyncBatch(technician, transactions);

  expect(resolution.body).toEqual({ ok: false });
  expect((await getWorkOrder(technician, workOrder)).labor).toHaveLength(1);
});
