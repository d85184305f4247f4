import { sortBy } from 'es-toolkit/array/sortBy';
import { clamp } from 'es-toolkit/math/clamp';
import Supercluster, { type PointFeature } from 'supercluster';

import type { Point } from './coordinates';
import { getMapRecordKey, type MapCell, type MapLayer } from './mapRecords';
import { fitRegion, getSpanDegrees, mergeBounds } from './viewport';

const TILE_SIZE = 256;
const MAX_ZOOM = 24;
/** One touch target. */
const CLUSTER_RADIUS = 48;
const MAX_LISTED_COUNT = 8;
/** About 11 m. Closer records overlap at every zoom level. */
const MIN_SEPARABLE_DEGREES = 0.0001;

interface Group extends Omit<MapCell, 'layer'> {
  /** `null` for records of several layers. */
  layer: MapLayer | null;
}

export interface Cluster extends Group, Point {
  id: string;
}

function addToGroup(group: Group, other: Group): void {
  group.count += other.count;
  group.bounds = mergeBounds(group.bounds, other.bounds);
  group.layer = group.layer === other.layer ? group.layer : null;
  group.record = null;
}

function createFeature(cell: MapCell): PointFeature<Group> {
  const { lat, lon } = fitRegion(cell.bounds);
  return {
    type: 'Feature',
    properties: cell,
    geometry: { type: 'Point', coordinates: [lon, lat] },
  };
}

/** Merges the cells whose pins would overlap at a scale of `degreesPerPoint` of longitude. */
export function clusterCells(cells: MapCell[], degreesPerPoint: number): Cluster[] {
  const zoom = clamp(Math.floor(Math.log2(360 / TILE_SIZE / degreesPerPoint)), 0, MAX_ZOOM);
  const index = new Supercluster<Group, Group>({
    minZoom: zoom,
    maxZoom: zoom,
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    reduce: addToGroup,
  });
  // The result depends on the input order, so a fixed one keeps clusters in place during a pan.
  const sortedCells = sortBy(cells, [({ bounds }) => bounds.south, ({ bounds }) => bounds.west]);
  index.load(sortedCells.map(createFeature));

  return index.getClusters([-180, -90, 180, 90], zoom).map(({ properties, geometry }) => {
    const { layer, count, bounds, record } = properties;
    const [lon = 0, lat = 0] = geometry.coordinates;
    const id = record ? getMapRecordKey(record) : `${lat},${lon}`;
    return { id, lat, lon, layer, count, bounds, record };
  });
}

/** Whether a press zooms into `cluster`. Otherwise it lists the records. */
export function isZoomable({ count, bounds }: Cluster): boolean {
  return count > MAX_LISTED_COUNT && getSpanDegrees(bounds) >= MIN_SEPARABLE_DEGREES;
}
