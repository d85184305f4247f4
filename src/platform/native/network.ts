import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../coreAdapters';

export function createNetworkAdapter(): NetworkAdapter {
  // By default NetInfo polls a Google address. The app probes its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousNetwork: string | undefined;
      // NetInfo also reports the initial state, and every change of signal strength.
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const currentNetwork = `${type}:${isConnected}`;
        const hasChanged = previousNetwork !== undefined && previousNetwork !== currentNetwork;
        previousNetwork = currentNetwork;
        if (hasChanged) listener();
      });
    },
  };
}
