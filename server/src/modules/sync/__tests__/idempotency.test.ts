import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createUser, createWorkOrder } from '../../../../test/factories.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';
import { database, postJson, type TestClient } from '../../../../test/testServer.js';
import {
  buildLaborTransaction,
  buildStatusTransaction,
  getWorkOrder,
} from '../../../../test/workOrders.js';
import { userGroups } from '../../../database/schema/security.js';

async function resolveBatch(client: TestClient, batchId: string) {
  return (await postJson(client, '/sync/resolve', { batchId })).body;
}

describe('a transaction that is sent again', () => {
  it('is skipped, and still contributes its record', async () => {
    const technician = await createUser('technician');
    const transaction = buildLaborTransaction(await createWorkOrder());
    await postSyncBatch(technician, [transaction]);

    const response = await postSyncBatch(technician, [transaction]);

    expect(response.records[0].data.labor).toHaveLength(1);
  });

  it('is skipped within one batch', async () => {
    const transaction = buildLaborTransaction(await createWorkOrder());

    const response = await postSyncBatch(await createUser('technician'), [
      transaction,
      transaction,
    ]);

    expect(response.records[0].data.labor).toHaveLength(1);
  });

  it('does not stop the new transactions after it', async () => {
    const technician = await createUser('technician');
    const workOrder = await createWorkOrder();
    const transaction = buildStatusTransaction(workOrder, 'INPRG');
    await postSyncBatch(technician, [transaction]);

    const response = await postSyncBatch(technician, [
      transaction,
      buildLaborTransaction(workOrder),
    ]);

    expect(response.records[0].data.history).toHaveLength(2);
  });

  it('is recognized with its payload keys in another order', async () => {
    const technician = await createUser('technician');
    const transaction = buildLaborTransaction(await createWorkOrder());
    await postSyncBatch(technician, [transaction]);
    const payload = Object.fromEntries(Object.entries(transaction.payload).reverse());

    expect((await postSyncBatch(technician, [{ ...transaction, payload }])).ok).toBe(true);
  });

  it('is rejected with another payload', async () => {
    const technician = await createUser('technician');
    const transaction = buildLaborTransaction(await createWorkOrder(), { hours: 2 });
    await postSyncBatch(technician, [transaction]);

    const response = await postSyncBatch(technician, [
      { ...transaction, payload: { ...transaction.payload, hours: 3 } },
    ]);

    expect(response.firstError.code).toBe('payloadMismatch');
  });

  it('is acknowledged, without its record, after the user lost the grant', async () => {
    const technician = await createUser('technician');
    const transaction = buildLaborTransaction(await createWorkOrder());
    await postSyncBatch(technician, [transaction]);
    await database.delete(userGroups).where(eq(userGroups.userId, technician.id));

    expect(await postSyncBatch(technician, [transaction])).toEqual({ ok: true, records: [] });
  });
});

it('repeats the rejection for a delayed copy of a batch that would now be valid', async () => {
  const technician = await createUser('technician');
  const workOrder = await createWorkOrder({ status: 'WAPPR' });
  const batchId = randomUUID();
  const transactions = [buildLaborTransaction(workOrder)];
  await postSyncBatch(technician, transactions, { batchId });
  await postSyncBatch(await createUser('supervisor'), [buildStatusTransaction(workOrder, 'APPR')]);

  const response = await postSyncBatch(technician, transactions, { batchId });

  expect(response.firstError.code).toBe('invalidStatus');
});

describe('POST /sync/resolve', () => {
  it('returns the success response of an applied batch', async () => {
    const technician = await createUser('technician');
    const batchId = randomUUID();
    const { records } = await postSyncBatch(
      technician,
      [buildLaborTransaction(await createWorkOrder())],
      { batchId },
    );

    expect(await resolveBatch(technician, batchId)).toEqual({ ok: true, records });
  });

  it('reports a rejected batch as not applied', async () => {
    const technician = await createUser('technician');
    const batchId = randomUUID();
    await postSyncBatch(technician, [buildTransaction('labor.create', {})], { batchId });

    expect(await resolveBatch(technician, batchId)).toEqual({ ok: false });
  });

  it('reports a batch that never arrived as not applied', async () => {
    expect(await resolveBatch(await createUser('technician'), randomUUID())).toEqual({ ok: false });
  });

  it('causes a late request for the batch to be refused', async () => {
    const technician = await createUser('technician');
    const workOrder = await createWorkOrder();
    const batchId = randomUUID();
    await resolveBatch(technician, batchId);

    const response = await postJson(technician, '/sync', {
      batchId,
      transactions: [buildLaborTransaction(workOrder)],
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'batchAborted' } });
    expect((await getWorkOrder(technician, workOrder)).labor).toEqual([]);
  });

  it('does not reveal the batch of another user', async () => {
    const batchId = randomUUID();
    await postSyncBatch(
      await createUser('technician'),
      [buildLaborTransaction(await createWorkOrder())],
      { batchId },
    );

    expect(await resolveBatch(await createUser('technician'), batchId)).toEqual({ ok: false });
  });
});
