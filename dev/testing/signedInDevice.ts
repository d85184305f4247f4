import type { DatasetName } from '../../src/api/types';
import { FAKE_SERVER_URL, type FakeServer } from '../fakeServer/FakeServer';
import { FAKE_PASSWORD } from '../fakeServer/fixtures/profile';
import { TestDevice } from './TestDevice';

const runningDevices: TestDevice[] = [];

afterEach(async () => {
  for (const device of runningDevices.splice(0)) await device.stopApp();
});

/** Returns a device that talks to `server`. Its app is stopped after the test. */
export function createDevice(server: FakeServer): TestDevice {
  const device = new TestDevice(server.fetch);
  runningDevices.push(device);
  return device;
}

export async function createSignedInDevice(
  server: FakeServer,
  username = 'dana',
): Promise<TestDevice> {
  const device = createDevice(server);
  await device.signIn(FAKE_SERVER_URL, username, FAKE_PASSWORD);
  return device;
}

/** Returns a device that is Online with its offline data ready. */
export async function createPreparedDevice(
  server: FakeServer,
  datasets: DatasetName[] = ['workorders'],
): Promise<TestDevice> {
  const device = await createSignedInDevice(server);
  await device.user.offlineData.prepareDatasets(datasets);
  return device;
}

/** Returns a prepared device on which the user has chosen Work offline. */
export async function createOfflineDevice(
  server: FakeServer,
  datasets?: DatasetName[],
): Promise<TestDevice> {
  const device = await createPreparedDevice(server, datasets);
  device.user.connection.dispatchEvent('workOfflineStarted');
  return device;
}
