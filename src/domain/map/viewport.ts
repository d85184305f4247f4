import { clamp } from 'es-toolkit/math/clamp';

import type { Schemas } from '../../api/types';
import type { Point } from './coordinates';

export type Bounds = Schemas['MapBounds'];

export interface Region extends Point {
  latDelta: number;
  lonDelta: number;
}

export const WORLD_BOUNDS: Bounds = { south: -90, north: 90, west: -180, east: 180 };

/** About 45 m, which both map providers can zoom to. */
const MIN_REGION_DEGREES = 0.0004;
const MARGIN_FACTOR = 1.4;

export function getBounds({ lat, lon, latDelta, lonDelta }: Region): Bounds {
  const isAcrossAntimeridian = Math.abs(lon) + lonDelta / 2 > WORLD_BOUNDS.east;
  return {
    south: clamp(lat - latDelta / 2, WORLD_BOUNDS.south, WORLD_BOUNDS.north),
    north: clamp(lat + latDelta / 2, WORLD_BOUNDS.south, WORLD_BOUNDS.north),
    west: isAcrossAntimeridian ? WORLD_BOUNDS.west : lon - lonDelta / 2,
    east: isAcrossAntimeridian ? WORLD_BOUNDS.east : lon + lonDelta / 2,
  };
}

/** Returns a region that shows all of `bounds` with a margin. */
export function fitRegion({ south, north, west, east }: Bounds): Region {
  return {
    lat: (south + north) / 2,
    lon: (west + east) / 2,
    latDelta: clamp((north - south) * MARGIN_FACTOR, MIN_REGION_DEGREES, 180),
    lonDelta: clamp((east - west) * MARGIN_FACTOR, MIN_REGION_DEGREES, 360),
  };
}

export function mergeBounds(left: Bounds, right: Bounds): Bounds {
  return {
    south: Math.min(left.south, right.south),
    north: Math.max(left.north, right.north),
    west: Math.min(left.west, right.west),
    east: Math.max(left.east, right.east),
  };
}

export function getSpanDegrees({ south, north, west, east }: Bounds): number {
  return Math.max(north - south, east - west);
}

export function containsPoint({ south, north, west, east }: Bounds, { lat, lon }: Point): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
