import { and, count, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { uniq } from 'es-toolkit';

import { assets, locations } from '../../database/schema/assets.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { hasGrant, type Grant } from '../auth/grants.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { OPEN_STATUSES } from '../workOrders/statusRules.js';
import type {
  MapBounds,
  MapCell,
  MapLayer,
  MapRecord,
  NearestQuery,
  ViewportQuery,
} from './schemas.js';

const MIN_CELLS_PER_SIDE = 16;
const MIN_SPAN_DEGREES = 0.00001;
const NEAREST_RECORD_COUNT = 50;

interface LayerSource {
  grant: Grant;
  table: PgTable & Record<'siteId' | 'description' | 'lat' | 'lon', PgColumn>;
  id: PgColumn;
  code: PgColumn;
  condition?: SQL;
}

const LAYER_SOURCES: Record<MapLayer, LayerSource> = {
  workOrder: {
    grant: 'workorders.read',
    table: workOrders,
    id: workOrders.id,
    code: workOrders.wonum,
    condition: inArray(workOrders.status, OPEN_STATUSES),
  },
  asset: { grant: 'assets.read', table: assets, id: assets.assetnum, code: assets.assetnum },
  location: {
    grant: 'assets.read',
    table: locations,
    id: locations.location,
    code: locations.location,
  },
};

function buildViewportCondition(
  user: SessionUser,
  { table, condition }: LayerSource,
  { south, north, west, east }: MapBounds,
): SQL | undefined {
  return and(
    eq(table.siteId, user.siteId),
    isNotNull(table.lat),
    condition,
    sql`point(${table.lon}, ${table.lat}) <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
}

/** A power of two, so that the grid stays the same while the user pans. */
function getCellDegrees({ south, north, west, east }: MapBounds): number {
  const span = Math.max(Math.abs(north - south), Math.abs(east - west), MIN_SPAN_DEGREES);
  return 2 ** Math.floor(Math.log2(span / MIN_CELLS_PER_SIDE));
}

async function readPermittedLayers<Item>(
  user: SessionUser,
  layers: MapLayer[],
  readLayer: (layer: MapLayer, source: LayerSource) => Promise<Item[]>,
): Promise<Item[]> {
  const permittedLayers = uniq(layers).filter((layer) =>
    hasGrant(user, LAYER_SOURCES[layer].grant),
  );
  const items = await Promise.all(
    permittedLayers.map((layer) => readLayer(layer, LAYER_SOURCES[layer])),
  );
  return items.flat();
}

/** Groups the records of the viewport by a grid, so the result is small however many there are. */
export function listMapCells(
  { database, user }: UserContext,
  query: ViewportQuery,
): Promise<MapCell[]> {
  const cellDegrees = getCellDegrees(query);
  return readPermittedLayers(user, query.layers, async (layer, source) => {
    const { table } = source;
    const rows = await database
      .select({
        count: count(),
        bounds: {
          south: sql<number>`min(${table.lat})`,
          north: sql<number>`max(${table.lat})`,
          west: sql<number>`min(${table.lon})`,
          east: sql<number>`max(${table.lon})`,
        },
        names: {
          id: sql<string>`min(${source.id}::text collate "C")`,
          code: sql<string>`min(${source.code})`,
          description: sql<string>`min(${table.description} collate "C")`,
        },
      })
      .from(table)
      .where(buildViewportCondition(user, source, query))
      .groupBy(
        sql`floor(${table.lat} / ${cellDegrees})`,
        sql`floor(${table.lon} / ${cellDegrees})`,
      );
    return rows.map(({ names, ...cell }) => {
      const record = { layer, ...names, lat: cell.bounds.south, lon: cell.bounds.west };
      return { layer, ...cell, record: cell.count === 1 ? record : null };
    });
  });
}

/** Returns, for each layer, the records of the viewport that are nearest in degrees to a point. */
export function listNearestRecords(
  { database, user }: UserContext,
  query: NearestQuery,
): Promise<MapRecord[]> {
  return readPermittedLayers(user, query.layers, async (layer, source) => {
    const { table } = source;
    const rows = await database
      .select({
        id: sql<string>`${source.id}`,
        code: sql<string>`${source.code}`,
        description: sql<string>`${table.description}`,
        lat: sql<number>`${table.lat}`,
        lon: sql<number>`${table.lon}`,
      })
      .from(table)
      .where(buildViewportCondition(user, source, query))
      .orderBy(sql`point(${table.lon}, ${table.lat}) <-> point(${query.lon}, ${query.lat})`)
      .limit(NEAREST_RECORD_COUNT);
    return rows.map((row) => ({ layer, ...row }));
  });
}
