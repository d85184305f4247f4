import type { Point } from '../map/coordinates';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface OptionalPoint {
  lat?: number | null;
  lon?: number | null;
}

export function hasCoordinates<Value extends OptionalPoint>(value: Value): value is Value & Point {
  return typeof value.lat === 'number' && typeof value.lon === 'number';
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(from: Point, to: Point): number {
  const latDelta = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
