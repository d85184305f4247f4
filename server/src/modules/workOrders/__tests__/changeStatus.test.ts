import { describe, expect, it } from 'vitest';

import { createUser, createWorkOrder } from '../../../../test/factories.js';
import { postSyncBatch } from '../../../../test/sync.js';
import {
  buildLaborTransaction,
  buildStatusTransaction,
  getWorkOrder,
} from '../../../../test/workOrders.js';

describe('transitions', () => {
  it.each([
    [
      'technician',
      {
        WAPPR: [],
        APPR: ['INPRG', 'WMATL', 'COMP'],
        WMATL: ['INPRG', 'COMP'],
        INPRG: ['WMATL', 'COMP'],
        COMP: [],
        CLOSE: [],
        CAN: [],
      },
    ],
    [
      'supervisor',
      {
        WAPPR: ['APPR', 'WMATL', 'INPRG', 'CAN'],
        APPR: ['INPRG', 'WMATL', 'COMP', 'WAPPR', 'CLOSE', 'CAN'],
        WMATL: ['INPRG', 'COMP', 'APPR', 'WAPPR', 'CLOSE', 'CAN'],
        INPRG: ['WMATL', 'COMP', 'WAPPR', 'CLOSE'],
        COMP: ['CLOSE', 'INPRG'],
        CLOSE: [],
        CAN: [],
      },
    ],
  ])('follow the default workflow for a %s', async (groupId, expectedTransitions) => {
    const { transitions } = await getWorkOrder(await createUser(groupId), await createWorkOrder());

    expect(transitions).toEqual(expectedTransitions);
  });

  it('exclude CAN once the work order has labor', async () => {
    const supervisor = await createUser('supervisor');
    const workOrder = await createWorkOrder();

    await postSyncBatch(supervisor, [buildLaborTransaction(workOrder)]);

    expect((await getWorkOrder(supervisor, workOrder)).transitions.APPR).not.toContain('CAN');
  });
});

describe('workOrder.changeStatus', () => {
  it('records who changed the status, when and why', async () => {
    const technician = await createUser('technician', { displayName: 'Dana Okafor' });
    const workOrder = await createWorkOrder();
    const createdAt = '2024-03-04T09:12:00.000Z';
    const transaction = buildStatusTransaction(workOrder, 'WMATL', { memo: 'No seal in stock' });

    await postSyncBatch(technician, [{ ...transaction, createdAt }]);

    expect(await getWorkOrder(technician, workOrder)).toMatchObject({
      status: 'WMATL',
      changedByName: 'Dana Okafor',
      changedAt: createdAt,
      history: [
        {
          localId: transaction.localId,
          kind: 'workOrder.changeStatus',
          at: createdAt,
          userName: 'Dana Okafor',
          status: 'WMATL',
          memo: 'No seal in stock',
        },
      ],
    });
  });

  it('dates the start and the finish by the device', async () => {
    const technician = await createUser('technician');
    const workOrder = await createWorkOrder();

    await postSyncBatch(technician, [
      { ...buildStatusTransaction(workOrder, 'INPRG'), createdAt: '2024-03-04T09:00:00+01:00' },
      { ...buildStatusTransaction(workOrder, 'COMP'), createdAt: '2024-03-04T11:00:00+01:00' },
    ]);

    expect(await getWorkOrder(technician, workOrder)).toMatchObject({
      startedAt: '2024-03-04T08:00:00.000Z',
      finishedAt: '2024-03-04T10:00:00.000Z',
    });
  });

  it.each([
    ['CLOSE', '2024-03-04T10:00:00.000Z'],
    ['INPRG', null],
  ])('from COMP to %s leaves finishedAt as %s', async (status, expectedFinishedAt) => {
    const supervisor = await createUser('supervisor');
    const workOrder = await createWorkOrder({ status: 'COMP', finishedAt: '2024-03-04T10:00:00Z' });

    await postSyncBatch(supervisor, [buildStatusTransaction(workOrder, status)]);

    expect(await getWorkOrder(supervisor, workOrder)).toMatchObject({
      status,
      finishedAt: expectedFinishedAt,
    });
  });

  it('rejects a transition that the workflow lacks', async () => {
    const workOrder = await createWorkOrder({ wonum: 'WO-1', status: 'CLOSE' });

    const response = await postSyncBatch(await createUser('supervisor'), [
      buildStatusTransaction(workOrder, 'INPRG'),
    ]);

    expect(response.firstError).toMatchObject({
      code: 'invalidTransition',
      message: 'WO-1 cannot change from Closed to In progress.',
    });
  });

  it('rejects approval by a technician', async () => {
    const workOrder = await createWorkOrder({ status: 'WAPPR' });

    const response = await postSyncBatch(await createUser('technician'), [
      buildStatusTransaction(workOrder, 'APPR'),
    ]);

    expect(response.firstError.code).toBe('forbidden');
  });

  it('cancels a work order without labor', async () => {
    const response = await postSyncBatch(await createUser('supervisor'), [
      buildStatusTransaction(await createWorkOrder(), 'CAN'),
    ]);

    expect(response.records[0].data.status).toBe('CAN');
  });

  it('rejects cancelling a work order with labor', async () => {
    const workOrder = await createWorkOrder({ wonum: 'WO-1' });

    const response = await postSyncBatch(await createUser('supervisor'), [
      buildLaborTransaction(workOrder),
      buildStatusTransaction(workOrder, 'CAN'),
    ]);

    expect(response.firstError.message).toBe(
      'WO-1 has labor or materials, so it cannot be cancelled.',
    );
  });
});
