import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { createSite, createUser, createWorkOrder } from '../../../../test/factories.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';
import { postJson } from '../../../../test/testServer.js';
import {
  buildLaborTransaction,
  buildStatusTransaction,
  getWorkOrder,
} from '../../../../test/workOrders.js';
import { createLaborHandler } from '../../workOrders/handlers/createLabor.js';

describe('an accepted batch', () => {
  it('returns each touched record once, as its detail route does', async () => {
    const technician = await createUser('technician');
    const workOrder = await createWorkOrder();

    const response = await postSyncBatch(technician, [
      buildLaborTransaction(workOrder),
      buildStatusTransaction(workOrder, 'INPRG'),
    ]);

    expect(response).toEqual({
      ok: true,
      records: [{ type: 'workOrder', data: await getWorkOrder(technician, workOrder) }],
    });
  });

  it('may be empty', async () => {
    expect(await postSyncBatch(await createUser('technician'), [])).toEqual({
      ok: true,
      records: [],
    });
  });

  it('applies in array order when the clock was set back', async () => {
    const workOrder = await createWorkOrder();

    const response = await postSyncBatch(await createUser('technician'), [
      { ...buildStatusTransaction(workOrder, 'INPRG'), createdAt: '2024-03-04T10:00:00Z' },
      { ...buildStatusTransaction(workOrder, 'COMP'), createdAt: '2024-03-04T09:00:00Z' },
    ]);

    expect(response.records[0].data.status).toBe('COMP');
  });

  it('clamps future times to the time of the server', async () => {
    const future = '2999-01-01T00:00:00Z';
    const transaction = buildLaborTransaction(await createWorkOrder(), { startAt: future });

    const response = await postSyncBatch(await createUser('technician'), [
      { ...transaction, createdAt: future },
    ]);

    const { history, labor } = response.records[0].data;
    expect(Date.parse(history[0].at)).toBeLessThanOrEqual(Date.now());
    expect(labor[0].startAt).toBe(history[0].at);
  });

  it('keeps text that ends in half of an emoji', async () => {
    const transaction = buildStatusTransaction(await createWorkOrder(), 'INPRG', {
      memo: 'Done \ud83d',
    });

    const response = await postSyncBatch(await createUser('technician'), [transaction]);

    expect(response.records[0].data.history[0].memo).toBe('Done \ufffd');
  });

  it('may hold 2,000 transactions', async () => {
    const technician = await createUser('technician');
    const workOrder = await createWorkOrder();
    const transactions = range(1000).flatMap((index) => [
      buildLaborTransaction(workOrder),
      buildStatusTransaction(workOrder, index % 2 === 0 ? 'INPRG' : 'WMATL'),
    ]);

    await postSyncBatch(technician, transactions);

    expect((await getWorkOrder(technician, workOrder)).history).toHaveLength(2000);
  });
});

describe('a rejected batch', () => {
  it('applies none of its transactions', async () => {
    const technician = await createUser('technician');
    const workOrder = await createWorkOrder();
    const original = await getWorkOrder(technician, workOrder);

    await postSyncBatch(technician, [
      buildStatusTransaction(workOrder, 'INPRG'),
      buildLaborTransaction(workOrder, { hours: 25 }),
      buildLaborTransaction(workOrder),
    ]);

    expect(await getWorkOrder(technician, workOrder)).toEqual(original);
  });

  it('names the first failure even when a later transaction is malformed', async () => {
    const forbidden = buildStatusTransaction(await createWorkOrder(), 'CLOSE');

    const response = await postSyncBatch(await createUser('technician'), [
      forbidden,
      buildTransaction('labor.create', {}),
    ]);

    expect(response.firstError.localId).toBe(forbidden.localId);
  });

  it.each([
    [{ kind: 'labor.teleport' }, 'unknownKind'],
    [{ kind: 7 }, 'invalidPayload'],
    [{ payload: undefined }, 'invalidPayload'],
    [{ createdAt: 'yesterday' }, 'invalidPayload'],
    [{ localId: 'not a UUID \0' }, 'invalidPayload'],
  ])('answers 422 and names a transaction with %j', async (overrides, code) => {
    const transaction = { ...buildLaborTransaction(await createWorkOrder()), ...overrides };

    const response = await postJson(await createUser('technician'), '/sync', {
      batchId: randomUUID(),
      transactions: [transaction],
    });

    expect(response).toMatchObject({
      status: 422,
      body: { ok: false, firstError: { localId: transaction.localId, code, currentRecord: null } },
    });
  });

  it('names a transaction whose text has a NUL character', async () => {
    const transaction = buildStatusTransaction(await createWorkOrder(), 'INPRG', { memo: 'a\0' });

    const response = await postSyncBatch(await createUser('technician'), [transaction]);

    expect(response.firstError).toMatchObject({
      localId: transaction.localId,
      code: 'invalidPayload',
    });
  });

  it('names a transaction that the user has no grant for', async () => {
    const transaction = buildLaborTransaction(await createWorkOrder());

    const response = await postSyncBatch(await createUser('clerk'), [transaction]);

    expect(response.firstError).toMatchObject({ localId: transaction.localId, code: 'forbidden' });
  });

  it('names a transaction on a record of another site', async () => {
    const transaction = buildLaborTransaction(
      await createWorkOrder({ siteId: (await createSite()).siteId }),
    );

    const response = await postSyncBatch(await createUser('supervisor'), [transaction]);

    expect(response.firstError).toMatchObject({ localId: transaction.localId, code: 'notFound' });
  });

  it('names a transaction that violates a database constraint', async () => {
    const transaction = buildLaborTransaction(await createWorkOrder());
    await postSyncBatch(await createUser('technician'), [transaction]);

    const response = await postSyncBatch(await createUser('technician'), [transaction]);

    expect(response.firstError).toMatchObject({
      localId: transaction.localId,
      code: 'constraintViolation',
    });
  });

  it('names a transaction whose handler throws, without the text of the exception', async () => {
    const transaction = buildLaborTransaction(await createWorkOrder());
    vi.spyOn(createLaborHandler, 'apply').mockRejectedValueOnce(new TypeError('row is undefined'));

    const response = await postSyncBatch(await createUser('technician'), [transaction]);

    expect(response.firstError).toMatchObject({
      localId: transaction.localId,
      code: 'internalError',
      message: 'The server had a problem with this change.',
    });
  });
});

it('refuses more than 5,000 transactions', async () => {
  const workOrder = await createWorkOrder();
  const transactions = range(5001).map(() => buildLaborTransaction(workOrder));

  expect((await postSyncBatch(await createUser('technician'), transactions)).code).toBe(
    'batchTooLarge',
  );
});
