import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { fillField, pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { scanWithCamera, scanWithHardware } from '../../../../dev/testing/scanning';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { PermissionState } from '../../../platform/serviceAdapters';

const route = { name: 'Tabs', params: { screen: 'Scan' } } as const;

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.records.putRecords(
    'workOrder',
    buildWorkOrder({ wonum: 'WO-77', description: 'Align fan' }),
  );
});

function createCamera(permission: PermissionState) {
  return {
    getPermission: jest.fn().mockResolvedValue(permission),
    requestPermission: jest.fn().mockResolvedValue('granted'),
  };
}

it('makes one lookup and one prompt for 30 callbacks of one scan', async () => {
  await renderApp(await createSignedInDevice(server), { route });

  for (let index = 0; index < 30; index += 1) await scanWithCamera('X-1');

  expect(await screen.findAllByText('No match')).toHaveLength(1);
  expect(server.countRequests('GET /lookup')).toBe(1);
});

it('stops showing the lookup once its prompt is open', async () => {
  await renderApp(await createSignedInDevice(server), { route });

  await scanWithCamera('X-1');

  await screen.findByText('No match');
  expect(screen.queryByText('Looking up X-1', { includeHiddenElements: true })).toBeNull();
});

it('ignores the label that is still in view when the prompt closes', async () => {
  await renderApp(await createSignedInDevice(server), { route });
  await scanWithCamera('X-1');
  await pressButton('Scan again');

  await scanWithCamera('X-1');
  await scanWithCamera('WO-77');

  await screen.findByText('Align fan');
  expect(server.countRequests('GET /lookup')).toBe(2);
});

it('opens the record of a hardware scan with one lookup and no tap', async () => {
  await renderApp(await createSignedInDevice(server), { route });

  await scanWithHardware('wo-77');

  expect(await screen.findByText('Align fan')).toBeOnTheScreen();
  expect(server.countRequests('GET /lookup')).toBe(1);
});

it('takes the next hardware scan while an unknown code is shown', async () => {
  await renderApp(await createSignedInDevice(server), { route });
  await scanWithHardware('X-1');
  await screen.findByText('No match');

  await scanWithHardware('WO-77');

  expect(await screen.findByText('Align fan')).toBeOnTheScreen();
});

it('lets the user choose among several matches', async () => {
  server.records.putRecords(
    'workOrder',
    buildWorkOrder({ wonum: 'wo-77', description: 'Imported job' }),
  );
  await renderApp(await createSignedInDevice(server), { route });
  await scanWithCamera('WO-77');

  await pressButton(/Imported job/);

  expect(await screen.findByRole('heading', { name: 'wo-77' })).toBeOnTheScreen();
});

it('says that only the device was searched while offline', async () => {
  await renderApp(await createOfflineDevice(server), { route });

  await scanWithCamera('X-1');

  expect(await screen.findByText(/Nothing on this device has this code/)).toBeOnTheScreen();
});

it('does not call a code unknown when the server is unreachable', async () => {
  await renderApp(await createSignedInDevice(server), { route });
  server.injectFault({ fault: 'unreachable', request: 'GET /lookup' });

  await scanWithCamera('WO-77');

  expect(await screen.findByText('Server unreachable')).toBeOnTheScreen();
});

it('takes a typed code when the camera is denied', async () => {
  await renderApp(await createSignedInDevice(server), {
    route,
    viewAdapters: { camera: createCamera('denied') },
  });

  await fillField('Type the code', ' wo-77 ');
  await pressButton('Look up code');

  expect(await screen.findByText('Align fan')).toBeOnTheScreen();
});

it('asks for the camera on first use', async () => {
  await renderApp(await createSignedInDevice(server), {
    route,
    viewAdapters: { camera: createCamera('undetermined') },
  });

  expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
});

it('starts the camera when the user returns from Settings', async () => {
  const device = await createSignedInDevice(server);
  const camera = createCamera('blocked');
  await renderApp(device, { route, viewAdapters: { camera } });
  await pressButton('Open Settings');

  camera.getPermission.mockResolvedValue('granted');
  device.setForeground(true);

  expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
});

it('turns the torch on', async () => {
  const ScannerView = jest.fn().mockReturnValue(null);
  await renderApp(await createSignedInDevice(server), { route, viewAdapters: { ScannerView } });

  await pressControl('switch', 'Light');

  expect(ScannerView.mock.lastCall[0].isTorchOn).toBe(true);
});
