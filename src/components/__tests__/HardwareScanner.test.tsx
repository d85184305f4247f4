import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { createSignedInDevice } from '../../../dev/testing/signedInDevice';

beforeEach(async () => {
  await renderApp(await createSignedInDevice(new FakeServer()), {
    route: { name: 'Tabs', params: { screen: 'Scan' } },
  });
  await pressButton('Connection: Online');
});

it('takes no scan for a screen that a sheet covers', () => {
  expect(screen.queryByTestId('hardware-scanner-input')).toBeNull();
});

it('takes scans again when the sheet closes', async () => {
  await pressButton('Close');

  expect(await screen.findByTestId('hardware-scanner-input')).toBeOnTheScreen();
});
