import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import { runReport } from '../../../services/reports/savedReports';

async function openSavedList() {
  const device = await createSignedInDevice(new FakeServer());
  const request = { reportId: 'backlog', name: 'Work backlog', summary: 'Overdue only', query: {} };
  const { path } = await runReport(device.user, request);
  await renderApp(device, { route: { name: 'Reports' } });
  await pressControl('tab', 'Saved 1');
  return { adapters: device.adapters, path };
}

async function openViewer() {
  const result = await openSavedList();
  await pressButton(/Overdue only/);
  return result;
}

it('attaches the PDF to an e-mail', async () => {
  const { adapters, path } = await openViewer();
  const composeMessage = jest.spyOn(adapters.mail, 'composeMessage');

  await pressButton('E-mail');

  await waitFor(() => expect(composeMessage.mock.lastCall?.[0].attachmentPaths).toEqual([path]));
});

it('offers sharing on a device without a mail account', async () => {
  const { adapters, path } = await openViewer();
  jest.spyOn(adapters.mail, 'isAvailable').mockResolvedValue(false);
  const shareFile = jest.spyOn(adapters.sharing, 'shareFile');

  await pressButton('E-mail');
  await pressButton('Share instead');

  expect(shareFile).toHaveBeenCalledWith({ path, mimeType: 'application/pdf' });
});

it('says so when the mail app fails to open', async () => {
  const { adapters } = await openViewer();
  jest.spyOn(adapters.mail, 'composeMessage').mockRejectedValue(new Error('No activity'));

  await pressButton('E-mail');

  expect(await screen.findByText(/Could not open the mail app/)).toBeOnTheScreen();
});

it('explains a PDF that the viewer cannot show', async () => {
  await openViewer();

  fireEvent(await screen.findByTestId('pdf-view'), 'error', new Error('Invalid PDF'));

  expect(await screen.findByText('Could not show this report')).toBeOnTheScreen();
});

it('deletes a saved report after confirmation', async () => {
  await openSavedList();

  await pressButton('Delete Work backlog');
  await pressButton('Delete');

  expect(await screen.findByText('No saved reports')).toBeOnTheScreen();
});

it('offers a report that arrives after the user has left its form', async () => {
  const server = new FakeServer();
  await renderApp(await createSignedInDevice(server), { route: { name: 'Reports' } });
  await pressButton(/Count variance/);
  server.injectFault({ fault: 'holdResponse' });
  await pressButton('Run report');
  await pressButton('Back');

  server.releaseResponses();
  await pressButton('Open');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

it('explains offline that a run needs a connection', async () => {
  await renderApp(await createOfflineDevice(new FakeServer()), { route: { name: 'Reports' } });

  await pressControl('tab', 'Run a report');

  expect(await screen.findByText('Running a report needs a connection')).toBeOnTheScreen();
});
