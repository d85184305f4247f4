import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildLaborChange, buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { getQueuedLocalId } from '../../../../dev/testing/deviceState';
import { createOfflineDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const workOrder = buildWorkOrder();
const newWorkOrder = buildWorkOrder({ id: 'new' });
let device: TestDevice;

beforeEach(async () => {
  const server = new FakeServer();
  server.records.putRecords('workOrder', workOrder);
  device = await createOfflineDevice(server);
  await device.user.sync.saveChanges([
    buildLaborChange(workOrder, 2),
    { kind: 'note.create', payload: { woId: workOrder.id, text: 'Seal is worn' } },
    {
      kind: 'workOrder.create',
      payload: { woId: 'new', description: 'Replace seal', priority: 2 },
    },
  ]);
});

function getQueuedKinds() {
  return device.user.queueStore.getState().transactions.map(({ kind }) => kind);
}

it('keeps the order after an edit that refers to nothing new', async () => {
  await device.user.queue.replaceChange(
    getQueuedLocalId(device, 0),
    buildLaborChange(workOrder, 3),
  );

  expect(getQueuedKinds()).toEqual(['labor.create', 'note.create', 'workOrder.create']);
});

it('creates a work order before a change that was edited to refer to it', async () => {
  await device.user.queue.replaceChange(
    getQueuedLocalId(device, 0),
    buildLaborChange(newWorkOrder, 2),
  );

  expect(getQueuedKinds()).toEqual(['workOrder.create', 'labor.create', 'note.create']);
});

it('creates a work order before a change that was moved to it', async () => {
  await device.user.queue.moveChange(getQueuedLocalId(device, 0), newWorkOrder.id);

  expect(getQueuedKinds()).toEqual(['workOrder.create', 'labor.create', 'note.create']);
});
