import { screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildAsset,
  buildAuditorProfile,
  buildLocation,
} from '../../../../dev/fakeServer/fixtures/assets';
import {
  buildClerkProfile,
  buildItem,
  putItems,
} from '../../../../dev/fakeServer/fixtures/inventory';
import { buildProfile } from '../../../../dev/fakeServer/fixtures/profile';
import { buildStatusChange, buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';

const PORTLET_FIELDS = {
  id: 'portlet',
  recordVersion: 'v0',
  groupId: 'technician',
  groupName: 'Technician',
  position: 0,
  title: 'Planned work',
};

it('opens the work orders behind a count', async () => {
  const server = new FakeServer();
  const link = { list: 'workorders', filter: { status: 'WMATL' } } as const;
  server.records.putRecords('portlet', {
    ...PORTLET_FIELDS,
    type: 'counts',
    payload: { counts: [{ label: 'Need parts', count: 1, tone: 'warning', link }] },
  });
  server.records.putRecords(
    'workOrder',
    buildWorkOrder({ wonum: 'WO-1', status: 'WMATL' }),
    buildWorkOrder({ wonum: 'WO-2' }),
  );
  await renderApp(await createSignedInDevice(server));

  await pressButton('Need parts: 1');

  expect(await screen.findByText('WO-1')).toBeOnTheScreen();
  expect(screen.queryByText('WO-2')).toBeNull();
});

it.each([
  [true, 'Target 90%'],
  [false, 'Above 90% target'],
])('labels a KPI of 94 with isHigherBetter %s as "%s"', async (isHigherBetter, expectedLabel) => {
  const server = new FakeServer();
  server.records.putRecords('portlet', {
    ...PORTLET_FIELDS,
    type: 'kpi',
    payload: { value: 94, unit: 'percent', target: 90, isHigherBetter, trend: [] },
  });

  await renderApp(await createSignedInDevice(server));

  expect(await screen.findByText(expectedLabel)).toBeVisible();
});

describe('a KPI', () => {
  function createServer() {
    const server = new FakeServer();
    const link = { list: 'workorders', filter: { workType: 'PM' } } as const;
    server.records.putRecords('portlet', {
      ...PORTLET_FIELDS,
      type: 'kpi',
      payload: { value: 94, unit: 'percent', target: 90, isHigherBetter: true, trend: [], link },
    });
    server.records.putRecords(
      'workOrder',
      buildWorkOrder({ wonum: 'WO-1', workType: 'PM' }),
      buildWorkOrder({ wonum: 'WO-2', workType: 'CM' }),
    );
    return server;
  }

  it('opens the work orders behind it', async () => {
    await renderApp(await createSignedInDevice(createServer()));

    await pressButton(/Planned work/);

    expect(await screen.findByText(/^WO-\d$/)).toHaveTextContent('WO-1');
  });

  it('is not a button offline', async () => {
    await renderApp(await createOfflineDevice(createServer()));

    await screen.findByText('Planned work');

    expect(screen.queryByRole('button', { name: /Planned work/ })).toBeNull();
  });
});

it('opens the audit of a location that is due', async () => {
  const server = new FakeServer();
  const location = buildLocation({ description: 'Intake station' });
  server.profiles = [buildAuditorProfile()];
  server.records.putRecords('location', location);
  server.records.putRecords('asset', buildAsset());
  server.records.putRecords('portlet', {
    ...PORTLET_FIELDS,
    type: 'resultset',
    payload: {
      recordType: 'location',
      items: [location],
      totalCount: 1,
      link: { list: 'locations', filter: {} },
    },
  });
  await renderApp(await createOfflineDevice(server, ['assets']));

  await pressButton(/Intake station/);

  expect(await screen.findByText('0 of 1 found')).toBeOnTheScreen();
});

it('hides a module that is not in securityApps', async () => {
  const server = new FakeServer();
  server.profiles = [buildProfile({ securityApps: [], grants: [] })];

  await renderApp(await createSignedInDevice(server));

  expect(await screen.findByText('No modules yet')).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Work' })).toBeNull();
});

it('prepares offline data from the invitation', async () => {
  await renderApp(await createSignedInDevice(new FakeServer()));

  await pressButton('Download');

  expect(await screen.findByText('Offline data is ready')).toBeVisible();
});

it('withdraws the invitation while the server is unreachable', async () => {
  const server = new FakeServer();
  const device = await createSignedInDevice(server);
  server.injectFault({ fault: 'unreachable' });

  await renderApp(device);

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Download' })).toBeNull());
});

describe('a user in two groups', () => {
  function createServer() {
    const server = new FakeServer();
    const kpi = {
      type: 'kpi' as const,
      payload: { value: 2, unit: 'hours' as const, target: null, isHigherBetter: false, trend: [] },
    };
    server.records.putRecords(
      'portlet',
      { ...PORTLET_FIELDS, ...kpi },
      {
        ...PORTLET_FIELDS,
        ...kpi,
        id: 'other',
        position: 1,
        groupId: 'clerk',
        groupName: 'Clerk',
        title: 'Time to issue',
      },
    );
    return server;
  }

  it.each([
    ['online', createSignedInDevice],
    ['offline', createOfflineDevice],
  ])('switches start centers %s', async (_, createDevice) => {
    await renderApp(await createDevice(createServer()));

    await pressControl('tab', 'Clerk');

    expect(await screen.findByText('Time to issue')).toBeVisible();
    expect(screen.queryByText('Planned work')).toBeNull();
  });

  it('is told when a full disk cannot store the chosen start center', async () => {
    const device = await createSignedInDevice(createServer());
    await renderApp(device);
    await screen.findByText('Planned work');
    device.sqlite.isDiskFull = true;

    await pressControl('tab', 'Clerk');

    expect(await screen.findByText(/Could not save on this device/)).toBeOnTheScreen();
  });

  it('gets the first start center after leaving the chosen group', async () => {
    const device = await createSignedInDevice(createServer());
    await device.user.storedValues.setValue('home.startCenter', 'auditor');

    await renderApp(device);

    expect(await screen.findByText('Planned work')).toBeVisible();
  });
});

it('opens the item of a result row', async () => {
  const server = new FakeServer();
  const item = buildItem();
  server.profiles = [buildClerkProfile()];
  putItems(server.records, item);
  server.records.putRecords('portlet', {
    ...PORTLET_FIELDS,
    type: 'resultset',
    payload: {
      recordType: 'item',
      items: [item],
      totalCount: 1,
      link: { list: 'items', filter: {} },
    },
  });
  await renderApp(await createSignedInDevice(server));

  await pressButton(/Ball bearing 6205/);

  expect(await screen.findByText(/A-03-2/)).toBeVisible();
});

it('shows a waiting status change in a result row', async () => {
  const server = new FakeServer();
  const workOrder = buildWorkOrder();
  const link = { list: 'workorders', filter: {} } as const;
  server.records.putRecords('workOrder', workOrder);
  server.records.putRecords('portlet', {
    ...PORTLET_FIELDS,
    type: 'resultset',
    payload: { recordType: 'workOrder', items: [workOrder], totalCount: 1, link },
  });
  const device = await createOfflineDevice(server);
  await device.user.sync.saveChanges([buildStatusChange(workOrder, 'WMATL')]);

  await renderApp(device);

  expect(await screen.findByText('Waiting on parts')).toBeVisible();
});
