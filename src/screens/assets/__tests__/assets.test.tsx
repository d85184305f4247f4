import { screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildAsset,
  buildAuditorProfile,
  buildLocation,
} from '../../../../dev/fakeServer/fixtures/assets';
import { buildProfile } from '../../../../dev/fakeServer/fixtures/profile';
import { fillField, pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { scanWithHardware } from '../../../../dev/testing/scanning';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';

const FLOW = { name: 'Flow', type: 'number' as const, unit: 'gpm', domainValues: [] };
const FRAME = { name: 'Frame', type: 'text' as const, unit: null, domainValues: [] };

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.profiles = [buildAuditorProfile()];
  server.records.putRecords(
    'location',
    buildLocation({ location: 'PLANT', description: 'North plant', childCount: 1 }),
    buildLocation({ parentLocation: 'PLANT', childCount: 1 }),
    buildLocation({ location: 'SCREENS', description: 'Screen channel', parentLocation: 'INTAKE' }),
  );
  server.records.putRecords(
    'classification',
    { id: 'PUMP', recordVersion: '', description: 'Centrifugal pump', attributes: [FLOW, FRAME] },
    { id: 'MOTOR', recordVersion: '', description: 'Electric motor', attributes: [FRAME] },
  );
  const attributes = [
    { name: 'Flow', value: '900' },
    { name: 'Frame', value: '324T' },
  ];
  server.records.putRecords('asset', buildAsset({ classification: 'PUMP', attributes }));
});

async function openAssetScreen(name: 'AssetDetail' | 'AssetForm' | 'MoveAsset') {
  await renderApp(await createSignedInDevice(server), {
    route: { name, params: { assetnum: 'P-102' } },
  });
}

function getAppliedPayloads() {
  return server.batches.appliedTransactions.map(({ payload }) => payload);
}

function expectChangedFields(changedFields: object) {
  return waitFor(() =>
    expect(getAppliedPayloads()).toEqual([{ assetnum: 'P-102', rowstamp: '1', changedFields }]),
  );
}

describe('lists', () => {
  it('loads the sublocations of a tree node when it is expanded', async () => {
    await renderApp(await createSignedInDevice(server), { route: { name: 'Assets' } });

    await pressControl('tab', 'Locations');
    await pressButton('Sublocations of Intake station');

    expect(await screen.findByText('Screen channel')).toBeOnTheScreen();
  });

  it('says that no asset is missing', async () => {
    await renderApp(await createSignedInDevice(server), { route: { name: 'Assets' } });

    await pressButton('Missing');

    expect(await screen.findByText('No missing assets')).toBeOnTheScreen();
  });

  it('says that the assets are not downloaded', async () => {
    await renderApp(await createOfflineDevice(server), { route: { name: 'Assets' } });

    expect(await screen.findByText('Not downloaded')).toBeOnTheScreen();
  });
});

describe('asset detail', () => {
  it('shows an attribute with the unit of its classification', async () => {
    await openAssetScreen('AssetDetail');

    expect(await screen.findByText('900 gpm')).toBeOnTheScreen();
  });

  it('offers a technician a work order but no edit', async () => {
    server.profiles = [buildProfile({ grants: ['assets.read', 'workorders.create'] })];

    await openAssetScreen('AssetDetail');

    expect(await screen.findByRole('button', { name: 'Create work order' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Move|Use my position/ })).toBeNull();
  });

  it('sets the position to the confirmed fix', async () => {
    await openAssetScreen('AssetDetail');

    await pressButton('Use my position');
    await pressButton('Set position');

    await expectChangedFields({ lat: expect.any(Number), lon: expect.any(Number) });
  });
});

describe('asset form', () => {
  it('sends only the changed field', async () => {
    await openAssetScreen('AssetForm');

    await fillField('Model', ' HP-200 ');
    await pressButton('Save changes');

    await expectChangedFields({ model: 'HP-200' });
  });

  it('accepts a decimal comma in a number attribute', async () => {
    await openAssetScreen('AssetForm');

    await fillField('Flow', '1,5');
    await pressButton('Save changes');

    const attributes = [
      { name: 'Flow', value: '1.5' },
      { name: 'Frame', value: '324T' },
    ];
    await expectChangedFields({ classification: 'PUMP', attributes });
  });

  it('keeps the attributes that a new classification shares', async () => {
    await openAssetScreen('AssetForm');

    await pressButton('Classification: Centrifugal pump');
    await pressButton(/Electric motor/);
    await pressButton('Save changes');

    await expectChangedFields({
      classification: 'MOTOR',
      attributes: [{ name: 'Frame', value: '324T' }],
    });
  });

  it.each([
    ['Description', ' ', 'Enter a description.'],
    ['Flow', 'fast', 'Enter a number.'],
    ['Latitude', '41.5', 'Enter a longitude from −180 to 180.'],
  ])('refuses the %s "%s"', async (label, text, expectedMessage) => {
    await openAssetScreen('AssetForm');

    await fillField(label, text);
    await pressButton('Save changes');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('moves', () => {
  it('shows a queued move in the activity of the asset', async () => {
    const device = await createOfflineDevice(server, ['assets']);
    await renderApp(device, { route: { name: 'AssetDetail', params: { assetnum: 'P-102' } } });

    await pressButton('Move');
    await pressButton('Move to: Choose a location');
    await pressButton(/Screen channel/);
    await pressButton('Move asset');

    expect(await screen.findByText(/^From Intake station · Dana Okafor/)).toBeOnTheScreen();
  });

  it('takes the destination from a hardware scan', async () => {
    await openAssetScreen('MoveAsset');

    await scanWithHardware('SCREENS');

    expect(
      await screen.findByRole('button', { name: 'Move to: Screen channel' }),
    ).toBeOnTheScreen();
  });

  it('refuses a move without a destination', async () => {
    await openAssetScreen('MoveAsset');

    await pressButton('Move asset');

    expect(await screen.findByText('Choose a location.')).toBeOnTheScreen();
  });

  it('refuses offline to put a location inside its own descendant', async () => {
    const device = await createOfflineDevice(server, ['assets']);
    await renderApp(device, { route: { name: 'LocationForm', params: { location: 'PLANT' } } });

    await pressButton('Inside: Top level');
    await pressButton(/Screen channel/);
    await pressButton('Save changes');

    expect(await screen.findByText(/cannot be inside itself/)).toBeOnTheScreen();
  });
});

it('names both classifications of a conflict in words', async () => {
  const device = await createOfflineDevice(server, ['assets']);
  const changedFields = { classification: 'MOTOR', attributes: [] };
  const payload = { assetnum: 'P-102', rowstamp: '1', changedFields };
  await device.user.sync.saveChanges([{ kind: 'asset.update', payload }]);
  server.records.putRecords('asset', buildAsset({ classification: 'PUMP', rowstamp: '2' }));
  await renderApp(device, { route: { name: 'Tabs', params: { screen: 'Sync' } } });

  await pressButton('Sync 1 change');

  expect(await screen.findByText('Electric motor')).toBeOnTheScreen();
  expect(await screen.findByText('Centrifugal pump')).toBeOnTheScreen();
});
