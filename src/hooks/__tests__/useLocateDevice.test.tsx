import { renderHook } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function/noop';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createViewAdapters } from '../../../dev/testing/createViewAdapters';
import { TestDevice } from '../../../dev/testing/TestDevice';
import type { LocationAdapter } from '../../platform/serviceAdapters';
import { createOverlayStore } from '../../stores/overlayStore';
import { AdaptersContext } from '../useAdapters';
import { useLocateDevice } from '../useLocateDevice';
import { OverlayContext } from '../useOverlays';

jest.useFakeTimers();

/** Returns the title of the dialog that is open 10 s after the user asks for a position. */
async function getDialogTitle(locationOverrides: Partial<LocationAdapter>) {
  const device = new TestDevice(jest.fn());
  const adapters = { ...device.adapters, ...createViewAdapters() };
  Object.assign(adapters.location, locationOverrides);
  const overlayStore = createOverlayStore();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AdaptersContext value={adapters}>
      <OverlayContext value={overlayStore}>
        <I18nextProvider i18n={device.services.i18n}>{children}</I18nextProvider>
      </OverlayContext>
    </AdaptersContext>
  );
  const { result } = renderHook(useLocateDevice, { wrapper });

  void result.current();
  await jest.advanceTimersByTimeAsync(10_000);
  return overlayStore.getState().confirmations[0]?.title;
}

it('stops waiting for a fix that never arrives', async () => {
  expect(await getDialogTitle({ getCurrentPosition: () => new Promise(noop) })).toBe(
    'No GPS position',
  );
});

it('explains a refused permission', async () => {
  expect(await getDialogTitle({ requestPermission: async () => 'blocked' })).toBe(
    'Location is turned off',
  );
});
