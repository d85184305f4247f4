import type { Schemas, SyncRecord } from '../../api/types';
import { hasCoordinates } from '../position/distance';
import { getReferenceKey, type RecordMap } from '../records/recordKeys';
import { OPEN_STATUSES } from '../workOrders/statusRules';
import { containsPoint, type Bounds } from './viewport';

export type MapLayer = Schemas['MapLayer'];
export type MapRecord = Schemas['MapRecord'];
export type MapCell = Schemas['MapCell'];

export interface MapQuery {
  layers: MapLayer[];
  bounds: Bounds;
}

export function getMapRecordKey({ layer, id }: MapRecord): string {
  return getReferenceKey({ type: layer, id });
}

function buildMapRecord({ type, data }: SyncRecord): MapRecord | null {
  if (type !== 'workOrder' && type !== 'asset' && type !== 'location') return null;
  if (type === 'workOrder' && !OPEN_STATUSES.includes(data.status)) return null;
  const { id, description, lat, lon } = data;
  const record = {
    layer: type,
    id,
    code: type === 'workOrder' ? data.wonum : id,
    description,
    lat,
    lon,
  };
  return hasCoordinates(record) ? record : null;
}

function selectMapRecords(records: RecordMap, { layers, bounds }: MapQuery): MapRecord[] {
  return [...records.values()]
    .flatMap((record) => buildMapRecord(record) ?? [])
    .filter((record) => layers.includes(record.layer) && containsPoint(bounds, record));
}

/** Replaces the entries of `records` that have pending changes, and adds the created ones. */
export function mergePendingRecords(
  records: MapRecord[],
  pendingRecords: RecordMap,
  query: MapQuery,
): MapRecord[] {
  const unchangedRecords = records.filter((record) => !pendingRecords.has(getMapRecordKey(record)));
  return [...unchangedRecords, ...selectMapRecords(pendingRecords, query)];
}

/** A server's cell of several records does not name them, so it still counts a pending one. */
export function mergePendingCells(
  cells: MapCell[],
  pendingRecords: RecordMap,
  query: MapQuery,
): MapCell[] {
  const singleRecords = cells.flatMap(({ record }) => record ?? []);
  const singleCells = mergePendingRecords(singleRecords, pendingRecords, query).map((record) => {
    const { layer, lat, lon } = record;
    return { layer, count: 1, bounds: { south: lat, north: lat, west: lon, east: lon }, record };
  });
  return [...cells.filter(({ record }) => record === null), ...singleCells];
}
