import { setImmediate as waitForEffects } from 'node:timers/promises';

import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppProviders } from '../../src/components/AppProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { RootParamList } from '../../src/navigation/types';
import type { ViewAdapters } from '../../src/platform/platformAdapters';
import { createViewAdapters } from './createViewAdapters';
import type { TestDevice } from './TestDevice';

configure({ asyncUtilTimeout: 10_000 });

type Route = {
  [Name in keyof RootParamList]: { name: Name; params?: RootParamList[Name] };
}[keyof RootParamList];

interface RenderOptions {
  /** The screen to open above the tabs, or `Tabs` with the tab to select. */
  route?: Route;
  /** The window's width. Defaults to a phone's. */
  width?: number;
  viewAdapters?: Partial<ViewAdapters>;
}

/** Renders the whole app on the running services of `device`, so `device.user` drives the screens. */
export async function renderApp(
  device: TestDevice,
  { route, width = 390, viewAdapters }: RenderOptions = {},
): Promise<void> {
  // Services and navigators update the tree from real timers, which no `act` call can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
  device.services.auth.store.setState({ isRestored: true });
  const adapters = { ...device.adapters, ...createViewAdapters(), ...viewAdapters };
  const initialState = route && {
    routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route],
  };

  render(
    <AppProviders adapters={adapters} services={device.services}>
      <RootNavigator initialState={initialState} />
    </AppProviders>,
  );
  await waitForEffects();
}

/** Waits until the control is enabled, and presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await waitForEffects();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForEffects();
}
