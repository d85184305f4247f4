import { fireEvent, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildLaborChange, buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';

const route = { name: 'Tabs', params: { screen: 'More' } } as const;

it('says before sign-out that unsent changes are kept', async () => {
  const server = new FakeServer();
  const workOrder = buildWorkOrder();
  server.records.putRecords('workOrder', workOrder);
  const device = await createOfflineDevice(server);
  await device.user.sync.saveChanges([buildLaborChange(workOrder, 1)]);
  await renderApp(device, { route });

  await pressButton('Sign out');

  expect(screen.getByText(/^Your 1 unsent change stays on this device/)).toBeVisible();
});

it.each([
  ['Sign out', 'Username'],
  ['Change server', 'Server address'],
])('%s leads to the %s field', async (name, expectedLabel) => {
  await renderApp(await createSignedInDevice(new FakeServer()), { route });
  await pressButton(name);

  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);

  expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
});

it('applies the dark appearance', async () => {
  await renderApp(await createSignedInDevice(new FakeServer()), { route });

  await pressControl('radio', 'Dark');

  expect(screen.getByText('Dana Okafor')).toHaveStyle({ color: '#F3EFE6' });
});
