import { mergeRows } from '../../domain/records/mergeRows';
import { createRecordLookup, type RecordOf } from '../../domain/records/recordKeys';
import type { UserServices } from '../createUserServices';
import type { ReadOrigin } from '../records/queryCache';
import { createAssetListSource } from './sources';

/** Returns an asset or a location, with the pending changes applied. */
export async function readTreeNode<Type extends 'asset' | 'location'>(
  { records, queueStore }: UserServices,
  { type, id }: { type: Type; id: string },
  origin: ReadOrigin,
): Promise<RecordOf<Type>> {
  const { data } = await (origin === 'server'
    ? records.fetchRecord(type, id)
    : records.loadRecord(type, id));
  return createRecordLookup(queueStore.getState().pendingRecords)(type, id) ?? data;
}

/** Returns the `assetnum` of each asset that moves with `assetnum`. */
export async function readDescendants(
  { records, queueStore }: UserServices,
  assetnum: string,
  origin: ReadOrigin,
): Promise<string[]> {
  // Iterating a set also visits the values that are added meanwhile.
  const subtree = new Set([assetnum]);
  for (const parentAssetnum of subtree) {
    const source = createAssetListSource({ parentAssetnum });
    const { data: items } = await (origin === 'server'
      ? records.fetchAllRows(source)
      : records.loadAllRows(source));
    const page = { items, nextCursor: null, previousCursor: null };
    const children = mergeRows([page], source.query, queueStore.getState().pendingRecords);
    for (const child of children) subtree.add(child.assetnum);
  }
  return [...subtree].slice(1);
}

/** Returns `location` and its ancestors. */
export async function readLocationPath(
  services: UserServices,
  location: string,
  origin: ReadOrigin,
): Promise<Set<string>> {
  const path = new Set([location]);
  for (const id of path) {
    const { parentLocation } = await readTreeNode(services, { type: 'location', id }, origin);
    if (parentLocation) path.add(parentLocation);
  }
  return path;
}
