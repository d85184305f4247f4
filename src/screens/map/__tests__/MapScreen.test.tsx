import { screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildAsset,
  buildAuditorProfile,
  buildLocation,
} from '../../../../dev/fakeServer/fixtures/assets';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';

const route = { name: 'Map' } as const;
const PUMP_POSITION = { lat: 41.69, lon: -91.55 };
const PUMP_PIN = { name: 'P-102 Raw water pump 2' };

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.profiles = [buildAuditorProfile()];
  server.records.putRecords('asset', buildAsset(PUMP_POSITION));
  server.records.putRecords('location', buildLocation({ lat: 41.8, lon: -91.7 }));
});

it('opens directions to the selected pin from the downloaded records', async () => {
  const device = await createOfflineDevice(server, ['assets']);
  const openDirections = jest.spyOn(device.adapters.linking, 'openDirections');
  await renderApp(device, { route });

  await pressButton(PUMP_PIN.name);
  await pressButton('Directions');

  expect(openDirections).toHaveBeenCalledWith(PUMP_POSITION, 'Raw water pump 2');
});

it('removes the pins of a layer that is turned off', async () => {
  await renderApp(await createSignedInDevice(server), { route });
  await screen.findByRole('button', PUMP_PIN);

  await pressButton('Assets');

  await waitFor(() => expect(screen.queryAllByRole('button', PUMP_PIN).length).toBe(0));
});

it('lists the records that share a position', async () => {
  server.records.putRecords(
    'asset',
    buildAsset({ assetnum: 'M-1', description: 'Motor', ...PUMP_POSITION }),
  );
  await renderApp(await createOfflineDevice(server, ['assets']), { route });

  await pressButton('Group of 2');

  expect(await screen.findByText('Motor')).toBeOnTheScreen();
});

it('draws an asset once, at its queued position', async () => {
  server.records.putRecords('asset', buildAsset({ assetnum: 'M-1', ...PUMP_POSITION }));
  const device = await createOfflineDevice(server, ['assets']);
  const payload = { assetnum: 'M-1', rowstamp: '1', changedFields: { lat: 41.6, lon: -91.4 } };
  await device.user.sync.saveChanges([{ kind: 'asset.update', payload }]);

  await renderApp(device, { route });

  expect(await screen.findByRole('button', { name: /^M-1/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', PUMP_PIN)).toBeOnTheScreen();
});

it('still shows the pins without the location permission', async () => {
  const device = await createSignedInDevice(server);
  jest.spyOn(device.adapters.location, 'getPermission').mockResolvedValue('blocked');

  await renderApp(device, { route });

  expect(await screen.findByText('GPS access is off')).toBeOnTheScreen();
  expect(await screen.findByRole('button', PUMP_PIN)).toBeOnTheScreen();
});

it('lists the records with their distances without a map key', async () => {
  await renderApp(await createSignedInDevice(server), {
    route,
    viewAdapters: { isMapAvailable: false },
  });

  expect(await screen.findByText(/^P-102 · .* away$/)).toBeOnTheScreen();
  expect(screen.queryByTestId('map-view')).toBeNull();
});

it('opens a listed record beside the list on a tablet', async () => {
  await renderApp(await createSignedInDevice(server), {
    route,
    width: 1180,
    viewAdapters: { isMapAvailable: false },
  });

  await pressButton(/Raw water pump 2/);

  await screen.findByRole('heading', { name: 'P-102' });
  expect(screen.getByText('Nearest first')).toBeOnTheScreen();
});

it('says that no record has a position', async () => {
  server.records.putRecords('asset', buildAsset());
  server.records.putRecords('location', buildLocation());

  await renderApp(await createSignedInDevice(server), { route });

  expect(await screen.findByText('Nothing on the map yet')).toBeOnTheScreen();
});
