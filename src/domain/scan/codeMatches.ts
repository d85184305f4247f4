import type { Schemas, SyncRecord } from '../../api/types';
import type { RecordOf, RecordType } from '../records/recordKeys';
import { matchesCode } from './codes';

export type MatchType = Schemas['CodeMatch']['type'];
export type CodeMatch<Type extends MatchType = MatchType> = Schemas['CodeMatch'] & { type: Type };

/** The fields that `findCodeMatch` compares, so that SQLite can narrow the candidates. */
export const CODE_FIELDS: { [Type in RecordType]?: (keyof RecordOf<Type> & string)[] } = {
  workOrder: ['wonum'],
};

/** Returns what the server's lookup returns for `record`, or `null` if it does not have `code`. */
export function findCodeMatch({ type, data }: SyncRecord, code: string): CodeMatch | null {
  if (type === 'workOrder' && matchesCode(code, data.wonum)) {
    return { type, id: data.id, code: data.wonum, description: data.description };
  }
  return null;
}

export function getMatchKey(match: CodeMatch): string {
  return match.type === 'bin'
    ? `bin:${match.storeroom}:${match.code}`
    : `${match.type}:${match.id}`;
}
