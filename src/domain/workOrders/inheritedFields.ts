import type { WorkOrder } from '../../api/types';
import type { RecordLookup } from '../records/recordKeys';
import type { PayloadOf } from '../transactions/types';

type InheritedFields = Pick<
  WorkOrder,
  | 'parentWoId'
  | 'parentWonum'
  | 'assetnum'
  | 'assetDescription'
  | 'location'
  | 'locationDescription'
  | 'lat'
  | 'lon'
>;

/** Returns the fields that a new work order takes from its parent. */
export function getInheritedFields(
  { parentWoId = null, ...payload }: PayloadOf<'workOrder.create'>,
  getRecord: RecordLookup,
): InheritedFields {
  const parent = parentWoId ? getRecord('workOrder', parentWoId) : undefined;
  return {
    parentWoId,
    parentWonum: parent?.wonum ?? null,
    assetnum: payload.assetnum ?? parent?.assetnum ?? null,
    assetDescription: parent?.assetDescription ?? null,
    location: payload.location ?? parent?.location ?? null,
    locationDescription: parent?.locationDescription ?? null,
    lat: parent?.lat ?? null,
    lon: parent?.lon ?? null,
  };
}
