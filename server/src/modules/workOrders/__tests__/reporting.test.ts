import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createSite, createUser, createWorkOrder } from '../../../../test/factories.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';
import { database } from '../../../../test/testServer.js';
import { buildLaborTransaction } from '../../../../test/workOrders.js';
import { workOrderTasks } from '../../../database/schema/workOrders.js';

const LEAK_REPORT = { problemCode: 'LEAK', causeCode: 'WEAR', remedyCode: null };
const CORRECTED_PERIOD = { hours: 3, startAt: '2024-03-04T07:00:00.000Z' };

async function postChange(kind: string, { id }: { id: string }, payload: object) {
  const transaction = buildTransaction(kind, { woId: id, ...payload });
  return postSyncBatch(await createUser('technician'), [transaction]);
}

describe('tasks', () => {
  async function createWorkOrderWithTask(status: 'APPR' | 'COMP') {
    const workOrder = await createWorkOrder();
    await database
      .insert(workOrderTasks)
      .values({ woId: workOrder.id, taskId: 10, description: 'Drain the casing', status });
    return workOrder;
  }

  it('completes a task without changing the rowstamp', async () => {
    const workOrder = await createWorkOrderWithTask('APPR');

    const { records } = await postChange('task.complete', workOrder, { taskId: 10 });

    expect(records[0].data).toMatchObject({ rowstamp: '1', tasks: [{ status: 'COMP' }] });
  });

  it('reopens a task', async () => {
    const workOrder = await createWorkOrderWithTask('COMP');

    const { records } = await postChange('task.reopen', workOrder, { taskId: 10 });

    expect(records[0].data.tasks[0].status).toBe('APPR');
  });

  it('rejects an unknown task', async () => {
    const response = await postChange('task.complete', await createWorkOrder(), { taskId: 10 });

    expect(response.firstError.code).toBe('notFound');
  });
});

describe('notes', () => {
  it('adds a note to the history', async () => {
    const { records } = await postChange('note.create', await createWorkOrder(), { text: 'Worn' });

    expect(records[0].data.history).toMatchObject([{ kind: 'note.create', memo: 'Worn' }]);
  });

  it('accepts a note that was written before the cancellation', async () => {
    const { id: woId } = await createWorkOrder({ status: 'CAN' });
    const note = buildTransaction('note.create', { woId, text: 'Worn' });

    const response = await postSyncBatch(await createUser('technician'), [
      { ...note, createdAt: '2024-03-04T08:00:00.000Z' },
    ]);

    expect(response.ok).toBe(true);
  });
});

describe('failure reports', () => {
  it('replaces the earlier report', async () => {
    const workOrder = await createWorkOrder();
    await postChange('workOrder.reportFailure', workOrder, { ...LEAK_REPORT, remedyCode: 'RESET' });

    const { records } = await postChange('workOrder.reportFailure', workOrder, LEAK_REPORT);

    expect(records[0].data.failureReport).toEqual(LEAK_REPORT);
  });

  it('rejects a code of another type', async () => {
    const report = { ...LEAK_REPORT, causeCode: 'LEAK' };

    const response = await postChange('workOrder.reportFailure', await createWorkOrder(), report);

    expect(response.firstError.message).toBe('LEAK is not a cause code.');
  });
});

describe('labor corrections', () => {
  async function createLaborEntry() {
    const author = await createUser('technician');
    const workOrder = await createWorkOrder();
    const creation = buildLaborTransaction(workOrder);
    await postSyncBatch(author, [creation]);
    return { author, workOrder, key: { woId: workOrder.id, laborLocalId: creation.localId } };
  }

  it('corrects an own entry', async () => {
    const { author, key } = await createLaborEntry();

    const { records } = await postSyncBatch(author, [
      buildTransaction('labor.update', { ...key, ...CORRECTED_PERIOD }),
    ]);

    expect(records[0].data.labor).toMatchObject([
      { localId: key.laborLocalId, ...CORRECTED_PERIOD },
    ]);
  });

  it('deletes an own entry', async () => {
    const { author, key } = await createLaborEntry();

    const { records } = await postSyncBatch(author, [buildTransaction('labor.delete', key)]);

    expect(records[0].data.labor).toEqual([]);
  });

  it.each(['labor.update', 'labor.delete'])('rejects %s of a colleague’s entry', async (kind) => {
    const { workOrder, key } = await createLaborEntry();

    const response = await postChange(kind, workOrder, { ...key, ...CORRECTED_PERIOD });

    expect(response.firstError.message).toBe('You can only correct your own labor.');
  });
});

describe.each([
  ['task.complete', { taskId: 10 }],
  ['note.create', { text: 'Worn' }],
  ['workOrder.reportFailure', LEAK_REPORT],
  ['labor.delete', { laborLocalId: randomUUID() }],
])('%s', (kind, payload) => {
  it('is rejected after closing', async () => {
    const workOrder = await createWorkOrder({ status: 'CLOSE', changedAt: '2024-03-04T08:00:00Z' });

    expect((await postChange(kind, workOrder, payload)).firstError.code).toBe('invalidStatus');
  });

  it('is rejected for another site', async () => {
    const workOrder = await createWorkOrder({ siteId: (await createSite()).siteId });

    const { firstError } = await postChange(kind, workOrder, payload);

    expect(firstError.message).toBe('This work order was not found.');
  });

  it('is rejected without the update grant', async () => {
    const transaction = buildTransaction(kind, { woId: (await createWorkOrder()).id, ...payload });

    const { firstError } = await postSyncBatch(await createUser('clerk'), [transaction]);

    expect(firstError.code).toBe('forbidden');
  });
});
