import { isString } from 'es-toolkit/predicate/isString';

import type { Schemas, SyncRecord } from '../../api/types';
import type { RecordOf, RecordType } from '../records/recordKeys';
import { matchesCode } from './codes';

export type MatchType = Schemas['CodeMatch']['type'];
export type CodeMatch<Type extends MatchType = MatchType> = Schemas['CodeMatch'] & { type: Type };

/** The fields that hold a code, as in the server's lookup. SQLite indexes two for each record. */
export const CODE_FIELDS: { [Type in RecordType]?: (keyof RecordOf<Type> & string)[] } = {
  workOrder: ['wonum'],
  workOrderSummary: ['wonum'],
  asset: ['assetnum', 'barcode'],
  location: ['location', 'barcode'],
  item: ['itemnum', 'barcode'],
  balance: ['bin'],
};

function buildMatch({ type, data }: SyncRecord): CodeMatch | null {
  switch (type) {
    case 'workOrder':
    case 'workOrderSummary':
      return { type: 'workOrder', id: data.id, code: data.wonum, description: data.description };
    case 'asset':
    case 'location':
    case 'item':
      return { type, id: data.id, code: data.id, description: data.description };
    case 'balance':
      return {
        type: 'bin',
        storeroom: data.storeroom,
        code: data.bin,
        description: data.storeroomName,
      };
    default:
      return null;
  }
}

/** Returns what the server's lookup returns for `record`, or `null` if it does not have `code`. */
export function findCodeMatch(record: SyncRecord, code: string): CodeMatch | null {
  const values: Record<string, unknown> = record.data;
  const codes = CODE_FIELDS[record.type]?.map((field) => values[field]).filter(isString) ?? [];
  return matchesCode(code, ...codes) ? buildMatch(record) : null;
}

export function getMatchKey(match: CodeMatch): string {
  return match.type === 'bin'
    ? `bin:${match.storeroom}:${match.code}`
    : `${match.type}:${match.id}`;
}
