import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildLaborChange, buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { createJsonResponse } from '../../../../dev/fakeServer/responses';
import { pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import {
  createOfflineDevice,
  createPreparedDevice,
  createSignedInDevice,
} from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const workOrder = buildWorkOrder();
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder, buildWorkOrder());
});

async function renderOfflineData(device: TestDevice) {
  await renderApp(device, {
    route: { name: 'Tabs', params: { screen: 'Sync', params: { tab: 'offlineData' } } },
  });
  return device;
}

function findDataset(device: TestDevice, name: string) {
  return device.user.offlineDataStore.getState().datasets.find((dataset) => dataset.name === name);
}

it('shows the count, size and age of a downloaded data set', async () => {
  await renderOfflineData(await createSignedInDevice(server));

  await pressButton('Download offline data');

  expect(await screen.findByText(/safety plans\s2 records · \d+ kB · just now/)).toBeOnTheScreen();
});

it('downloads a data set that is turned on later', async () => {
  const device = await renderOfflineData(await createPreparedDevice(server, []));

  await pressControl('switch', 'My work orders');

  await waitFor(() => expect(findDataset(device, 'workorders')?.completedAt).toBeTruthy());
});

it('downloads only the chosen storerooms', async () => {
  const partitions = [
    { key: 'CENTRAL', label: 'Central store' },
    { key: 'VAN', label: 'Service van' },
  ];
  server.routes['GET /offline'] = () =>
    createJsonResponse({ items: [{ dataset: 'storerooms', recordCount: 0, partitions }] });
  const device = await renderOfflineData(await createSignedInDevice(server));

  await pressButton('Service van');
  await pressButton('Download offline data');

  await screen.findByText('Ready for offline work');
  expect(findDataset(device, 'storerooms')?.completedPartitions).toEqual(['CENTRAL']);
});

describe('a first download', () => {
  let lockCount: number;

  beforeEach(async () => {
    const device = await renderOfflineData(await createSignedInDevice(server));
    lockCount = 0;
    jest.spyOn(device.adapters.keepAwake, 'acquireLock').mockImplementation(() => {
      lockCount += 1;
      return () => (lockCount -= 1);
    });
    server.injectFault({ fault: 'noResponse', request: 'POST /offline/workorders/records' });
    await pressButton('Download offline data');
    await screen.findByText(/^\d+ of \d+ records$/);
  });

  it('does not offer Work offline', () => {
    expect(screen.queryByRole('switch', { name: 'Work offline' })).toBeNull();
  });

  it('keeps the screen awake until it ends', async () => {
    expect(lockCount).toBe(1);

    await pressButton('Cancel download');

    await waitFor(() => expect(lockCount).toBe(0));
  });

  it('resumes after Cancel', async () => {
    await pressButton('Cancel download');
    await screen.findByText('Download paused');
    server.clearFaults();

    await pressButton('Resume download');

    expect(await screen.findByText('Ready for offline work')).toBeOnTheScreen();
  });
});

it('says that data of 15 days ago is out of date', async () => {
  const device = await createOfflineDevice(server);
  device.clockOffsetMs = 15 * millisecondsInDay;

  await renderOfflineData(device);

  expect(await screen.findByText('Out of date')).toBeOnTheScreen();
});

it('keeps the waiting changes when the data is removed', async () => {
  const device = await renderOfflineData(await createOfflineDevice(server));
  await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);

  await pressButton(/Remove downloaded data/);
  await pressButton('Remove');

  await screen.findByText('Not prepared');
  expect(screen.getByRole('tab', { name: 'Waiting 1' })).toBeOnTheScreen();
});

it('opens from a record that is not downloaded', async () => {
  const device = await createOfflineDevice(server, []);
  await renderApp(device, { route: { name: 'WorkOrderDetail', params: { woId: workOrder.id } } });

  await pressButton('Open offline data');

  expect(await screen.findByText('Ready for offline work')).toBeOnTheScreen();
});

it("opens from the Start Center's invitation", async () => {
  await renderApp(await createSignedInDevice(server));

  await pressButton(/Be ready for no signal/);

  expect(await screen.findByText('Not prepared')).toBeOnTheScreen();
});

it('opens from the connection sheet', async () => {
  await renderApp(await createSignedInDevice(server));

  await pressButton('Connection: Online');
  await pressButton('Open offline data');

  expect(await screen.findByText('Download offline data')).toBeOnTheScreen();
});

it('keeps the chosen data sets when the invitation renews stale data', async () => {
  const device = await createPreparedDevice(server, []);
  device.clockOffsetMs = 15 * millisecondsInDay;
  await renderApp(device);

  await pressButton('Download');

  await screen.findByText('Offline data is ready');
  expect(findDataset(device, 'workorders')).toBeUndefined();
});
