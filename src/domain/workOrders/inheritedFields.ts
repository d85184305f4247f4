import { compact } from 'es-toolkit/array/compact';

import type { WorkOrder } from '../../api/types';
import { hasCoordinates, type OptionalPoint } from '../position/distance';
import type { RecordLookup, RecordReference } from '../records/recordKeys';
import type { PayloadOf } from '../transactions/types';

type Position = Pick<WorkOrder, 'lat' | 'lon'>;
type AssetKeys = Pick<WorkOrder, 'assetnum' | 'location'>;
type AssetFields = AssetKeys & Pick<WorkOrder, 'assetDescription' | 'locationDescription'>;

export function getAssetReferences({ assetnum, location }: Partial<AssetKeys>): RecordReference[] {
  return compact([
    assetnum ? { type: 'asset', id: assetnum } : null,
    location ? { type: 'location', id: location } : null,
  ]);
}

/** Adds the descriptions: those of `knownFields` where its keys match, or else those of the records. */
export function getAssetFields(
  { assetnum, location }: AssetKeys,
  knownFields: AssetFields | undefined,
  getRecord: RecordLookup,
): AssetFields {
  const getDescription = (type: 'asset' | 'location', id: string | null): string | null =>
    (id && getRecord(type, id)?.description) ?? null;
  return {
    assetnum,
    assetDescription:
      knownFields?.assetnum === assetnum
        ? knownFields.assetDescription
        : getDescription('asset', assetnum),
    location,
    locationDescription:
      knownFields?.location === location
        ? knownFields.locationDescription
        : getDescription('location', location),
  };
}

export function findFirstPosition(records: (OptionalPoint | undefined)[]): Position {
  const record = compact(records).find(hasCoordinates);
  return { lat: record?.lat ?? null, lon: record?.lon ?? null };
}

/** Returns the fields that a new work order takes from its parent, its asset and its location. */
export function getInheritedFields(
  { parentWoId = null, ...payload }: PayloadOf<'workOrder.create'>,
  getRecord: RecordLookup,
): AssetFields & Position & Pick<WorkOrder, 'parentWoId' | 'parentWonum'> {
  const parent = parentWoId ? getRecord('workOrder', parentWoId) : undefined;
  const assetnum = payload.assetnum ?? parent?.assetnum ?? null;
  const assetRecord = assetnum ? getRecord('asset', assetnum) : undefined;
  const location = payload.location ?? (parent ?? assetRecord)?.location ?? null;
  const locationRecord = location ? getRecord('location', location) : undefined;
  const isAtParent = parent?.assetnum === assetnum && parent.location === location;
  return {
    parentWoId,
    parentWonum: parent?.wonum ?? null,
    ...getAssetFields({ assetnum, location }, parent, getRecord),
    ...findFirstPosition(isAtParent ? [parent] : [assetRecord, locationRecord]),
  };
}
