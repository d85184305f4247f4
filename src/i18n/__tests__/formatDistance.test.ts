import { calculateDistanceMeters } from '../../domain/position/distance';
import { createI18n } from '../createI18n';
import { formatDistance } from '../formatDistance';

it.each([
  [{ lat: 60.00007, lon: 10 }, '8 m away'],
  [{ lat: 60, lon: 10.0043 }, '240 m away'],
  [{ lat: 60.00897, lon: 10 }, '1 km away'],
  [{ lat: 60.012, lon: 10 }, '1.3 km away'],
  [{ lat: 61, lon: 10 }, '111 km away'],
])('describes %j, seen from 60° N 10° E, as "%s"', (target, expectedText) => {
  const distanceMeters = calculateDistanceMeters({ lat: 60, lon: 10 }, target);

  expect(formatDistance(distanceMeters, createI18n().t)).toBe(expectedText);
});
