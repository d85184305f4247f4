import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildClerkProfile,
  buildIssueChange,
  buildItem,
  putItems,
} from '../../../../dev/fakeServer/fixtures/inventory';
import { buildProfile } from '../../../../dev/fakeServer/fixtures/profile';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { scanWithHardware } from '../../../../dev/testing/scanning';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';

const workOrder = buildWorkOrder();
const itemRoute = { name: 'ItemDetail', params: { itemnum: 'BRG-6205' } } as const;
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.profiles = [buildClerkProfile()];
  putItems(server.records, buildItem());
  server.records.putRecords('workOrderSummary', workOrder);
});

async function createDeviceWithPendingIssue(qty: number) {
  const device = await createOfflineDevice(server, ['storerooms']);
  await device.user.sync.saveChanges([buildIssueChange(workOrder.id, qty)]);
  return device;
}

it('counts a pending issue in the stock tiles', async () => {
  await renderApp(await createDeviceWithPendingIssue(7), { route: { name: 'Inventory' } });

  expect(await screen.findByLabelText('Low stock: 1')).toBeOnTheScreen();
  expect(await screen.findByLabelText('All items: 1')).toBeOnTheScreen();
});

it('lists a pending issue among the movements', async () => {
  await renderApp(await createDeviceWithPendingIssue(7), { route: itemRoute });

  expect(await screen.findByText('Issued to WO-1042')).toBeOnTheScreen();
  expect(screen.getByText(/Bin A-03-2 · Not synced/)).toBeOnTheScreen();
});

it('filters the list by the tile that is pressed', async () => {
  await renderApp(await createSignedInDevice(server), { route: { name: 'Inventory' } });

  await pressButton('Out of stock: 0');

  expect(await screen.findByText('Nothing is out of stock')).toBeOnTheScreen();
});

it('loads the stock tiles again with a list that is retried', async () => {
  server.injectFault({ fault: 'serverError', request: 'GET /items', count: 2 });
  await renderApp(await createSignedInDevice(server), { route: { name: 'Inventory' } });

  await pressButton('Try again');

  expect(await screen.findByLabelText('Low stock: 0')).toBeOnTheScreen();
});

it('says that the inventory is not downloaded', async () => {
  await renderApp(await createOfflineDevice(server, []), { route: { name: 'Inventory' } });

  expect(await screen.findByText('Not downloaded')).toBeOnTheScreen();
});

it('opens the bin that a hardware scanner reads', async () => {
  await renderApp(await createOfflineDevice(server, ['storerooms']), {
    route: { name: 'Inventory' },
  });

  await scanWithHardware('a-03-2');

  expect(await screen.findByRole('heading', { name: 'Bin A-03-2' })).toBeOnTheScreen();
});

it('opens the only item of a bin beside it on a tablet', async () => {
  await renderApp(await createSignedInDevice(server), {
    route: { name: 'BinDetail', params: { storeroom: 'CENTRAL', bin: 'A-03-2' } },
    width: 1180,
  });

  expect(await screen.findByLabelText('On hand (each): 10')).toBeOnTheScreen();
});

it('offers no action to a user who may only read', async () => {
  server.profiles = [buildProfile({ securityApps: ['inventory'], grants: ['inventory.read'] })];
  await renderApp(await createSignedInDevice(server), { route: itemRoute });

  await screen.findByText('Ball bearing 6205');

  expect(screen.queryByRole('button', { name: /^(Issue|Transfer|Return|Count)$/ })).toBeNull();
});

it('starts a requisition from an item that is low on stock', async () => {
  await renderApp(await createDeviceWithPendingIssue(7), { route: itemRoute });

  await pressButton(/Raise a requisition/);

  await screen.findByText('New requisition');
  expect(await screen.findByText('Ball bearing 6205')).toBeOnTheScreen();
});
