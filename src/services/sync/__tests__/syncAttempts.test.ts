import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildLaborChange, buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { getQueueStates } from '../../../../dev/testing/deviceState';
import { createPreparedDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const workOrder = buildWorkOrder();
let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder);
  device = await createPreparedDevice(server);
});

function saveLabor(hours: number) {
  return device.user.sync.saveChanges([buildLaborChange(workOrder, hours)]);
}

function getAppliedPayloads() {
  return server.batches.appliedTransactions.map(({ payload }) => payload);
}

describe('Sync while Offline', () => {
  beforeEach(async () => {
    device.user.connection.dispatchEvent('workOfflineStarted');
    await saveLabor(1);
  });

  it.each(['unreachable', 'captivePortal'] as const)(
    'leaves the queue editable after the fault %s',
    async (fault) => {
      server.injectFault({ fault });

      const result = await device.user.sync.syncQueue();

      expect(result.outcome).toBe('unanswered');
      expect(getQueueStates(device)).toEqual(['queued']);
    },
  );

  it('leaves the queue editable when the token has expired', async () => {
    server.expireTokens();

    await device.user.sync.syncQueue();

    expect(getQueueStates(device)).toEqual(['queued']);
  });

  it('asks again for a sign-in that was postponed', async () => {
    server.expireTokens();
    device.user.sessionStore.setState({ isExpired: true, isSignInPostponed: true });

    await device.user.sync.syncQueue();

    expect(device.user.sessionStore.getState().isSignInPostponed).toBe(false);
  });
});

describe('Sync behind an online save that times out', () => {
  beforeEach(async () => {
    server.injectFault({ fault: 'noResponse', request: 'POST /sync', count: 1 });
    void saveLabor(1);
    await jest.advanceTimersByTimeAsync(100);
  });

  it('sends that change', async () => {
    const syncing = device.user.sync.syncQueue();
    await jest.advanceTimersByTimeAsync(15_000);
    await syncing;

    expect(getAppliedPayloads()).toMatchObject([{ hours: 1 }]);
  });

  it('keeps the creation order of the changes saved meanwhile', async () => {
    const syncing = device.user.sync.syncQueue();
    void saveLabor(2);
    await jest.advanceTimersByTimeAsync(100);
    // A save made while Offline joins the queue at once, while the earlier ones still wait to be sent.
    device.user.connectionStore.setState({ mode: 'offline' });
    await saveLabor(3);
    await jest.advanceTimersByTimeAsync(15_000);
    await syncing;

    await device.user.sync.syncQueue();

    expect(getAppliedPayloads()).toMatchObject([{ hours: 1 }, { hours: 2 }, { hours: 3 }]);
  });
});

it('applies a change once when the disk fills while it is sent', async () => {
  server.injectFault({ fault: 'holdResponse', request: 'POST /sync', count: 1 });
  const saving = saveLabor(1);
  await jest.advanceTimersByTimeAsync(100);
  device.sqlite.isDiskFull = true;
  server.releaseResponses();
  await saving;

  device.sqlite.isDiskFull = false;
  await device.user.sync.syncQueue();

  expect(getAppliedPayloads()).toMatchObject([{ hours: 1 }]);
  expect(getQueueStates(device)).toEqual([]);
});

it('waits longer than 15 s for the answer to 2,000 changes', async () => {
  device.user.connection.dispatchEvent('workOfflineStarted');
  await device.user.sync.saveChanges(
    Array.from({ length: 2_000 }, () => buildLaborChange(buildWorkOrder(), 1)),
  );
  server.injectFault({ fault: 'holdResponse', request: 'POST /sync' });

  const syncing = device.user.sync.syncQueue();
  await jest.advanceTimersByTimeAsync(40_000);
  server.releaseResponses();

  expect((await syncing).outcome).toBe('applied');
  expect(server.countRequests('POST /sync')).toBe(1);
});
