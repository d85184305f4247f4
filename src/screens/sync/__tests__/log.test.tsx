import { screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice(new FakeServer());
  device.user.log.addEntry('error', 'Only 3 left in bin A-03-2.');
  device.user.log.addEntry('info', 'Synced 2 changes.');
  await renderApp(device, {
    route: { name: 'Tabs', params: { screen: 'Sync', params: { tab: 'log' } } },
  });
  await screen.findByText('Synced 2 changes.');
});

it('filters the entries by level', async () => {
  await pressButton('Problems');

  await waitFor(() => expect(screen.queryByText('Synced 2 changes.')).toBeNull());
  expect(await screen.findByText('Only 3 left in bin A-03-2.')).toBeOnTheScreen();
});

it('names a search that has no results', async () => {
  await fillField('Search the log', 'WO-9');

  expect(await screen.findByText('No results for “WO-9”')).toBeOnTheScreen();
});

it('shares a file of timestamped entries, oldest first', async () => {
  const path = 'exports/keyway-sync-log.txt';
  const shareFile = jest.spyOn(device.adapters.sharing, 'shareFile');

  await pressButton('Share log');

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith({ path, mimeType: 'text/plain' }));
  expect(Buffer.from(await device.adapters.files.readFile(path)).toString()).toMatch(
    /\n\S+Z\tError\tOnly 3 left in bin A-03-2\.\n\S+Z\tInfo\tSynced 2 changes\.\n$/,
  );
});
