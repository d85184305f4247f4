import { and, count, sql, type SQL } from 'drizzle-orm';

import type { Point } from '../domain/map/coordinates';
import type { MapCell, MapLayer, MapRecord } from '../domain/map/mapRecords';
import { getSpanDegrees, type Bounds } from '../domain/map/viewport';
import type { Condition } from '../domain/records/recordQuery';
import { OPEN_STATUSES } from '../domain/workOrders/statusRules';
import type { QueryRunner } from './Database';
import { buildFieldSql, buildWhereSql } from './recordQuerySql';
import { records } from './schema';

const MIN_CELLS_PER_SIDE = 16;
const NEAREST_RECORD_COUNT = 50;

const lat = sql<number>`(${buildFieldSql('lat')})`;
const lon = sql<number>`(${buildFieldSql('lon')})`;

export interface LayerQuery {
  layer: MapLayer;
  bounds: Bounds;
  /** The IDs of the records that have pending changes. */
  excludedIds: string[];
}

function buildLayerCondition({ layer, bounds, excludedIds }: LayerQuery): SQL | undefined {
  const conditions: Condition[] = [
    { field: 'lat', operator: 'atLeast', value: bounds.south },
    { field: 'lat', operator: 'atMost', value: bounds.north },
    { field: 'lon', operator: 'atLeast', value: bounds.west },
    { field: 'lon', operator: 'atMost', value: bounds.east },
  ];
  if (layer === 'workOrder')
    conditions.push({ field: 'status', operator: 'in', values: OPEN_STATUSES });
  return and(
    buildWhereSql({ type: layer, conditions, orderBy: [] }),
    sql`${records.id} not in (select value from json_each(${JSON.stringify(excludedIds)}))`,
  );
}

function selectNames(layer: MapLayer): Record<'id' | 'code' | 'description', SQL<string>> {
  return {
    id: sql`${records.id}`,
    code: sql`${layer === 'workOrder' ? buildFieldSql('wonum') : records.id}`,
    description: sql`${buildFieldSql('description')}`,
  };
}

/** The device's counterpart of `GET /map/cells`, for one layer. */
export async function selectMapCells(runner: QueryRunner, query: LayerQuery): Promise<MapCell[]> {
  const { layer } = query;
  const cellDegrees = 2 ** Math.floor(Math.log2(getSpanDegrees(query.bounds) / MIN_CELLS_PER_SIDE));
  const rows = await runner
    .select({
      count: count(),
      bounds: {
        south: sql<number>`min(${lat})`,
        north: sql<number>`max(${lat})`,
        west: sql<number>`min(${lon})`,
        east: sql<number>`max(${lon})`,
      },
      names: selectNames(layer),
    })
    .from(records)
    .where(buildLayerCondition(query))
    // The offset makes the degrees positive, so that the cast rounds down.
    .groupBy(
      ...[lat, lon].map((degrees) => sql`cast((${degrees} + 256.0) / ${cellDegrees} as integer)`),
    );
  return rows.map(({ names, count: recordCount, bounds }) => ({
    layer,
    count: recordCount,
    bounds,
    record: recordCount === 1 ? { layer, ...names, lat: bounds.south, lon: bounds.west } : null,
  }));
}

/** The device's counterpart of `GET /map/nearest`, for one layer. */
export async function selectNearestRecords(
  runner: QueryRunner,
  query: LayerQuery,
  origin: Point,
): Promise<MapRecord[]> {
  const [latOffset, lonOffset] = [sql`(${lat} - ${origin.lat})`, sql`(${lon} - ${origin.lon})`];
  const rows = await runner
    .select({ ...selectNames(query.layer), lat, lon })
    .from(records)
    .where(buildLayerCondition(query))
    .orderBy(sql`${latOffset} * ${latOffset} + ${lonOffset} * ${lonOffset}`)
    .limit(NEAREST_RECORD_COUNT);
  return rows.map((row) => ({ layer: query.layer, ...row }));
}
