import type { SyncRecord } from '../../api/types';
import { finishAuditReducer } from '../audits/finishAuditReducer';
import type { ReducerContext, TransactionKind, TransactionReducer } from '../transactions/types';
import { addHistoryEntry } from './addHistoryEntry';
import type { Asset, Location } from './types';

/** Records who changed the own fields of `data`, and when. */
function stampChange<Data extends Asset | Location>(
  data: Data,
  context: ReducerContext,
  kind: TransactionKind,
): Data {
  return {
    ...addHistoryEntry(data, context, kind),
    changedByName: context.author.user.displayName,
    changedAt: context.createdAt,
  };
}

const updateAssetReducer: TransactionReducer<'asset.update'> = {
  getReferences: ({ assetnum }) => [{ type: 'asset', id: assetnum }],
  getOverwrittenFields: ({ changedFields }) => changedFields,
  reduce({ assetnum, changedFields }, context) {
    const asset = context.getRecord('asset', assetnum);
    if (!asset) return [];
    return [
      { type: 'asset', data: stampChange({ ...asset, ...changedFields }, context, 'asset.update') },
    ];
  },
};

/** Returns `assetnum` and those of `descendants` that no other move has detached from it since. */
function getCurrentSubtree(
  assetnum: string,
  descendants: string[],
  { getRecord }: ReducerContext,
): string[] {
  const subtree = new Set([assetnum]);
  // `descendants` lists each parent before its children.
  for (const id of descendants) {
    const asset = getRecord('asset', id);
    if (!asset || (asset.parentAssetnum && subtree.has(asset.parentAssetnum))) subtree.add(id);
  }
  return [...subtree];
}

// The `assetCount` of the two locations is not predicted. It follows with the next refresh.
const moveAssetReducer: TransactionReducer<'asset.move'> = {
  getReferences: ({ assetnum, location, descendants = [] }) => [
    { type: 'asset', id: assetnum },
    { type: 'location', id: location },
    ...descendants.map((id) => ({ type: 'asset', id }) as const),
  ],
  getOverwrittenFields: ({ location }) => ({ location }),
  reduce({ assetnum, location, descendants = [] }, context) {
    const { localId, getRecord } = context;
    if (getRecord('asset', assetnum)?.location === location) return [];
    const toDescription = getRecord('location', location)?.description ?? location;

    return getCurrentSubtree(assetnum, descendants, context).flatMap((id): SyncRecord[] => {
      const asset = getRecord('asset', id);
      if (!asset || asset.location === location) return [];
      const origin = { fromLocation: asset.location, fromDescription: asset.locationDescription };
      const movedAsset = {
        ...asset,
        location,
        locationDescription: toDescription,
        parentAssetnum: id === assetnum ? null : asset.parentAssetnum,
        missingSince: null,
        moves: [...asset.moves, { localId, ...origin, toLocation: location, toDescription }],
      };
      return [{ type: 'asset', data: stampChange(movedAsset, context, 'asset.move') }];
    });
  },
};

const updateLocationReducer: TransactionReducer<'location.update'> = {
  getReferences: ({ location, changedFields: { parentLocation } }) => [
    { type: 'location', id: location },
    ...(parentLocation ? [{ type: 'location', id: parentLocation } as const] : []),
  ],
  getOverwrittenFields: ({ changedFields }) => changedFields,
  reduce({ location, changedFields }, context) {
    const current = context.getRecord('location', location);
    if (!current) return [];
    const { parentLocation } = changedFields;
    const parentDescription =
      parentLocation === undefined
        ? current.parentDescription
        : parentLocation &&
          (context.getRecord('location', parentLocation)?.description ?? parentLocation);
    const changedLocation = { ...current, ...changedFields, parentDescription };
    return [{ type: 'location', data: stampChange(changedLocation, context, 'location.update') }];
  },
};

export const assetReducers = {
  'asset.update': updateAssetReducer,
  'asset.move': moveAssetReducer,
  'location.update': updateLocationReducer,
  'audit.finish': finishAuditReducer,
};
