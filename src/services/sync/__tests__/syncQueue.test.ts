import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildLaborChange,
  buildStatusChange,
  buildWorkOrder,
} from '../../../../dev/fakeServer/fixtures/workOrders';
import {
  getLogMessages,
  getQueuedLocalId,
  getQueueStates,
  readDisplayedRecord,
} from '../../../../dev/testing/deviceState';
import { createOfflineDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import { ChangeLockedError } from '../../errors';

const workOrder = buildWorkOrder({ wonum: 'WO-1042' });
let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder);
  device = await createOfflineDevice(server);
});

async function queueLabor(...hourValues: number[]) {
  for (const hours of hourValues) {
    await device.user.sync.saveChanges([buildLaborChange(workOrder, hours)]);
  }
}

function rejectLaborOf(hours: number) {
  server.batches.findRuleViolation = ({ payload }) =>
    'hours' in payload &&
    payload.hours === hours && { code: 'invalid', message: 'Too many hours.' };
}

function getServerHours() {
  return server.records.getRecord('workOrder', workOrder.id)?.labor.map(({ hours }) => hours);
}

it('sends all queued changes in one request', async () => {
  await queueLabor(1, 2, 3);

  await device.user.sync.syncQueue();

  expect(server.countRequests('POST /sync')).toBe(1);
  expect(getServerHours()).toEqual([1, 2, 3]);
  expect(getQueueStates(device)).toEqual([]);
});

it('keeps the creation order when the clock is set back', async () => {
  await device.user.sync.saveChanges([buildStatusChange(workOrder, 'INPRG')]);
  device.clockOffsetMs = -3_600_000;
  await device.user.sync.saveChanges([buildStatusChange(workOrder, 'COMP')]);
  await device.restartApp();

  await device.user.sync.syncQueue();

  expect(server.records.getRecord('workOrder', workOrder.id)?.status).toBe('COMP');
});

it('keeps a change that is saved while a batch is in flight', async () => {
  await queueLabor(1);
  server.injectFault({ fault: 'holdResponse', request: 'POST /sync', count: 1 });
  const syncing = device.user.sync.syncQueue();
  await jest.advanceTimersByTimeAsync(100);

  await queueLabor(2);
  server.releaseResponses();
  await syncing;

  expect(getQueueStates(device)).toEqual(['queued']);
  expect((await readDisplayedRecord(device, 'workOrder', workOrder.id))?.labor).toMatchObject([
    { hours: 1 },
    { hours: 2 },
  ]);
});

describe('a rejected batch', () => {
  beforeEach(async () => {
    await queueLabor(1, 2, 3);
    rejectLaborOf(2);
    await device.user.sync.syncQueue();
  });

  it('stays whole in the queue', () => {
    expect(getQueueStates(device)).toEqual(['queued', 'rejected', 'queued']);
    expect(getServerHours()).toEqual([]);
  });

  it("is logged with the failing change and the server's message", () => {
    expect(getLogMessages(device)).toContain(
      'Nothing was applied. Change 2 of 3, “Log 2 h of labor” (WO-1042), was rejected: Too many hours.',
    );
  });

  it('syncs after the failing change is discarded', async () => {
    await device.user.queue.discardChange(getQueuedLocalId(device, 1));
    await device.user.sync.syncQueue();

    expect(getServerHours()).toEqual([1, 3]);
  });

  it('syncs in the same order after the failing change is edited', async () => {
    const localId = getQueuedLocalId(device, 1);
    await device.user.queue.replaceChange(localId, buildLaborChange(workOrder, 2.5));
    await device.user.sync.syncQueue();

    expect(getServerHours()).toEqual([1, 2.5, 3]);
  });
});

describe('a conflict', () => {
  beforeEach(async () => {
    await device.user.sync.saveChanges([buildStatusChange(workOrder, 'INPRG')]);
    server.records.putRecords('workOrder', { ...workOrder, status: 'WMATL', rowstamp: '2' });
    await device.user.sync.syncQueue();
  });

  it("shows the other user's version after Discard", async () => {
    await device.user.queue.discardChange(getQueuedLocalId(device, 0));

    expect((await readDisplayedRecord(device, 'workOrder', workOrder.id))?.status).toBe('WMATL');
  });

  it('syncs after Re-apply', async () => {
    await device.user.queue.reapplyChange(getQueuedLocalId(device, 0));
    await device.user.sync.syncQueue();

    expect(server.records.getRecord('workOrder', workOrder.id)?.status).toBe('INPRG');
  });
});

describe('an unknown outcome', () => {
  async function killAppWhileSending(fault: 'holdResponse' | 'noResponse') {
    await queueLabor(1);
    server.injectFault({ fault, request: 'POST /sync', count: 1 });
    void device.user.sync.syncQueue();
    await jest.advanceTimersByTimeAsync(100);
    await device.stopApp();
  }

  it('empties the queue after a restart if the server applied the batch', async () => {
    await killAppWhileSending('holdResponse');

    await device.restartApp();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getQueueStates(device)).toEqual([]);
    expect(getServerHours()).toEqual([1]);
  });

  it('queues the change again after a restart if the server never received it', async () => {
    await killAppWhileSending('noResponse');

    await device.restartApp();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getQueueStates(device)).toEqual(['queued']);
    expect(getServerHours()).toEqual([]);
  });

  it('cannot be discarded', async () => {
    await queueLabor(1);
    server.injectFault({ fault: 'unreachable', request: 'POST /sync' });
    server.injectFault({ fault: 'unreachable', request: 'POST /sync/resolve' });
    await device.user.sync.syncQueue();

    const discarding = device.user.queue.discardChange(getQueuedLocalId(device, 0));

    await expect(discarding).rejects.toThrow(ChangeLockedError);
  });
});
