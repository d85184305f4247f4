import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildWorkOrder, buildWorkOrders } from '../../../../dev/fakeServer/fixtures/workOrders';
import { readDisplayedRecord } from '../../../../dev/testing/deviceState';
import { createPreparedDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import { fetchChangedBuckets, fetchManifestUpdate } from '../fetchManifestUpdate';

const MANIFEST_ROUTE = 'GET /offline/{dataset}';
const first = buildWorkOrder({ id: 'first', wonum: 'WO-A' });
const second = buildWorkOrder({ id: 'second', wonum: 'WO-B' });
let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  server = new FakeServer();
  server.records.putRecords('workOrder', first, second);
  device = await createPreparedDevice(server);
});

async function fetchWorkOrderUpdate() {
  const { connection, offlineDataStore } = device.user;
  const dataset = offlineDataStore.getState().datasets.find(({ name }) => name === 'workorders');
  const { signal } = new AbortController();
  const buckets = await fetchChangedBuckets(connection.api, dataset!, signal);
  return fetchManifestUpdate(connection.api, dataset!, buckets, signal);
}

it('returns null when nothing changed', async () => {
  expect(await fetchWorkOrderUpdate()).toBeNull();
});

it('fetches only the entries of the buckets that changed', async () => {
  server.records.putRecords('workOrder', { ...first, priority: 1 });

  expect((await fetchWorkOrderUpdate())?.entries).toMatchObject([{ id: 'first' }]);
});

it('fetches the whole manifest when most buckets changed', async () => {
  server.records.putRecords('workOrder', ...buildWorkOrders(1_500));

  expect((await fetchWorkOrderUpdate())?.entries).toHaveLength(1_502);
});

it('fetches a change made between its two requests on the next refresh', async () => {
  const getManifest = server.routes[MANIFEST_ROUTE]!;
  server.routes[MANIFEST_ROUTE] = (request) => {
    if (request.query.buckets) {
      server.records.putRecords('workOrder', { ...second, priority: 1 });
      server.routes[MANIFEST_ROUTE] = getManifest;
    }
    return getManifest(request);
  };
  server.records.putRecords('workOrder', { ...first, priority: 1 });
  await device.user.offlineData.refreshDatasets();

  await device.user.offlineData.refreshDatasets();

  expect((await readDisplayedRecord(device, 'workOrder', 'second'))?.priority).toBe(1);
});
