import { screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildCrewMember,
  buildPlannerProfile,
} from '../../../../dev/fakeServer/fixtures/assignments';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';

const workOrder = buildWorkOrder({ wonum: 'WO-1' });
const woId = workOrder.id;
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.profiles = [buildPlannerProfile()];
  server.records.putRecords(
    'crewMember',
    buildCrewMember(),
    buildCrewMember({ id: 'lee', displayName: 'Lee Marsh' }),
  );
  server.records.putRecords('workOrder', workOrder);
});

async function openForm() {
  const device = await createSignedInDevice(server);
  await renderApp(device, {
    route: { name: 'AssignmentForm', params: { woId } },
  });
  await screen.findByText('Tom Berg');
  return device;
}

it('assigns the work order to the tapped person', async () => {
  await openForm();

  await pressButton(/Tom Berg/);

  await screen.findByText('WO-1 assigned to Tom Berg');
  expect(server.records.getRecord('workOrder', woId)?.assignedTo).toBe('tom');
});

it('ignores a second person while the first is saved', async () => {
  const device = await openForm();
  server.injectFault({ fault: 'holdResponse', request: 'POST /sync', count: 1 });
  await pressButton(/Tom Berg/);
  await waitFor(() => expect(server.countRequests('POST /sync')).toBe(1));

  await pressButton(/Lee Marsh/);
  server.releaseResponses();

  await screen.findByText('WO-1 assigned to Tom Berg');
  await device.user.sync.waitForSends();
  expect(server.countRequests('POST /sync')).toBe(1);
});

it('asks first if the work order changed after the form opened', async () => {
  await openForm();
  server.records.putRecords('workOrder', { ...workOrder, rowstamp: '2', assignedTo: 'lee' });

  await pressButton(/Tom Berg/);

  expect(await screen.findByText('Changed by another user')).toBeVisible();
});

it('replaces the queued assignment that Sync Center opened', async () => {
  const device = await createOfflineDevice(server, ['assignments', 'workorders']);
  const payload = { woId, rowstamp: '1', assignedTo: 'tom' };
  await device.user.sync.saveChanges([{ kind: 'workOrder.assign', payload }]);
  await renderApp(device, { route: { name: 'Tabs', params: { screen: 'Sync' } } });

  for (const name of [/Assign to/, 'Edit', /Lee Marsh/]) await pressButton(name);

  await screen.findByText('WO-1 assigned to Lee Marsh · waiting to sync');
  expect(device.user.queueStore.getState().transactions).toMatchObject([
    { payload: { ...payload, assignedTo: 'lee' } },
  ]);
});
