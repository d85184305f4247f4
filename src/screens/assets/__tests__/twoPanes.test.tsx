import { fireEvent, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildAsset,
  buildAuditorProfile,
  buildLocation,
} from '../../../../dev/fakeServer/fixtures/assets';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { scanWithHardware } from '../../../../dev/testing/scanning';
import { createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const TABLET_WIDTH = 1180;
const assetRoute = { name: 'AssetDetail', params: { assetnum: 'P-102' } } as const;
const locationRoute = { name: 'LocationDetail', params: { location: 'INTAKE' } } as const;

let device: TestDevice;

beforeEach(async () => {
  const server = new FakeServer();
  const profile = buildAuditorProfile();
  server.profiles = [{ ...profile, grants: [...profile.grants, 'workorders.read'] }];
  server.records.putRecords(
    'location',
    buildLocation({ childCount: 1 }),
    buildLocation({ location: 'SCREENS', description: 'Screen channel', parentLocation: 'INTAKE' }),
  );
  server.records.putRecords(
    'asset',
    buildAsset(),
    buildAsset({ assetnum: 'M-1', description: 'Motor', parentAssetnum: 'P-102' }),
  );
  server.records.putRecords('workOrder', buildWorkOrder({ assetnum: 'P-102', location: 'INTAKE' }));
  device = await createSignedInDevice(server);
  const payload = {
    auditId: 'audit-1',
    location: 'INTAKE',
    startedAt: '2026-01-01T00:00:00.000Z',
    found: ['M-1'],
    moved: [],
    missing: [],
  };
  await device.user.sync.saveChanges([{ kind: 'audit.finish', payload }]);
});

it.each([
  { list: 'work of an asset', route: assetRoute, tab: 'Work', row: /WO-1042/, title: 'WO-1042' },
  { list: 'subassemblies', route: assetRoute, tab: 'Details', row: /Motor/, title: 'M-1' },
  { list: 'assets of a location', route: locationRoute, tab: 'Assets', row: /Motor/, title: 'M-1' },
  { list: 'sublocations', route: locationRoute, tab: 'Details', row: /Screen/, title: 'SCREENS' },
  { list: 'audits', route: locationRoute, tab: 'Audits', row: /1 found/, title: 'Audit summary' },
])('shows the $list beside the opened one on a tablet', async ({ route, tab, row, title }) => {
  await renderApp(device, { route, width: TABLET_WIDTH });
  await screen.findByRole('tab', { name: 'Details' });
  // The navigation rail, which comes first, also has an Audits tab.
  fireEvent.press(screen.getAllByRole('tab', { name: tab }).at(-1)!);

  await pressButton(row);

  await screen.findByRole('heading', { name: title });
  expect(await screen.findByRole('button', { name: row, selected: true })).toBeOnTheScreen();
});

it('opens the work order of an asset as one screen on a phone', async () => {
  await renderApp(device, { route: assetRoute });
  await pressControl('tab', 'Work');
  await pressButton(/WO-1042/);
  await screen.findByRole('heading', { name: 'WO-1042' });

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'P-102' })).toBeOnTheScreen();
});

it('shows an asset beside the audit summary that lists it', async () => {
  await renderApp(device, {
    route: { name: 'AuditSummary', params: { auditId: 'audit-1' } },
    width: TABLET_WIDTH,
  });

  await pressButton(/Motor/);

  await screen.findByRole('heading', { name: 'M-1' });
  expect(screen.getByRole('heading', { name: 'Audit summary' })).toBeOnTheScreen();
});

it('opens a scanned asset beside the list', async () => {
  await renderApp(device, { route: { name: 'Assets' }, width: TABLET_WIDTH });

  await scanWithHardware('M-1');

  expect(await screen.findByRole('button', { name: /Motor/, selected: true })).toBeOnTheScreen();
});
