import { differenceBy } from 'es-toolkit/array/differenceBy';

import type { Schemas } from '../../api/types';
import { getReferenceKey, type RecordReference } from './recordKeys';

export type ManifestEntry = Schemas['ManifestEntry'];

export interface RecordVersion extends RecordReference {
  recordVersion: string;
}

export interface ManifestChanges {
  /** New entries, and those with another version or bucket. */
  changedEntries: ManifestEntry[];
  removedEntries: ManifestEntry[];
}

function getVersionKey({ type, id, recordVersion }: RecordVersion): string {
  return `${type}:${id}:${recordVersion}`;
}

/** Returns those of `entries` that are not among `versions`. */
export function excludeVersions(
  entries: ManifestEntry[],
  versions: RecordVersion[],
): ManifestEntry[] {
  return versions.length === 0 ? entries : differenceBy(entries, versions, getVersionKey);
}

export function compareManifests(
  previous: ManifestEntry[],
  current: ManifestEntry[],
): ManifestChanges {
  if (previous.length === 0) return { changedEntries: current, removedEntries: [] };
  const unmatchedByKey = new Map(previous.map((entry) => [getReferenceKey(entry), entry]));
  const changedEntries: ManifestEntry[] = [];
  for (const entry of current) {
    const key = getReferenceKey(entry);
    const previousEntry = unmatchedByKey.get(key);
    unmatchedByKey.delete(key);
    if (
      previousEntry?.recordVersion !== entry.recordVersion ||
      previousEntry.bucket !== entry.bucket
    ) {
      changedEntries.push(entry);
    }
  }
  return { changedEntries, removedEntries: [...unmatchedByKey.values()] };
}
