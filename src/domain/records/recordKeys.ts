import type { SyncRecord } from '../../api/types';

type RecordsByType = { [Entry in SyncRecord as Entry['type']]: Entry['data'] };

export type RecordType = keyof RecordsByType;
export type RecordOf<Type extends RecordType> = RecordsByType[Type];

export interface RecordReference {
  type: RecordType;
  id: string;
}

/** Records by their `getRecordKey`. */
export type RecordMap = ReadonlyMap<string, SyncRecord>;

export type RecordLookup = <Type extends RecordType>(
  type: Type,
  id: string,
) => RecordOf<Type> | undefined;

export function getReferenceKey({ type, id }: RecordReference): string {
  return `${type}:${id}`;
}

export function getRecordReference({ type, data }: SyncRecord): RecordReference {
  return { type, id: data.id };
}

export function getRecordKey(record: SyncRecord): string {
  return getReferenceKey(getRecordReference(record));
}

export function createSyncRecord<Type extends RecordType>(
  type: Type,
  data: RecordOf<Type>,
): SyncRecord {
  return { type, data } as SyncRecord;
}

export function createRecordMap(records: SyncRecord[]): RecordMap {
  return new Map(records.map((record) => [getRecordKey(record), record]));
}

/** Looks a record up in each of `recordMaps`; the first one that holds it wins. */
export function createRecordLookup(...recordMaps: RecordMap[]): RecordLookup {
  return <Type extends RecordType>(type: Type, id: string) => {
    const key = getReferenceKey({ type, id });
    const record = recordMaps.find((recordMap) => recordMap.has(key))?.get(key);
    return record?.data as RecordOf<Type> | undefined;
  };
}
