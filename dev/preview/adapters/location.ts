import { noop } from 'es-toolkit/function/noop';

import type { LocationAdapter, Position } from '../../../src/platform/serviceAdapters';
import { useDeviceConditions } from '../deviceConditions';
import { createPermissionAdapter } from './createPermissionAdapter';

/** A point inside the demo plant. */
export const PLANT_POSITION: Position = { lat: 41.6889, lon: -91.5483, accuracyMeters: 6 };

function readPosition(): Position | null {
  const { locationPermission, hasGpsFix } = useDeviceConditions.getState();
  if (locationPermission !== 'granted') {
    throw new Error(`Cannot read the position while locationPermission is "${locationPermission}"`);
  }
  return hasGpsFix ? PLANT_POSITION : null;
}

export const location: LocationAdapter = {
  ...createPermissionAdapter('locationPermission'),
  getLastKnownPosition: async () => readPosition(),
  // Without a fix the promise never settles, as on a phone indoors.
  getCurrentPosition: async () => readPosition() ?? new Promise(noop),
};
