import * as Location from 'expo-location';

import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expectedState, response) => {
  (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await location.requestPermission()).toBe(expectedState);
});

it('returns the coordinates and accuracy of a new fix', async () => {
  (Location.getCurrentPositionAsync as jest.Mock).mockResolvedValue({
    coords: { latitude: 45.5, longitude: -122.6, accuracy: 8 },
  });

  expect(await location.getCurrentPosition()).toEqual({
    lat: 45.5,
    lon: -122.6,
    accuracyMeters: 8,
  });
});

it('returns null without a recent cached fix', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);

  expect(await location.getLastKnownPosition(60_000)).toBeNull();
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
});
