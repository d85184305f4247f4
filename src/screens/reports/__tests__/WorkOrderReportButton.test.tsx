import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildProfile } from '../../../../dev/fakeServer/fixtures/profile';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import { addPhoto } from '../../../../dev/testing/uploads';

const workOrder = buildWorkOrder();
const route = { name: 'WorkOrderDetail', params: { woId: workOrder.id } } as const;

function createReportServer() {
  const server = new FakeServer();
  server.profiles = [buildProfile({ grants: [...buildProfile().grants, 'reports.workOrders'] })];
  server.records.putRecords('workOrder', workOrder);
  return server;
}

it('is hidden without the grant', async () => {
  const server = createReportServer();
  server.profiles = [buildProfile()];

  await renderApp(await createSignedInDevice(server), { route });
  await screen.findByRole('tab', { name: 'Main' });

  expect(screen.queryByText('Work order report')).toBeNull();
});

it('asks for a connection offline when no copy is saved', async () => {
  await renderApp(await createOfflineDevice(createReportServer()), { route });

  await pressButton('Work order report');

  expect(await screen.findByText('Running a report needs a connection')).toBeOnTheScreen();
});

it('warns that a photo which is still uploading will be missing', async () => {
  const server = createReportServer();
  const device = await createSignedInDevice(server);
  server.injectFault({ fault: 'noResponse', request: 'POST /attachments' });
  await addPhoto(device);
  await renderApp(device, { route });

  await pressButton('Work order report');

  expect(await screen.findByText('Some of your work has not synced')).toBeOnTheScreen();
});
