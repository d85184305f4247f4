import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { FAKE_PASSWORD } from '../../../../dev/fakeServer/fixtures/profile';
import {
  buildLaborChange,
  buildWorkOrder,
  buildWorkOrders,
} from '../../../../dev/fakeServer/fixtures/workOrders';
import { getQueueStates, readDisplayedRecord } from '../../../../dev/testing/deviceState';
import {
  createOfflineDevice,
  createPreparedDevice,
  createSignedInDevice,
} from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import { getErrorMessage } from '../../../api/errors';
import { getOfflineReadiness } from '../../../domain/connection/offlineReadiness';
import { createWorkOrderListSource } from '../../workOrders/sources';

const CHUNK_REQUEST = 'POST /offline/workorders/records';
const workOrder = buildWorkOrder();
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
});

function getReadiness(device: TestDevice) {
  return getOfflineReadiness(device.user.offlineDataStore.getState(), new Date());
}

function countStoredWorkOrders(device: TestDevice) {
  return device.user.records.countStoredRows(createWorkOrderListSource({}, 'dana'));
}

/** Calls `action` once, when the download has stored at least `storedCount` records. */
function runAtProgress(device: TestDevice, storedCount: number, action: () => unknown) {
  return new Promise((resolve) => {
    const unsubscribe = device.user.offlineDataStore.subscribe(({ progress }) => {
      if (!progress || progress.storedCount < storedCount) return;
      unsubscribe();
      resolve(action());
    });
  });
}

describe('an interrupted download of 20,000 records', () => {
  let device: TestDevice;

  beforeEach(async () => {
    server.records.putRecords('workOrder', ...buildWorkOrders(20_000));
    device = await createSignedInDevice(server);
    void runAtProgress(device, 10_000, () =>
      server.injectFault({ fault: 'serverError', request: CHUNK_REQUEST }),
    );
    await device.user.offlineData.prepareDatasets(['workorders']);
  });

  it('is not ready', () => {
    expect(getReadiness(device)).toBe('notPrepared');
  });

  it('resumes after a restart without fetching the stored records again', async () => {
    await device.stopApp();
    server.clearFaults();
    server.requestLog.length = 0;

    await device.restartApp();
    await device.user.offlineData.refreshDatasets();

    expect(getReadiness(device)).toBe('ready');
    expect(await countStoredWorkOrders(device)).toBe(20_000);
    expect(server.countRequests(CHUNK_REQUEST)).toBeLessThanOrEqual(10);
  });
});

describe('a first download', () => {
  beforeEach(() => server.records.putRecords('workOrder', ...buildWorkOrders(2_999), workOrder));

  it('keeps labor that is saved meanwhile', async () => {
    const device = await createSignedInDevice(server);
    const saving = runAtProgress(device, 500, () =>
      device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]),
    );

    await Promise.all([device.user.offlineData.prepareDatasets(['workorders']), saving]);

    expect(await countStoredWorkOrders(device)).toBe(3_000);
    expect((await readDisplayedRecord(device, 'workOrder', workOrder.id))?.labor).toHaveLength(1);
  });

  it('reports a full disk without the records that it could not store', async () => {
    const device = await createSignedInDevice(server);
    void runAtProgress(device, 500, () => (device.sqlite.isDiskFull = true));
    server.records.putRecords('workOrder', ...buildWorkOrders(12_000));

    await device.user.offlineData.prepareDatasets(['workorders']);

    const { error } = device.user.offlineDataStore.getState();
    expect(getErrorMessage(error).slice(0, 100)).toBe('database or disk is full');
  });

  it('does not resume by itself after the user cancels it', async () => {
    const device = await createSignedInDevice(server);
    const cancelling = runAtProgress(device, 500, () => device.user.offlineData.cancelDownload());
    await Promise.all([device.user.offlineData.prepareDatasets(['workorders']), cancelling]);

    await device.user.offlineData.refreshDatasets();

    expect(getReadiness(device)).toBe('notPrepared');
  });
});

describe('a refresh', () => {
  beforeEach(() => server.records.putRecords('workOrder', workOrder));

  it('fetches no records when nothing changed', async () => {
    const device = await createPreparedDevice(server);
    server.requestLog.length = 0;

    await device.user.offlineData.refreshDatasets();

    expect(server.countRequests(CHUNK_REQUEST)).toBe(0);
  });

  it('stores a record that changed on the server', async () => {
    const device = await createPreparedDevice(server);
    server.records.putRecords('workOrder', { ...workOrder, priority: 1 });

    await device.user.offlineData.refreshDatasets();

    expect((await readDisplayedRecord(device, 'workOrder', workOrder.id))?.priority).toBe(1);
  });

  it('removes a work order that was reassigned', async () => {
    const device = await createPreparedDevice(server);
    server.records.putRecords('workOrder', { ...workOrder, assignedTo: 'lee' });

    await device.user.offlineData.refreshDatasets();

    expect(await countStoredWorkOrders(device)).toBe(0);
  });

  it('keeps a reassigned work order that the queue refers to', async () => {
    const device = await createOfflineDevice(server);
    await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);
    server.records.putRecords('workOrder', { ...workOrder, assignedTo: 'lee' });
    device.user.connection.dispatchEvent('workOfflineEnded');

    await device.user.offlineData.refreshDatasets();

    expect((await readDisplayedRecord(device, 'workOrder', workOrder.id))?.labor).toHaveLength(1);
  });

  it('leaves the store ready when it fails', async () => {
    const device = await createPreparedDevice(server);
    server.injectFault({ fault: 'serverError' });

    await device.user.offlineData.refreshDatasets();

    expect(getReadiness(device)).toBe('ready');
  });
});

it('converges on a server that was restored from a backup', async () => {
  server.records.putRecords('workOrder', workOrder);
  const backup = new Map(server.records.byKey);
  const laterWorkOrder = buildWorkOrder({ id: 'later', wonum: 'WO-2' });
  server.records.putRecords('workOrder', { ...workOrder, status: 'WMATL' }, laterWorkOrder);
  const device = await createPreparedDevice(server);

  server.records.byKey.clear();
  for (const [key, record] of backup) server.records.byKey.set(key, record);
  server.expireTokens();
  await device.services.auth.signIn('dana', FAKE_PASSWORD);
  await device.user.offlineData.refreshDatasets();

  device.user.connection.dispatchEvent('workOfflineStarted');
  const { data } = await device.user.records.loadPage(createWorkOrderListSource({}, 'dana'));
  expect(data.items).toMatchObject([{ id: workOrder.id, status: 'APPR' }]);
});

it('keeps unsent work when the data is removed and downloaded again', async () => {
  server.records.putRecords('workOrder', workOrder);
  const device = await createOfflineDevice(server);
  await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);

  await device.user.offlineData.removeDownloadedData();
  await device.user.offlineData.prepareDatasets(['workorders']);

  expect(getQueueStates(device)).toEqual(['queued']);
});

describe('a data set with chosen partitions', () => {
  async function createPartitionedDevice() {
    const device = await createSignedInDevice(server);
    await device.user.offlineData.prepareDatasets(['workorders'], { workorders: ['NORTH'] });
    return device;
  }

  it('requests the manifest of those partitions on every refresh', async () => {
    const device = await createPartitionedDevice();
    const manifestRoute = jest.fn(server.routes['GET /offline/{dataset}']);
    server.routes['GET /offline/{dataset}'] = manifestRoute;

    await device.user.offlineData.prepareDatasets(['workorders']);

    expect(manifestRoute).toHaveBeenCalledWith(
      expect.objectContaining({
        path: { dataset: 'workorders' },
        query: { partition: 'NORTH', buckets: '' },
      }),
    );
  });

  it('reports an added partition as not downloaded until its download completes', async () => {
    const { user } = await createPartitionedDevice();
    server.injectFault({ fault: 'serverError', request: 'GET /offline/workorders' });

    await user.offlineData.prepareDatasets(['workorders'], { workorders: ['NORTH', 'SOUTH'] });

    expect(() => user.records.assertDownloaded(['workorders'], 'NORTH')).not.toThrow();
    expect(() => user.records.assertDownloaded(['workorders'], 'SOUTH')).toThrow('is downloaded');
  });
});
