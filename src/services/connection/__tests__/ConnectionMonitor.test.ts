import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildLaborChange, buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import {
  createOfflineDevice,
  createPreparedDevice,
  createSignedInDevice,
} from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const DAY_MS = 24 * 3_600_000;
const workOrder = buildWorkOrder();
let server: FakeServer;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder);
});

function getConnectionState(device: TestDevice) {
  return device.user.connectionStore.getState();
}

async function createDisconnectedDevice() {
  const device = await createPreparedDevice(server);
  server.injectFault({ fault: 'unreachable' });
  await jest.advanceTimersByTimeAsync(14_000);
  return device;
}

async function restoreNetwork() {
  server.clearFaults();
  await jest.advanceTimersByTimeAsync(10_000);
}

describe('with offline data ready', () => {
  it.each(['noResponse', 'unreachable', 'serverError', 'captivePortal'] as const)(
    'switches an idle app to Offline within 14 s of the fault %s',
    async (fault) => {
      const device = await createPreparedDevice(server);

      server.injectFault({ fault });
      await jest.advanceTimersByTimeAsync(14_010);

      expect(getConnectionState(device).mode).toBe('offline');
    },
  );

  it('switches within 3 s when the device reports a network change', async () => {
    const device = await createPreparedDevice(server);
    server.injectFault({ fault: 'unreachable' });

    device.emitNetworkChange();
    await jest.advanceTimersByTimeAsync(3_000);

    expect(getConnectionState(device).mode).toBe('offline');
  });

  it('does not count a 4xx as a failure', async () => {
    const device = await createPreparedDevice(server);

    await expect(device.user.records.fetchRecord('workOrder', 'unknown')).rejects.toThrow();

    expect(getConnectionState(device).consecutiveFailureCount).toBe(0);
  });

  it('does not probe in the background', async () => {
    const device = await createPreparedDevice(server);
    device.setForeground(false);
    server.requestLog.length = 0;

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(server.requestLog).toEqual([]);
  });
});

describe('without offline data', () => {
  it('aborts a call at 15 s and stays Online', async () => {
    const device = await createSignedInDevice(server);
    server.injectFault({ fault: 'noResponse' });

    const reading = device.user.records.fetchRecord('workOrder', workOrder.id).catch(String);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await reading).toBe('ConnectionError: No response within 15 s');
    expect(getConnectionState(device)).toMatchObject({ mode: 'online', isReachable: false });
  });

  it('stays Online when the data is more than 14 days old', async () => {
    const device = await createPreparedDevice(server);
    device.clockOffsetMs = 15 * DAY_MS;

    server.injectFault({ fault: 'unreachable' });
    await jest.advanceTimersByTimeAsync(14_000);

    expect(getConnectionState(device)).toMatchObject({ mode: 'online', isReachable: false });
  });
});

describe('reconnecting', () => {
  it('returns to Online when the queue is empty', async () => {
    const device = await createDisconnectedDevice();

    await restoreNetwork();

    expect(getConnectionState(device).mode).toBe('online');
  });

  it('sends no queued change until Sync is tapped', async () => {
    const device = await createDisconnectedDevice();
    await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);

    await restoreNetwork();

    expect(getConnectionState(device)).toMatchObject({ mode: 'offline', isReachable: true });
    expect(server.countRequests('POST /sync')).toBe(0);
  });

  it('returns to Online only when the open form closes', async () => {
    const device = await createDisconnectedDevice();
    const closeForm = device.user.connection.registerOpenForm();
    await restoreNetwork();
    expect(getConnectionState(device).mode).toBe('offline');

    closeForm();

    expect(getConnectionState(device).mode).toBe('online');
  });

  it('starts Offline after a restart without a network', async () => {
    const device = await createDisconnectedDevice();

    await device.restartApp();

    expect(getConnectionState(device).mode).toBe('offline');
  });
});

describe('Work offline', () => {
  it('makes no request, even after a restart', async () => {
    const device = await createOfflineDevice(server);
    server.requestLog.length = 0;

    await device.restartApp();
    device.emitNetworkChange();
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(server.requestLog).toEqual([]);
  });

  it('returns to Online when the user ends it', async () => {
    const device = await createOfflineDevice(server);

    device.user.connection.dispatchEvent('workOfflineEnded');
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getConnectionState(device).mode).toBe('online');
  });
});
