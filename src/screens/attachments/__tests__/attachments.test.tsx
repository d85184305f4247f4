import { fireEvent, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildAttachment } from '../../../../dev/fakeServer/fixtures/attachments';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { createErrorResponse } from '../../../../dev/fakeServer/responses';
import { pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import {
  createOfflineDevice,
  createPreparedDevice,
  createSignedInDevice,
} from '../../../../dev/testing/signedInDevice';
import {
  addPhoto,
  buildOwner,
  getUploads,
  queueWorkOrderWithPhoto,
} from '../../../../dev/testing/uploads';
import type { WorkOrder } from '../../../api/types';

const PHOTO = { category: 'photo', mime: 'image/jpeg', fileName: 'photo.jpg' } as const;
const SYNC_ROUTE = { name: 'Tabs', params: { screen: 'Sync' } } as const;

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
});

async function renderTab(overrides: Partial<WorkOrder> = {}) {
  const workOrder = buildWorkOrder(overrides);
  server.records.putRecords('workOrder', workOrder);
  const device = await createSignedInDevice(server);
  await renderApp(device, {
    route: { name: 'WorkOrderDetail', params: { woId: workOrder.id, tab: 'attachments' } },
  });
  return { device, owner: buildOwner(workOrder.id) };
}

async function renderFailedUpload() {
  const { device, owner } = await renderTab();
  server.routes['POST /attachments'] = jest
    .fn(server.routes['POST /attachments'])
    .mockReturnValueOnce(createErrorResponse(403, 'forbidden', 'Not permitted.'));
  await addPhoto(device, owner);
  return device;
}

it('uploads a failed photo on Retry', async () => {
  await renderFailedUpload();

  await pressButton('Retry');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

it('deletes a failed photo after a confirmation', async () => {
  const device = await renderFailedUpload();

  await pressButton('Delete');
  await pressButton('Delete file');

  await screen.findByText('No attachments yet');
  expect(getUploads(device)).toEqual([]);
});

it('offers no camera on a closed work order', async () => {
  await renderTab({ status: 'CLOSE' });

  await screen.findByText('No attachments yet');

  expect(screen.queryByText('Take photo')).toBeNull();
});

it('steps through the photos in the viewer', async () => {
  const olderPhoto = buildAttachment({
    ...PHOTO,
    lat: 41.5,
    lon: -91.25,
    createdAt: '2020-01-01T00:00:00.000Z',
  });
  await renderTab({ attachments: [olderPhoto, buildAttachment(PHOTO)] });
  await pressButton(/^Photo.*Mar/);

  await pressButton('Next photo');

  expect(await screen.findByText('GPS 41.50000, -91.25000')).toBeOnTheScreen();
});

it('offers another app for a PDF that cannot be shown', async () => {
  await renderTab({ attachments: [buildAttachment()] });
  await pressButton(/Pump manual/);

  fireEvent(await screen.findByTestId('pdf-view'), 'error', new Error('Invalid PDF structure'));

  expect(await screen.findByText('Open in another app')).toBeOnTheScreen();
});

it('says so when no app opens a document', async () => {
  const { device } = await renderTab({
    attachments: [buildAttachment({ fileName: 'Layout.dwg', mime: 'image/vnd.dwg' })],
  });
  jest
    .spyOn(device.adapters.sharing, 'openDocument')
    .mockRejectedValue(new Error('No activity found'));
  await pressButton(/Layout/);

  await pressButton('Open in another app');

  expect(await screen.findByText('No app on this device can open this file.')).toBeOnTheScreen();
});

it('shows the attachments of a new work order before it is discarded', async () => {
  const device = await createOfflineDevice(server);
  await queueWorkOrderWithPhoto(device);
  await renderApp(device, { route: SYNC_ROUTE });
  await pressButton(/NEW-1/);

  await pressButton(/^Discard/);

  expect(await screen.findByText('Also deletes 1 attachment')).toBeOnTheScreen();
});

it('downloads the documents of my work orders from Offline Prep', async () => {
  server.records.putRecords('workOrder', buildWorkOrder({ attachments: [buildAttachment()] }));
  await renderApp(await createPreparedDevice(server), { route: SYNC_ROUTE });
  await pressControl('tab', 'Offline data');

  await pressControl('switch', 'Documents of my work orders');

  expect(await screen.findByText(/1 of 1 on this device/)).toBeOnTheScreen();
});

it('counts an unsent photo as unsent work at sign-out', async () => {
  const device = await createOfflineDevice(server);
  await addPhoto(device);
  await renderApp(device, { route: { name: 'Tabs', params: { screen: 'More' } } });

  await pressButton('Sign out');

  expect(await screen.findByText(/Your 1 unsent change stays on this device/)).toBeOnTheScreen();
});
