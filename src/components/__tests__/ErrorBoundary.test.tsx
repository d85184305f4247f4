import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function/noop';
import * as SplashScreen from 'expo-splash-screen';

import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { buildLaborChange, buildWorkOrder } from '../../../dev/fakeServer/fixtures/workOrders';
import { pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createOfflineDevice } from '../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../dev/testing/TestDevice';
import { Greeting } from '../../screens/home/Greeting';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('../../screens/home/Greeting', () => ({ Greeting: jest.fn() }));

let device: TestDevice;

beforeEach(async () => {
  jest.clearAllMocks();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
  jest.mocked(Greeting).mockImplementation(() => {
    throw new Error('Simulated rendering error');
  });

  const server = new FakeServer();
  const workOrder = buildWorkOrder();
  server.records.putRecords('workOrder', workOrder);
  device = await createOfflineDevice(server);
  await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);
  await renderApp(device);
});

it('hides the splash screen after an error in the first screen', () => {
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('reopens the Start Center on Try again', async () => {
  jest.mocked(Greeting).mockReset();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Sync and refresh' })).toBeVisible();
});

it('leaves Sync Center within reach', async () => {
  await pressControl('tab', 'Sync');

  expect(await screen.findByRole('button', { name: 'Sync 1 change' })).toBeOnTheScreen();
});

it('keeps the queued changes', async () => {
  await pressButton('Try again');
  screen.unmount();

  await device.restartApp();

  expect(device.user.queueStore.getState().transactions).toMatchObject([{ payload: { hours: 2 } }]);
});
