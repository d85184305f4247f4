import type { NetworkAdapter } from '../../../src/platform/coreAdapters';
import { useDeviceConditions } from '../deviceConditions';

export const network: NetworkAdapter = {
  subscribe: (listener) =>
    useDeviceConditions.subscribe((conditions, previousConditions) => {
      if (conditions.hasNetwork !== previousConditions.hasNetwork) listener();
    }),
};

function assertHasNetwork(): void {
  if (!useDeviceConditions.getState().hasNetwork) throw new TypeError('Network request failed');
}

/** A `fetch` that also loses the response if the network is cut while the request is in flight. */
export async function fetchOverSimulatedNetwork(url: string, init: RequestInit): Promise<Response> {
  assertHasNetwork();
  const response = await fetch(url, init);
  assertHasNetwork();
  return response;
}
