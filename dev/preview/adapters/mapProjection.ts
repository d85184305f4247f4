import type { MapRegion } from '../../../src/platform/platformAdapters';
import type { Coordinates } from '../../../src/platform/serviceAdapters';

const METERS_PER_DEGREE = 111_320;

export interface Size {
  width: number;
  height: number;
}

export interface MapProjection {
  /** The requested region, widened on one axis to the aspect ratio of the view. */
  visibleRegion: MapRegion;
  pixelsPerMeter: number;
  projectPoint(coordinates: Coordinates): { left: number; top: number };
}

/** Returns the equirectangular projection that fits `region` into a view of `size`. */
export function createMapProjection(region: MapRegion, { width, height }: Size): MapProjection {
  const lonScale = Math.cos((region.lat * Math.PI) / 180);
  const pixelsPerLat = Math.min(height / region.latDelta, width / (region.lonDelta * lonScale));
  const pixelsPerLon = pixelsPerLat * lonScale;
  return {
    visibleRegion: { ...region, latDelta: height / pixelsPerLat, lonDelta: width / pixelsPerLon },
    pixelsPerMeter: pixelsPerLat / METERS_PER_DEGREE,
    projectPoint: ({ lat, lon }) => ({
      left: width / 2 + (lon - region.lon) * pixelsPerLon,
      top: height / 2 - (lat - region.lat) * pixelsPerLat,
    }),
  };
}
