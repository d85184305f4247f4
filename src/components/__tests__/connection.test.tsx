import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { buildLaborChange, buildWorkOrder } from '../../../dev/fakeServer/fixtures/workOrders';
import { pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import {
  createOfflineDevice,
  createPreparedDevice,
  createSignedInDevice,
} from '../../../dev/testing/signedInDevice';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const workOrder = buildWorkOrder();
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder);
});

async function renderReconnectedApp() {
  const device = await createOfflineDevice(server);
  await device.user.sync.saveChanges([
    buildLaborChange(workOrder, 1),
    buildLaborChange(workOrder, 2),
  ]);
  await renderApp(device);
  device.user.connection.dispatchEvent('workOfflineEnded');
}

it('does not offer Work offline before offline data is ready', async () => {
  await renderApp(await createSignedInDevice(server));

  await pressButton('Connection: Online');

  expect(screen.getByText('Not prepared')).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('switches to Offline when the user chooses Work offline', async () => {
  await renderApp(await createPreparedDevice(server));
  await pressButton('Connection: Online');

  await pressControl('switch', 'Work offline');

  expect(await screen.findByRole('button', { name: 'Connection: Offline' })).toBeVisible();
});

it('offers Sync without sending when the connection returns', async () => {
  await renderReconnectedApp();

  expect(await screen.findByText('Connection is back. 2 changes waiting.')).toBeVisible();
  expect(server.countRequests('POST /sync')).toBe(0);
});

it('counts the changes in the indicator while they are sent', async () => {
  await renderReconnectedApp();
  server.injectFault({ fault: 'holdResponse', request: 'POST /sync' });

  await pressButton('Sync');

  expect(await screen.findByRole('button', { name: 'Connection: Syncing 2' })).toBeVisible();
});

it('points to a change that the server rejected', async () => {
  await renderReconnectedApp();
  server.batches.findRuleViolation = () => ({ code: 'invalidStatus', message: 'Closed.' });

  await pressButton('Sync');

  expect(await screen.findByRole('button', { name: 'Review' })).toBeVisible();
});

it('closes the connection sheet when its Sync is rejected', async () => {
  await renderReconnectedApp();
  server.batches.findRuleViolation = () => ({ code: 'invalidStatus', message: 'Closed.' });
  await pressButton('Connection: Offline');

  await pressButton('Sync now');

  await waitFor(() => expect(screen.queryAllByText('Sync now')).toHaveLength(0));
});

it('announces the return to Online', async () => {
  const device = await createOfflineDevice(server);
  await renderApp(device);
  announce.mockClear();

  device.user.connection.dispatchEvent('workOfflineEnded');

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Connection: Online', { queue: true }));
});

it("announces the server's reason for a rejection", async () => {
  await renderReconnectedApp();
  server.batches.findRuleViolation = () => ({ code: 'invalidStatus', message: 'Cancelled.' });
  await pressButton('Sync');

  await pressButton('Review');

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Cancelled.', { queue: true }));
});
