import { screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildAsset,
  buildAuditorProfile,
  buildLocation,
} from '../../../../dev/fakeServer/fixtures/assets';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { scanWithHardware } from '../../../../dev/testing/scanning';
import { createOfflineDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const IN_WORKSHOP = { location: 'SHOP', locationDescription: 'Workshop' };

let device: TestDevice;

beforeEach(async () => {
  const server = new FakeServer();
  server.profiles = [buildAuditorProfile()];
  server.records.putRecords(
    'location',
    buildLocation(),
    buildLocation({ location: 'SHOP', description: 'Workshop' }),
  );
  server.records.putRecords(
    'asset',
    buildAsset({ assetnum: 'P-1', description: 'First pump', barcode: '036000291452' }),
    buildAsset({ assetnum: 'P-2', description: 'Second pump' }),
    buildAsset({ assetnum: 'H-1', description: 'Hoist', ...IN_WORKSHOP }),
    buildAsset({ assetnum: 'H-1-M', parentAssetnum: 'H-1', ...IN_WORKSHOP }),
  );
  device = await createOfflineDevice(server, ['assets']);
});

function openAudit() {
  return renderApp(device, { route: { name: 'Audit', params: { location: 'INTAKE' } } });
}

function getQueuedPayloads() {
  return device.user.queueStore.getState().transactions.map(({ payload }) => payload);
}

it('marks an asset as found by the EAN-13 form of its bar code', async () => {
  await openAudit();

  await scanWithHardware('0036000291452');

  expect(await screen.findByText('1 of 2 found')).toBeOnTheScreen();
});

it('opens the actions of the scanned asset from the result of its scan', async () => {
  await openAudit();
  await scanWithHardware('P-1');

  await pressButton(/P-1 · First pump/);

  expect(await screen.findByRole('button', { name: /Not classified/ })).toBeOnTheScreen();
});

it('starts the audit of a location from the list of those that are due', async () => {
  const params = { title: 'Audits due', filter: { auditDueBy: '2026-01-01' } };
  await renderApp(device, { route: { name: 'FilteredLocations', params } });

  await pressButton(/Intake station/);

  expect(await screen.findByText('0 of 2 found')).toBeOnTheScreen();
});

it('offers no move to a decommissioned location', async () => {
  const changedFields = { status: 'DECOMMISSIONED' } as const;
  const payload = { location: 'INTAKE', rowstamp: '1', changedFields };
  await device.user.sync.saveChanges([{ kind: 'location.update', payload }]);
  await openAudit();

  await scanWithHardware('H-1');

  expect(await screen.findByText('On record elsewhere')).toBeOnTheScreen();
});

it('says that an asset was already scanned', async () => {
  await openAudit();
  await scanWithHardware('P-1');
  await screen.findByText('P-1 · First pump');

  await scanWithHardware('p-1');

  expect(await screen.findByText('Already scanned')).toBeOnTheScreen();
});

it('moves an unexpected asset with its subassembly after confirmation', async () => {
  await openAudit();

  await scanWithHardware('H-1');
  await screen.findByText('Hoist (H-1) is on record in Workshop. 1 subassembly moves with it.');
  await pressButton('Move here');

  expect(await screen.findByText('2 of 4 found')).toBeOnTheScreen();
  expect(getQueuedPayloads()).toEqual([
    { assetnum: 'H-1', rowstamp: '1', location: 'INTAKE', descendants: ['H-1-M'] },
  ]);
});

it('warns that a subassembly that moves alone is detached', async () => {
  await openAudit();

  await scanWithHardware('H-1-M');

  expect(await screen.findByText(/It will no longer be part of H-1\.$/)).toBeOnTheScreen();
});

it('queues nothing when the move is declined', async () => {
  await openAudit();

  await scanWithHardware('H-1');
  await pressButton('Leave it');

  expect(await screen.findByText('Not moved')).toBeOnTheScreen();
  expect(getQueuedPayloads()).toEqual([]);
});

it('does not note the tag of a location as unknown', async () => {
  await openAudit();

  await scanWithHardware('INTAKE');

  expect(await screen.findByText('You are auditing this location')).toBeOnTheScreen();
});

it('offers to switch to another location whose tag is scanned', async () => {
  await openAudit();
  await scanWithHardware('SHOP');

  await pressButton(/Switch to this location/);

  expect(await screen.findByRole('heading', { name: 'Workshop' })).toBeOnTheScreen();
});

it('counts a scan that arrives while a move awaits confirmation', async () => {
  await openAudit();
  await scanWithHardware('H-1');
  await screen.findByText('Move here?');

  await scanWithHardware('P-1');
  await pressButton('Leave it');

  expect(await screen.findByText('1 of 2 found')).toBeOnTheScreen();
});

it('does not count a scan that the full disk could not store', async () => {
  await openAudit();
  await screen.findByText('0 of 2 found');
  device.sqlite.isDiskFull = true;

  await scanWithHardware('P-1');

  expect(await screen.findByText('Not recorded, scan it again')).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 found')).toBeOnTheScreen();
});

it('marks an asset without a tag as found by hand', async () => {
  await openAudit();

  await pressButton(/Second pump/);
  await pressButton('Mark as found');

  expect(await screen.findByText('1 of 2 found')).toBeOnTheScreen();
});

it('deletes the scans of a discarded audit', async () => {
  await openAudit();
  await scanWithHardware('P-1');

  await pressButton('Discard audit');
  await pressButton('Discard');

  expect(await screen.findByText('0 of 2 found')).toBeOnTheScreen();
});

it('finishes without coordinates when GPS never answers', async () => {
  jest.spyOn(device.adapters.location, 'getLastKnownPosition').mockResolvedValue(null);
  jest.spyOn(device.adapters.location, 'getCurrentPosition').mockReturnValue(new Promise(() => {}));
  await openAudit();

  await pressButton('Finish');
  await pressButton('Finish audit');

  expect(await screen.findByText('Audit summary')).toBeOnTheScreen();
  expect(getQueuedPayloads()[0]).not.toHaveProperty('lat');
});

it('edits the note of a queued audit and keeps its results', async () => {
  const results = { found: ['P-1'], moved: [], missing: ['P-2'] };
  const payload = {
    auditId: 'audit-1',
    location: 'INTAKE',
    startedAt: '2026-01-01T00:00:00.000Z',
    ...results,
  };
  await device.user.sync.saveChanges([{ kind: 'audit.finish', payload }]);
  const { localId } = device.user.queueStore.getState().transactions[0]!;
  await renderApp(device, {
    route: { name: 'FinishAudit', params: { location: 'INTAKE', localId } },
  });

  await fillField('Note', 'Door was locked');
  await pressButton('Save changes');

  await waitFor(() =>
    expect(getQueuedPayloads()).toMatchObject([{ ...results, note: 'Door was locked' }]),
  );
});

it('counts an asset as moved when the disk fills up right after its move is queued', async () => {
  await openAudit();
  await scanWithHardware('H-1');
  device.user.queueStore.subscribe(({ transactions }) => {
    device.sqlite.isDiskFull = transactions.length > 0;
  });

  await pressButton('Move here');

  await screen.findByText('H-1 · Hoist');
  expect(screen.getByText('2 of 4 found')).toBeOnTheScreen();
});
