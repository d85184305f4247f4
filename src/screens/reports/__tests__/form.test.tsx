import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { OVERSIZED_BIN_PREFIX } from '../../../../dev/fakeServer/fixtures/reports';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { fillField, pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createPreparedDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import type { SavedReport } from '../../../domain/reports/types';
import { SAVED_REPORTS_KEY } from '../../../services/reports/savedReports';

async function openForm(
  reportId: string,
  server = new FakeServer(),
  createDevice = createSignedInDevice,
) {
  const device = await createDevice(server);
  await renderApp(device, { route: { name: 'ReportForm', params: { reportId } } });
  await screen.findByRole('button', { name: 'Run report' });
  return device;
}

async function submitForm({ user, adapters }: TestDevice) {
  await pressButton('Run report');
  await screen.findByTestId('pdf-view');
  const report = user.storedValues.getValue<SavedReport[]>(SAVED_REPORTS_KEY)![0]!;
  const content = new TextDecoder().decode(await adapters.files.readFile(report.path));
  return { ...report, receivedQuery: JSON.parse(content.replace('%%EOF', '')) as unknown };
}

it('runs with the default values', async () => {
  const { receivedQuery } = await submitForm(await openForm('countVariance'));

  expect(receivedQuery).toEqual({ period: '2024-03-01/2024-03-31' });
});

it('sends the chosen values, and saves them in words', async () => {
  const device = await openForm('countVariance');
  await pressButton('Storeroom: All storerooms');
  await pressControl('radio', 'Central store');
  await fillField('Bins starting with', ' A&B ');
  await pressControl('switch', 'Differences only');

  expect(await submitForm(device)).toMatchObject({
    receivedQuery: { storeroom: 'CENTRAL', binPrefix: 'A&B', differencesOnly: 'true' },
    summary:
      '1 Mar 2024 to 31 Mar 2024 · Central store · Bins starting with A&B · Differences only',
  });
});

it('names the report of a completed work order after it', async () => {
  const server = new FakeServer();
  server.records.putRecords('workOrder', buildWorkOrder({ wonum: 'WO-7', status: 'COMP' }));
  const device = await openForm('workOrder', server);
  await pressButton('Work order: Choose');
  await pressButton(/WO-7/);

  expect((await submitForm(device)).name).toBe('WO-7 report');
});

it('asks for a required value', async () => {
  await openForm('workOrder');

  await pressButton('Run report');

  expect(await screen.findByText('Choose one to run the report.')).toBeOnTheScreen();
});

it('refuses a period that ends before it starts', async () => {
  await openForm('countVariance');
  await pressButton(/^Last day/);
  fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(2024, 1, 1));

  await pressButton('Run report');

  expect(await screen.findByText('The last day cannot be before the first.')).toBeOnTheScreen();
});

it("shows the server's advice for a report past the row limit", async () => {
  await openForm('countVariance');
  await fillField('Bins starting with', OVERSIZED_BIN_PREFIX);

  await pressButton('Run report');

  expect(await screen.findByText('Too many rows. Choose fewer bins.')).toBeOnTheScreen();
});

it('says so when the server does not answer', async () => {
  const server = new FakeServer();
  await openForm('countVariance', server);
  server.injectFault({ fault: 'unreachable' });

  await pressButton('Run report');

  expect(await screen.findByText(/Could not get the report/)).toBeOnTheScreen();
});

it('keeps the choices when the app goes Offline', async () => {
  const device = await openForm('countVariance', new FakeServer(), (server) =>
    createPreparedDevice(server),
  );
  await fillField('Bins starting with', 'A-03');

  await act(async () => device.user.connection.dispatchEvent('workOfflineStarted'));

  expect(await screen.findByText('Running a report needs a connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A-03')).toBeOnTheScreen();
});
