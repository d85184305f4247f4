import { clusterCells, isZoomable } from '../clusterCells';
import type { MapCell } from '../mapRecords';

const DEGREES_PER_POINT = 0.0001;

function buildCell(lon: number, overrides: Partial<MapCell> = {}): MapCell {
  const bounds = { south: 0, north: 0, west: lon, east: lon };
  return { layer: 'asset', count: 10, bounds, record: null, ...overrides };
}

it('sums the counts and bounds of cells whose pins would overlap', () => {
  const clusters = clusterCells([buildCell(1), buildCell(1.002)], DEGREES_PER_POINT);

  expect(clusters).toMatchObject([{ layer: 'asset', count: 20, bounds: { west: 1, east: 1.002 } }]);
});

it('keeps distant cells apart', () => {
  expect(clusterCells([buildCell(1), buildCell(1.02)], DEGREES_PER_POINT)).toHaveLength(2);
});

it('gives a cluster of several layers no layer', () => {
  const clusters = clusterCells(
    [buildCell(1), buildCell(1, { layer: 'location' })],
    DEGREES_PER_POINT,
  );

  expect(clusters).toMatchObject([{ layer: null }]);
});

it('does not zoom into records that share one position', () => {
  const [cluster] = clusterCells([buildCell(1, { count: 40 })], DEGREES_PER_POINT);

  expect(isZoomable(cluster!)).toBe(false);
});
