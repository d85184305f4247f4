import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkAdapter } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const WIFI = { type: 'wifi', isConnected: true, details: { strength: 90 } };

function countNotifications(states: object[]) {
  const listener = jest.fn();
  createNetworkAdapter().subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  states.forEach((state) => emitState(state as NetInfoState));
  return listener.mock.calls.length;
}

it('turns off the reachability requests of NetInfo', () => {
  createNetworkAdapter();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

it('reports a move from Wi-Fi to cellular', () => {
  expect(countNotifications([WIFI, { type: 'cellular', isConnected: true }])).toBe(1);
});

it('ignores a change of signal strength', () => {
  expect(countNotifications([WIFI, { ...WIFI, details: { strength: 40 } }])).toBe(0);
});
