import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildStatusChange,
  buildWorkOrder,
  buildWorkOrders,
} from '../../../../dev/fakeServer/fixtures/workOrders';
import { createErrorResponse } from '../../../../dev/fakeServer/responses';
import { fillField, pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { WorkOrder } from '../../../api/types';

const route = { name: 'Tabs', params: { screen: 'Main' } } as const;

function createServerWith(...workOrders: WorkOrder[]) {
  const server = new FakeServer();
  server.records.putRecords('workOrder', ...workOrders);
  return server;
}

/** Rows are 100 high in Jest. */
async function scrollToRow(rowIndex: number) {
  const list = await screen.findByLabelText('Work orders');
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * 100 },
    contentSize: { width: 390, height: 5000 },
    layoutMeasurement: { width: 390, height: 800 },
  };
  await act(async () => fireEvent.scroll(list, { nativeEvent }));
}

it("adds other people's work when My assignments is turned off", async () => {
  const server = createServerWith(buildWorkOrder({ wonum: 'WO-2', assignedTo: 'lee' }));
  await renderApp(await createSignedInDevice(server), { route });
  await screen.findByText('No work orders here');

  await pressButton('My assignments');

  expect(await screen.findByText('WO-2')).toBeOnTheScreen();
});

it('says so when a full disk cannot store a filter', async () => {
  const device = await createSignedInDevice(createServerWith());
  await renderApp(device, { route });
  device.sqlite.isDiskFull = true;

  await pressButton('My assignments');

  expect(await screen.findByText(/Could not save on this device/)).toBeOnTheScreen();
});

it('filters by status', async () => {
  const server = createServerWith(
    buildWorkOrder({ wonum: 'WO-1' }),
    buildWorkOrder({ wonum: 'WO-2', status: 'COMP' }),
  );
  await renderApp(await createSignedInDevice(server), { route });

  await pressButton('Status: Open');
  await pressControl('radio', 'Completed');

  expect(await screen.findByText('WO-2')).toBeOnTheScreen();
  expect(screen.queryByText('WO-1')).toBeNull();
});

it('remembers a filter after a restart', async () => {
  const device = await createSignedInDevice(
    createServerWith(
      buildWorkOrder({ wonum: 'WO-1' }),
      buildWorkOrder({ wonum: 'WO-2', priority: 1 }),
    ),
  );
  await renderApp(device, { route });
  await pressButton('Priority: Any priority');
  await pressControl('radio', 'P1 Emergency');
  screen.unmount();

  await device.restartApp();
  await renderApp(device, { route });

  expect(await screen.findByText('WO-2')).toBeOnTheScreen();
  expect(screen.queryByText('WO-1')).toBeNull();
});

it.each([
  ['Due: Any date', 'Overdue'],
  ['Work type: Any type', 'Preventive'],
])('filters offline from "%s" to "%s"', async (chipName, optionName) => {
  const server = createServerWith(
    buildWorkOrder({ wonum: 'WO-1', dueDate: '2099-01-01' }),
    buildWorkOrder({ wonum: 'WO-2', dueDate: '2020-01-01', workType: 'PM' }),
  );
  await renderApp(await createOfflineDevice(server), { route });

  await pressButton(chipName);
  await pressControl('radio', optionName);

  await screen.findByPlaceholderText('Search 1 work order');
  expect(screen.getByText('WO-2')).toBeOnTheScreen();
});

it('names a search that has no results', async () => {
  await renderApp(await createSignedInDevice(createServerWith(buildWorkOrder())), { route });

  await fillField('Search work orders', 'turbine');

  expect(await screen.findByText('No results for “turbine”')).toBeVisible();
});

it('returns to My assignments when a search of all work orders is cleared', async () => {
  const server = createServerWith(buildWorkOrder({ wonum: 'WO-2', assignedTo: 'lee' }));
  await renderApp(await createSignedInDevice(server), { route });
  await fillField('Search work orders', 'seal');
  await pressButton('Search all work orders');
  await screen.findByText('WO-2');

  await pressButton('Clear search');

  expect(await screen.findByText('No work orders here')).toBeOnTheScreen();
});

it('retries a page that failed', async () => {
  const server = createServerWith(...buildWorkOrders(60));
  await renderApp(await createSignedInDevice(server), { route });
  await screen.findByText('WO-000001');
  server.injectFault({ fault: 'unreachable', request: 'GET /workorders', count: 1 });
  await scrollToRow(46);

  await pressButton('Try again');

  expect(await screen.findByText('WO-000051')).toBeOnTheScreen();
});

it('marks a work order that has a queued change', async () => {
  const workOrder = buildWorkOrder();
  const device = await createOfflineDevice(createServerWith(workOrder));
  await device.user.sync.saveChanges([buildStatusChange(workOrder, 'INPRG')]);

  await renderApp(device, { route });

  expect(await screen.findByText('Not synced')).toBeOnTheScreen();
});

it('says offline that work orders were not downloaded', async () => {
  await renderApp(await createOfflineDevice(createServerWith(), []), { route });

  expect(await screen.findByText('Not downloaded')).toBeVisible();
});

it('says that the list is not permitted after a 403', async () => {
  const server = createServerWith();
  server.routes['GET /workorders'] = () => createErrorResponse(403, 'forbidden', 'Not permitted.');

  await renderApp(await createSignedInDevice(server), { route });

  expect(await screen.findByText('Not permitted')).toBeVisible();
});

it('opens a work order beside the list on a wide window', async () => {
  await renderApp(await createSignedInDevice(createServerWith(buildWorkOrder())), {
    route,
    width: 1180,
  });

  await pressButton(/WO-1042/);

  expect(await screen.findByRole('button', { name: 'Start work' })).toBeVisible();
  expect(screen.getByRole('searchbox')).toBeVisible();
});
