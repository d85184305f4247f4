import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { SyncRecord } from '../../api/types';
import { getRecordKey, getReferenceKey } from '../records/recordKeys';
import { getReducer, getSubjectReference } from './reducers';
import type { Change, TransactionKind } from './types';

type FieldValues = Record<string, unknown>;

interface FieldConflict {
  /** The kind of the last change that sets `field`. */
  kind: TransactionKind;
  field: string;
  localValue: unknown;
  serverValue: unknown;
}

function getOverwrittenFields(change: Change, record: SyncRecord): FieldValues | undefined {
  if (getReferenceKey(getSubjectReference(change)) !== getRecordKey(record)) return undefined;
  return getReducer(change.kind).getOverwrittenFields?.(change.payload);
}

/** Returns both versions of each field of `currentRecord` that `changes` would overwrite. */
export function getFieldConflicts(changes: Change[], currentRecord: SyncRecord): FieldConflict[] {
  const serverValues: FieldValues = currentRecord.data;
  const conflictsByField = new Map<string, FieldConflict>();
  for (const change of changes) {
    const fields = getOverwrittenFields(change, currentRecord) ?? {};
    for (const [field, localValue] of Object.entries(fields)) {
      const serverValue = serverValues[field];
      conflictsByField.set(field, { kind: change.kind, field, localValue, serverValue });
    }
  }
  return [...conflictsByField.values()];
}

/**
 * Gives the changes that overwrite fields of `currentRecord` its `rowstamp`, and drops those whose
 * values already hold. Every other change is returned as it is.
 */
export function rebaseChanges<Item extends Change>(
  changes: Item[],
  currentRecord: SyncRecord,
): Item[] {
  const values: FieldValues = { ...currentRecord.data };
  return changes.flatMap((change) => {
    const fields = getOverwrittenFields(change, currentRecord);
    if (!fields) return [change];
    if (Object.entries(fields).every(([field, value]) => isEqual(values[field], value))) return [];
    Object.assign(values, fields);
    return [{ ...change, payload: { ...change.payload, rowstamp: values.rowstamp } }];
  });
}

/** Returns who last changed the record's own fields, and when, if its type says so. */
export function getLastChange({ data }: SyncRecord): {
  userName: string | null;
  at: string | null;
} {
  return 'changedByName' in data
    ? { userName: data.changedByName, at: data.changedAt }
    : { userName: null, at: null };
}
