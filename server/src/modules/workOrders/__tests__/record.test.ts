import { expect, it } from 'vitest';

import {
  createAsset,
  createLocation,
  createSite,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { database, getJson } from '../../../../test/testServer.js';
import { getWorkOrder } from '../../../../test/workOrders.js';
import { safetyItems, workOrderTasks } from '../../../database/schema/workOrders.js';

it('names the asset, location, parent and assignee', async () => {
  const technician = await createUser('technician', { displayName: 'Dana Okafor' });
  const workOrder = await createWorkOrder({
    assetnum: (await createAsset({ description: 'Blower 1' })).assetnum,
    location: (await createLocation({ description: 'Blower house' })).location,
    parentWoId: (await createWorkOrder({ wonum: 'WO-1' })).id,
    assignedTo: technician.username,
  });

  expect(await getWorkOrder(technician, workOrder)).toMatchObject({
    assetDescription: 'Blower 1',
    locationDescription: 'Blower house',
    parentWonum: 'WO-1',
    assignedToName: 'Dana Okafor',
  });
});

it('lists the tasks by taskId', async () => {
  const workOrder = await createWorkOrder();
  await database.insert(workOrderTasks).values([
    { woId: workOrder.id, taskId: 20, description: 'Refill' },
    { woId: workOrder.id, taskId: 10, description: 'Drain', status: 'COMP' },
  ]);

  const { tasks } = await getWorkOrder(await createUser('technician'), workOrder);

  expect(tasks).toEqual([
    { taskId: 10, description: 'Drain', status: 'COMP' },
    { taskId: 20, description: 'Refill', status: 'APPR' },
  ]);
});

it('includes the safety plan', async () => {
  const workOrder = await createWorkOrder();
  await database
    .insert(safetyItems)
    .values({ woId: workOrder.id, position: 1, type: 'hazard', text: 'Hot casing' });

  const record = await getWorkOrder(await createUser('technician'), workOrder);

  expect(record.safetyItems).toEqual([{ type: 'hazard', text: 'Hot casing' }]);
});

it('answers 404 for a work order of another site', async () => {
  const { id } = await createWorkOrder({ siteId: (await createSite()).siteId });

  expect((await getJson(await createUser('supervisor'), `/workorders/${id}`)).status).toBe(404);
});

it('answers 403 to a clerk', async () => {
  const { id } = await createWorkOrder();

  expect((await getJson(await createUser('clerk'), `/workorders/${id}`)).status).toBe(403);
});
