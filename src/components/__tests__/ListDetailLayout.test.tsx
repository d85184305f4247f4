import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import {
  buildRequesterProfile,
  buildRequisition,
} from '../../../dev/fakeServer/fixtures/purchasing';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { createSignedInDevice } from '../../../dev/testing/signedInDevice';

describe('a tab whose detail is open when the window narrows', () => {
  beforeEach(async () => {
    const server = new FakeServer();
    server.profiles = [buildRequesterProfile()];
    server.records.putRecords('requisition', buildRequisition());
    await renderApp(await createSignedInDevice(server), {
      route: { name: 'Tabs', params: { screen: 'Main' } },
      width: 1180,
    });
    await pressButton(/PR-1001/);
    await screen.findByText('Estimated total');
    act(() => Dimensions.set({ window: { width: 820, height: 1180, scale: 2, fontScale: 1 } }));
  });

  it('shows the detail without the tab bar', () => {
    expect(screen.getByText('Estimated total')).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  it('has its tab bar again after Back', async () => {
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
