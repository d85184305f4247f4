import * as Location from 'expo-location';

import type { LocationAdapter, Position } from '../serviceAdapters';
import { toPermissionState } from './permissions';

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
}

export const location: LocationAdapter = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionState),
  async getLastKnownPosition(maxAgeMs) {
    const fix = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return fix && toPosition(fix);
  },
  async getCurrentPosition() {
    const fix = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android's "improve location accuracy" dialog would interrupt a form.
      mayShowUserSettingsDialog: false,
    });
    return toPosition(fix);
  },
};
