import { round, sumBy } from 'es-toolkit';

import type { SyncRecord, Transaction } from '../../src/api/types';
import { isSameBin } from '../../src/domain/inventory/bins';
import type { BinStock, Movement } from '../../src/domain/inventory/types';
import { calculateVariance } from '../../src/domain/inventory/variance';
import {
  createRecordLookup,
  type RecordLookup,
  type RecordMap,
} from '../../src/domain/records/recordKeys';
import type { RouteStop } from '../../src/domain/routes/types';

/** The field that names a record, and the field that embeds that record's description. */
type EmbeddedFields = [keyField: string, descriptionField: string][];

const ASSET_FIELDS: EmbeddedFields = [['assetnum', 'assetDescription']];
const LOCATION_FIELDS: EmbeddedFields = [
  ['location', 'locationDescription'],
  ['parentLocation', 'parentDescription'],
];

function replaceDescription(
  record: SyncRecord,
  fields: EmbeddedFields,
  key: string,
  description: string | undefined,
): SyncRecord {
  // An audit keeps the descriptions of its day.
  if (description === undefined || record.type === 'audit') return record;
  const data: Record<string, unknown> = { ...record.data };
  for (const [keyField, descriptionField] of fields) {
    if (data[keyField] === key && descriptionField in data) data[descriptionField] = description;
  }
  return { ...record, data } as SyncRecord;
}

function refreshRouteStop(stop: RouteStop, getRecord: RecordLookup): RouteStop {
  const asset = stop.assetnum ? getRecord('asset', stop.assetnum) : undefined;
  const location = asset?.location ?? stop.location;
  const locationDescription = (location && getRecord('location', location)?.description) ?? null;
  const description = asset?.description ?? locationDescription ?? stop.description;
  return { ...stop, location, locationDescription, description };
}

/** Compares the count `localId` with the balance before `laterMovements`. */
function backdateVariance<Stock extends BinStock>(
  stock: Stock,
  localId: string,
  laterMovements: Movement[],
): Stock {
  const binMovements = laterMovements.filter((movement) => isSameBin(movement, stock));
  if (stock.countLocalId !== localId || stock.physicalCount === null || binMovements.length === 0)
    return stock;
  const balanceAtCount = round(stock.currentBal - sumBy(binMovements, ({ qty }) => qty), 2);
  const { qty, status } = calculateVariance(stock.physicalCount, balanceAtCount);
  return { ...stock, variance: qty, countStatus: status };
}

function backdateCount(
  records: SyncRecord[],
  { localId, createdAt }: Transaction,
  itemnum: string,
): SyncRecord[] {
  const laterMovements = records.flatMap(({ type, data }) =>
    type === 'movement' && data.itemnum === itemnum && data.occurredAt > createdAt ? [data] : [],
  );
  return records.flatMap(({ type, data }): SyncRecord[] => {
    if (type === 'balance')
      return [{ type, data: backdateVariance(data, localId, laterMovements) }];
    if (type !== 'item') return [];
    const balances = data.balances.map((stock) => backdateVariance(stock, localId, laterMovements));
    return [{ type, data: { ...data, balances } }];
  });
}

function refreshRoutes(recordMap: RecordMap): SyncRecord[] {
  const getRecord = createRecordLookup(recordMap);
  return [...recordMap.values()].flatMap(({ type, data }) =>
    type === 'route'
      ? [
          {
            type,
            data: { ...data, stops: data.stops.map((stop) => refreshRouteStop(stop, getRecord)) },
          },
        ]
      : [],
  );
}

/**
 * Returns the effects of `transaction` that no reducer can predict, because they involve records
 * that its payload does not name: those that embed a renamed or moved record, and the movements
 * dated after a count. `recordMap` already holds the reducer's result.
 */
export function getIndirectChanges(transaction: Transaction, recordMap: RecordMap): SyncRecord[] {
  const { kind, payload } = transaction;
  const records = [...recordMap.values()];
  const renameEverywhere = (
    fields: EmbeddedFields,
    key: string,
    description?: string,
  ): SyncRecord[] => [
    ...records.map((record) => replaceDescription(record, fields, key, description)),
    ...refreshRoutes(recordMap),
  ];
  switch (kind) {
    case 'asset.update':
      return renameEverywhere(ASSET_FIELDS, payload.assetnum, payload.changedFields.description);
    case 'location.update':
      return renameEverywhere(LOCATION_FIELDS, payload.location, payload.changedFields.description);
    case 'asset.move':
      return refreshRoutes(recordMap);
    case 'inventory.count':
      return backdateCount(records, transaction, payload.itemnum);
    default:
      return [];
  }
}
