import type { DatasetName } from '../../api/types';
import type { QueryRunner } from '../../database/Database';
import { selectMapCells, selectNearestRecords, type LayerQuery } from '../../database/mapQueries';
import type { Point } from '../../domain/map/coordinates';
import {
  mergePendingCells,
  mergePendingRecords,
  type MapCell,
  type MapQuery,
  type MapRecord,
} from '../../domain/map/mapRecords';
import type { UserServices } from '../createUserServices';
import type { ReadOrigin } from '../records/queryCache';

const MAP_DATASETS: DatasetName[] = ['workorders', 'assets'];

async function loadLayers<Item>(
  { records, database, queueStore }: UserServices,
  { layers, bounds }: MapQuery,
  selectItems: (runner: QueryRunner, query: LayerQuery) => Promise<Item[]>,
): Promise<{ items: Item[] }> {
  records.assertDownloaded(MAP_DATASETS);
  const pendingRecords = [...queueStore.getState().pendingRecords.values()];
  const items: Item[] = [];
  for (const layer of layers) {
    const excludedIds = pendingRecords
      .filter(({ type }) => type === layer)
      .map(({ data }) => data.id);
    items.push(
      ...(await database.runQuery((runner) => selectItems(runner, { layer, bounds, excludedIds }))),
    );
  }
  return { items };
}

/** Returns the cells of a viewport, with the pending changes applied. */
export async function readMapCells(
  services: UserServices,
  query: MapQuery,
  origin: ReadOrigin,
): Promise<MapCell[]> {
  const params = { query: { ...query.bounds, layers: query.layers.join() } };
  const { items } = await (origin === 'server'
    ? services.sync.readFromServer((api) =>
        api.fetchData((client) => client.GET('/map/cells', { params })),
      )
    : loadLayers(services, query, selectMapCells));
  return mergePendingCells(items, services.queueStore.getState().pendingRecords, query);
}

/** Returns each layer's records that are nearest to `point`, with the pending changes applied. */
export async function readNearestRecords(
  services: UserServices,
  { point, ...query }: MapQuery & { point: Point },
  origin: ReadOrigin,
): Promise<MapRecord[]> {
  const params = { query: { ...query.bounds, ...point, layers: query.layers.join() } };
  const { items } = await (origin === 'server'
    ? services.sync.readFromServer((api) =>
        api.fetchData((client) => client.GET('/map/nearest', { params })),
      )
    : loadLayers(services, query, (runner, layerQuery) =>
        selectNearestRecords(runner, layerQuery, point),
      ));
  return mergePendingRecords(items, services.queueStore.getState().pendingRecords, query);
}
