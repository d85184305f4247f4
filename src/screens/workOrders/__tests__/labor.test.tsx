import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildLaborChange, buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import { createI18n } from '../../../i18n/createI18n';
import { createLaborSchema } from '../labor/laborForm';

const workOrder = buildWorkOrder();
const route = { name: 'WorkOrderDetail', params: { woId: workOrder.id, tab: 'labor' } } as const;
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder);
});

async function enterHours(device: TestDevice, hours: string) {
  await renderApp(device, { route });
  await pressButton('Log labor');
  await fillField('Hours', hours);
}

it.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['1:30', 1.5],
  ['24', 24],
])('saves "%s" as %d hours', async (text, hours) => {
  await enterHours(await createSignedInDevice(server), text);

  await pressButton('Save labor');

  await screen.findByText('Total logged');
  expect(server.batches.appliedTransactions).toMatchObject([{ payload: { hours } }]);
});

it.each([
  ['0', 'Must be more than 0 and at most 24 hours.'],
  ['24.01', 'Must be more than 0 and at most 24 hours.'],
  ['two', 'Enter the hours, such as 1.5 or 1:30.'],
])('refuses "%s" hours beside the field', async (text, expectedMessage) => {
  await enterHours(await createSignedInDevice(server), text);

  await pressButton('Save labor');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('refuses work that ends in the future', async () => {
  await enterHours(await createSignedInDevice(server), '2');
  await pressButton('Date: Today');
  fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(2099, 0, 1));

  await pressButton('Save labor');

  expect(await screen.findByRole('alert')).toHaveTextContent('Must not be in the future.');
});

it("derives startAt from the end time in the site's time zone", () => {
  const schema = createLaborSchema(createI18n().t, 'America/Chicago', () => new Date('2027-02-01'));

  const period = schema.parse({ hours: '1:30', endDate: '2027-01-11', endTime: '14:00' });

  expect(period.startAt).toBe('2027-01-11T18:30:00.000Z');
});

it('queues one transaction when Save is tapped twice', async () => {
  const device = await createOfflineDevice(server);
  await enterHours(device, '2');

  fireEvent.press(screen.getByRole('button', { name: 'Save labor' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save labor' }));

  await screen.findByText('Total logged');
  expect(device.user.queueStore.getState().transactions).toHaveLength(1);
});

it('keeps the input when the disk is full', async () => {
  const device = await createOfflineDevice(server);
  await enterHours(device, '2');
  device.sqlite.isDiskFull = true;

  await pressButton('Save labor');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Could not save on this device/);
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('2');
});

it('stays on an edited form when the user keeps editing', async () => {
  await enterHours(await createSignedInDevice(server), '2');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('2');
});

it('asks before hardware Back leaves an edited form', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await enterHours(await createSignedInDevice(server), '2');

  const [, handleBackPress] = addListener.mock.lastCall!;
  handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves an edited form when the user discards it', async () => {
  await enterHours(await createSignedInDevice(server), '2');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('No labor logged')).toBeVisible();
});

it('replaces a queued entry that the user edits', async () => {
  const device = await createOfflineDevice(server);
  await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);
  await renderApp(device, { route });

  await pressButton(/Dana Okafor/);
  await fillField('Hours', '3');
  await pressButton('Save labor');

  await screen.findByText('Total logged');
  expect(device.user.queueStore.getState().transactions).toMatchObject([{ payload: { hours: 3 } }]);
});
