import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, it, vi } from 'vitest';

import { createUser, createWorkOrder } from '../../../../test/factories.js';
import { lockWorkOrder, waitForBlockedQueries } from '../../../../test/locks.js';
import { postSyncBatch } from '../../../../test/sync.js';
import { postJson } from '../../../../test/testServer.js';
import {
  buildLaborTransaction,
  buildStatusTransaction,
  getWorkOrder,
} from '../../../../test/workOrders.js';
import { createLaborHandler } from '../../workOrders/handlers/createLabor.js';

it('applies twenty concurrent sends of one batch once', async () => {
  const technician = await createUser('technician');
  const workOrder = await createWorkOrder();
  const transactions = [
    buildLaborTransaction(workOrder),
    buildStatusTransaction(workOrder, 'INPRG'),
  ];
  const batchId = randomUUID();

  const responses = await Promise.all(
    range(20).map(() => postSyncBatch(technician, transactions, { batchId })),
  );

  expect(responses.filter(({ ok }) => ok)).toHaveLength(20);
  expect((await getWorkOrder(technician, workOrder)).history).toHaveLength(2);
});

it('finishes batches that touch the same rows in opposite order, without a retry', async () => {
  const [dana, tom] = [await createUser('technician'), await createUser('technician')];
  const rows = await Promise.all(range(50).map(() => createWorkOrder()));
  const applySpy = vi.spyOn(createLaborHandler, 'apply');

  const responses = await Promise.all([
    postSyncBatch(
      dana,
      rows.map((row) => buildLaborTransaction(row)),
    ),
    postSyncBatch(
      tom,
      rows.toReversed().map((row) => buildLaborTransaction(row)),
    ),
  ]);

  expect(responses).toMatchObject([{ ok: true }, { ok: true }]);
  expect(applySpy).toHaveBeenCalledTimes(100);
});

it('accepts only one of two concurrent changes to the same rowstamp', async () => {
  const workOrder = await createWorkOrder();
  const unlockWorkOrder = await lockWorkOrder(workOrder);
  const pendingResponses = ['INPRG', 'WMATL'].map(async (status) =>
    postSyncBatch(await createUser('technician'), [buildStatusTransaction(workOrder, status)]),
  );
  await waitForBlockedQueries(2);

  await unlockWorkOrder();

  const responses = await Promise.all(pendingResponses);
  expect(responses.filter(({ ok }) => !ok)).toMatchObject([{ firstError: { code: 'conflict' } }]);
});

it('makes /sync/resolve wait for a batch that is being applied', async () => {
  const technician = await createUser('technician');
  const workOrder = await createWorkOrder();
  const batchId = randomUUID();
  const unlockWorkOrder = await lockWorkOrder(workOrder);
  const pendingSync = postSyncBatch(technician, [buildLaborTransaction(workOrder)], { batchId });
  await waitForBlockedQueries(1);
  const pendingResolution = postJson(technician, '/sync/resolve', { batchId });
  await waitForBlockedQueries(2);

  await unlockWorkOrder();

  expect((await pendingResolution).body).toEqual({
    ok: true,
    records: (await pendingSync).records,
  });
});

it('retries a batch after a deadlock', async () => {
  const transaction = buildLaborTransaction(await createWorkOrder());
  vi.spyOn(createLaborHandler, 'apply').mockImplementationOnce(async (context) => {
    await context.database.execute(sql`do $$ begin raise deadlock_detected; end $$`);
    return [];
  });

  const response = await postSyncBatch(await createUser('technician'), [transaction]);

  expect(response.records[0].data.labor).toHaveLength(1);
});

it('neither applies nor rejects a batch whose database connection is lost', async () => {
  const technician = await createUser('technician');
  const request = {
    batchId: randomUUID(),
    transactions: [buildLaborTransaction(await createWorkOrder())],
  };
  vi.spyOn(createLaborHandler, 'apply').mockImplementationOnce(async (context) => {
    await context.database.execute(sql`select pg_terminate_backend(pg_backend_pid())`);
    return [];
  });

  const firstResponse = await postJson(technician, '/sync', request);
  const secondResponse = await postJson(technician, '/sync', request);

  expect(firstResponse.status).toBe(500);
  expect(secondResponse.body.records[0].data.labor).toHaveLength(1);
});
