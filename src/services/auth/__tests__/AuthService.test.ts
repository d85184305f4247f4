import { FAKE_SERVER_URL, FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildProfile, FAKE_PASSWORD } from '../../../../dev/fakeServer/fixtures/profile';
import { buildLaborChange, buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { getQueueStates } from '../../../../dev/testing/deviceState';
import {
  createDevice,
  createOfflineDevice,
  createSignedInDevice,
} from '../../../../dev/testing/signedInDevice';

const workOrder = buildWorkOrder();
let server: FakeServer;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder);
  server.profiles.push(
    buildProfile({ user: { id: 'lee-id', username: 'lee', displayName: 'Lee' } }),
  );
});

async function createDeviceWithUnsentWork() {
  const device = await createOfflineDevice(server);
  await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);
  return device;
}

describe('server setup', () => {
  it('finds the server at an address with spaces, a trailing slash and no scheme', async () => {
    const serverInfo = await createDevice(server).services.auth.testServer(' keyway.test/ ');

    expect(serverInfo).toEqual({ serverUrl: 'https://keyway.test', serverVersion: '1.0.0' });
  });

  it('refuses http in a release build', async () => {
    const device = createDevice(server);
    device.adapters.isHttpsRequired = true;

    await expect(device.services.auth.testServer('http://keyway.test')).rejects.toMatchObject({
      reason: 'httpsRequired',
    });
  });

  it('keeps unsent work when the address changes', async () => {
    const device = await createDeviceWithUnsentWork();

    await device.signIn('https://new.keyway.test', 'dana', FAKE_PASSWORD);

    expect(getQueueStates(device)).toEqual(['queued']);
  });
});

describe('several users on one device', () => {
  it("neither shows nor sends the first user's work", async () => {
    const device = await createDeviceWithUnsentWork();

    await device.signIn(FAKE_SERVER_URL, 'lee', FAKE_PASSWORD);
    await device.user.sync.syncQueue();

    expect(getQueueStates(device)).toEqual([]);
    expect(server.batches.appliedTransactions).toEqual([]);
  });

  it("keeps the first user's work for their next sign-in", async () => {
    const device = await createDeviceWithUnsentWork();
    await device.signIn(FAKE_SERVER_URL, 'lee', FAKE_PASSWORD);

    await device.signIn(FAKE_SERVER_URL, 'dana', FAKE_PASSWORD);

    expect(getQueueStates(device)).toEqual(['queued']);
  });
});

describe('a token that expires offline', () => {
  it('asks for sign-in only on reconnect', async () => {
    const device = await createDeviceWithUnsentWork();
    server.expireTokens();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(device.user.sessionStore.getState().isExpired).toBe(false);

    device.user.connection.dispatchEvent('workOfflineEnded');
    await jest.advanceTimersByTimeAsync(1_000);

    expect(device.user.sessionStore.getState().isExpired).toBe(true);
  });

  it('syncs the kept queue after sign-in', async () => {
    const device = await createDeviceWithUnsentWork();
    server.expireTokens();
    await device.user.sync.syncQueue();

    await device.services.auth.signIn('dana', FAKE_PASSWORD);
    await device.user.sync.syncQueue();

    expect(server.batches.appliedTransactions).toHaveLength(1);
  });
});

describe('the secure store', () => {
  it('loses the token that outlived a reinstall', async () => {
    const device = await createSignedInDevice(server);
    await device.adapters.settings.removeItem('keyway.settings');

    await device.restartApp();

    expect(await device.adapters.secureStore.getItem('keyway.token')).toBeNull();
    expect(device.services.settings.store.getState().serverUrl).toBeNull();
  });

  it('keeps the user signed in when it throws on a locked phone', async () => {
    const device = await createSignedInDevice(server);
    jest.spyOn(device.adapters.secureStore, 'getItem').mockRejectedValueOnce(new Error('locked'));

    await device.restartApp();
    await jest.advanceTimersByTimeAsync(1_000);

    const { data } = await device.user.records.fetchRecord('workOrder', workOrder.id);
    expect(data.wonum).toBe('WO-1042');
  });
});
