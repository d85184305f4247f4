import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { buildAsset, buildLocation } from '../../../dev/fakeServer/fixtures/assets';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { scanWithHardware } from '../../../dev/testing/scanning';
import { createSignedInDevice } from '../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../dev/testing/TestDevice';

let device: TestDevice;

beforeEach(async () => {
  const server = new FakeServer();
  server.records.putRecords('asset', buildAsset({ assetnum: 'P-102', location: 'INTAKE' }));
  server.records.putRecords('location', buildLocation({ description: 'Intake station' }));
  device = await createSignedInDevice(server);
});

describe('under a sheet', () => {
  beforeEach(async () => {
    await renderApp(device, { route: { name: 'Tabs', params: { screen: 'Scan' } } });
    await pressButton('Connection: Online');
  });

  it('takes no scans', () => {
    expect(screen.queryByTestId('hardware-scanner-input')).toBeNull();
  });

  it('takes scans again when the sheet closes', async () => {
    await pressButton('Close');

    expect(await screen.findByTestId('hardware-scanner-input')).toBeOnTheScreen();
  });
});

it('fills the bar code of an asset', async () => {
  await renderApp(device, { route: { name: 'AssetForm', params: { assetnum: 'P-102' } } });

  await scanWithHardware('TAG-77');

  expect(await screen.findByDisplayValue('TAG-77')).toBe(screen.getByLabelText('Bar code'));
});

it('gives a new work order the location of a scanned asset', async () => {
  await renderApp(device, { route: { name: 'WorkOrderForm', params: {} } });

  await scanWithHardware('P-102');

  expect(await screen.findByRole('button', { name: 'Location: Intake station' })).toBeOnTheScreen();
});
