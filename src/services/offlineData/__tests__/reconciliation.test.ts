import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildLaborChange,
  buildWorkOrder,
  buildWorkOrders,
} from '../../../../dev/fakeServer/fixtures/workOrders';
import { createJsonResponse } from '../../../../dev/fakeServer/responses';
import { createPreparedDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import { ConnectionError } from '../../../api/errors';
import type { SyncRecord } from '../../../api/types';
import { selectRecordsByReference } from '../../../database/recordTable';
import { uncheckedRecords } from '../../../database/schema';

const RECORDS_ROUTE = 'POST /offline/{dataset}/records';
const workOrder = buildWorkOrder({ id: 'own', wonum: 'WO-1', priority: 3 });
const otherWorkOrder = buildWorkOrder({ id: 'other', wonum: 'WO-2', assignedTo: 'lee' });
const staleCopy = { ...workOrder, priority: 5, recordVersion: 'stale' };
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder, otherWorkOrder);
});

async function readStoredCopy({ user }: TestDevice, id: string) {
  const [record] = await user.database.runQuery((runner) =>
    selectRecordsByReference(runner, [{ type: 'workOrder', id }]),
  );
  return record?.data;
}

describe('a refresh with an unchanged manifest', () => {
  it('removes a record that was only opened online', async () => {
    const device = await createPreparedDevice(server);
    await device.user.records.fetchRecord('workOrder', 'other');

    await device.user.offlineData.refreshDatasets();

    expect(await readStoredCopy(device, 'other')).toBeUndefined();
  });

  it('replaces a stale copy that was stored after the download', async () => {
    const device = await createPreparedDevice(server);
    await device.user.records.cacheRecords('workOrder', [staleCopy]);

    await device.user.offlineData.refreshDatasets();

    expect(await readStoredCopy(device, 'own')).toMatchObject({ priority: 3 });
  });

  it.each<[string, SyncRecord[]]>([
    ['omitted', []],
    ['delivered in another version', [{ type: 'workOrder', data: staleCopy }]],
  ])('fetches a record that the previous download %s', async (_name, records) => {
    const device = await createPreparedDevice(server, ['reference']);
    const originalRoute = server.routes[RECORDS_ROUTE]!;
    server.routes[RECORDS_ROUTE] = () => createJsonResponse({ records });
    await device.user.offlineData.prepareDatasets(['workorders']);
    server.routes[RECORDS_ROUTE] = originalRoute;

    await device.user.offlineData.refreshDatasets();

    expect(await readStoredCopy(device, 'own')).toMatchObject({ priority: 3 });
  });

  it('fetches a change that the previous refresh failed to fetch', async () => {
    const device = await createPreparedDevice(server);
    server.records.putRecords('workOrder', { ...workOrder, priority: 1 });
    server.injectFault({
      fault: 'serverError',
      request: 'POST /offline/workorders/records',
      count: 1,
    });
    await device.user.offlineData.refreshDatasets();

    await device.user.offlineData.refreshDatasets();

    expect(await readStoredCopy(device, 'own')).toMatchObject({ priority: 1 });
  });

  it('removes a reassigned record once the queue no longer refers to it', async () => {
    const device = await createPreparedDevice(server);
    const { connection, offlineData, queue, queueStore, sync } = device.user;
    connection.dispatchEvent('workOfflineStarted');
    await sync.saveChanges([buildLaborChange(workOrder, 2)]);
    server.records.putRecords('workOrder', { ...workOrder, assignedTo: 'lee' });
    connection.dispatchEvent('workOfflineEnded');
    await offlineData.refreshDatasets();
    await queue.discardChange(queueStore.getState().transactions[0]!.localId);

    await offlineData.refreshDatasets();

    expect(await readStoredCopy(device, 'own')).toBeUndefined();
  });
});

it.each(['{"status":"login required"}', '{"records":[{"type":"workOrder"'])(
  'reports the chunk %s as a connection failure',
  async (body) => {
    const { user } = await createSignedInDevice(server);
    server.routes[RECORDS_ROUTE] = () => new Response(body);

    await user.offlineData.prepareDatasets(['workorders']);

    expect(user.offlineDataStore.getState().error).toBeInstanceOf(ConnectionError);
  },
);

it('leaves nothing to compare once the records match the manifests', async () => {
  const device = await createPreparedDevice(server);
  await device.user.records.cacheRecords('workOrder', [staleCopy, otherWorkOrder]);

  await device.user.offlineData.refreshDatasets();

  const rows = await device.user.database.runQuery((runner) =>
    runner.select().from(uncheckedRecords),
  );
  expect(rows).toEqual([]);
});

it('does not fetch a changed record that an online read has already stored', async () => {
  const device = await createPreparedDevice(server);
  server.records.putRecords('workOrder', { ...workOrder, priority: 1 });
  await device.user.records.fetchRecord('workOrder', 'own');
  server.requestLog.length = 0;

  await device.user.offlineData.refreshDatasets();

  expect(server.countRequests('POST /offline/workorders/records')).toBe(0);
});

describe('deselecting a data set', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createPreparedDevice(server, ['workorders', 'assignments']);
  });

  it('removes the records that only it lists', async () => {
    await device.user.offlineData.prepareDatasets(['workorders']);

    expect(await readStoredCopy(device, 'other')).toBeUndefined();
  });

  it('keeps the records that another data set lists', async () => {
    await device.user.offlineData.prepareDatasets(['workorders']);

    expect(await readStoredCopy(device, 'own')).toBeDefined();
  });

  it('removes a record that two deselected data sets list', async () => {
    await device.user.offlineData.prepareDatasets([]);

    expect(await readStoredCopy(device, 'own')).toBeUndefined();
  });
});

describe('data sets that download side by side', () => {
  it('complete although another one fails', async () => {
    const { user } = await createSignedInDevice(server);
    server.injectFault({ fault: 'serverError', request: 'GET /offline/assignments' });

    await user.offlineData.prepareDatasets(['assignments', 'workorders']);

    const completed = user.offlineDataStore
      .getState()
      .datasets.filter(({ completedAt }) => completedAt);
    expect(completed.map(({ name }) => name)).toEqual(['reference', 'workorders']);
  });

  it('report their progress against one total', async () => {
    server.records.putRecords('workOrder', ...buildWorkOrders(1_500));
    const { user } = await createSignedInDevice(server);
    const totalCounts = new Set<number>();
    user.offlineDataStore.subscribe(
      ({ progress }) => progress && totalCounts.add(progress.totalCount),
    );

    await user.offlineData.prepareDatasets(['workorders']);

    expect([...totalCounts]).toEqual([1_502]);
  });
});
