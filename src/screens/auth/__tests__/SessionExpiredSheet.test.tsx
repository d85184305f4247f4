import { screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { FAKE_PASSWORD } from '../../../../dev/fakeServer/fixtures/profile';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createPreparedDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';

const workOrder = buildWorkOrder();
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder);
});

it('keeps the open form through a re-login', async () => {
  const device = await createSignedInDevice(server);
  await renderApp(device, { route: { name: 'LaborForm', params: { woId: workOrder.id } } });
  await fillField('Hours', '1:30');
  server.expireTokens();
  await device.user.queryClient.invalidateQueries();

  await fillField('Password', FAKE_PASSWORD);
  await pressButton('Sign in');

  await waitFor(() => expect(screen.queryByText('Sign in again')).toBeNull());
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1:30');
});

it('can be postponed with downloaded data', async () => {
  const device = await createPreparedDevice(server);
  server.expireTokens();
  await renderApp(device);

  await pressButton('Not now');

  expect(screen.queryByLabelText('Password')).toBeNull();
  expect(screen.getByText('Your session has expired.')).toBeVisible();
});

it('cannot be dismissed without downloaded data', async () => {
  const device = await createSignedInDevice(server);
  server.expireTokens();

  await renderApp(device);

  await screen.findByText('Sign in again');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
