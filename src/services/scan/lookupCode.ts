import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { SyncRecord } from '../../api/types';
import { selectRecordsByCode } from '../../database/recordTable';
import { createRecordMap } from '../../domain/records/recordKeys';
import {
  findCodeMatch,
  getMatchKey,
  type CodeMatch,
  type MatchType,
} from '../../domain/scan/codeMatches';
import type { UserServices } from '../createUserServices';
import { readInCurrentMode } from '../records/readInCurrentMode';

/** The server refuses a longer code. A QR code can hold a whole web address or contact. */
const MAX_CODE_LENGTH = 250;

export interface LookupResult<Type extends MatchType> {
  matches: CodeMatch<Type>[];
  /** Only the records on the device were searched. */
  isLocal: boolean;
}

function findMatches(records: Iterable<SyncRecord>, code: string): CodeMatch[] {
  return [...records].flatMap((record) => findCodeMatch(record, code) ?? []);
}

async function loadMatches(
  { database, queueStore }: UserServices,
  code: string,
): Promise<CodeMatch[]> {
  const candidates = await database.runQuery((runner) => selectRecordsByCode(runner, code));
  const records = new Map([
    ...createRecordMap(candidates),
    ...queueStore.getState().pendingRecords,
  ]);
  return findMatches(records.values(), code);
}

async function fetchMatches(
  { sync, queueStore }: UserServices,
  code: string,
  types: readonly MatchType[],
): Promise<CodeMatch[]> {
  const query = { code, types: types.join(',') };
  const { matches } = await sync.readFromServer((api) =>
    api.fetchData((client) => client.GET('/lookup', { params: { query } })),
  );
  return [...findMatches(queueStore.getState().pendingRecords.values(), code), ...matches];
}

/** Finds what has `code` as its number or bar code, in either mode, in the order of `types`. */
export async function lookupCode<Type extends MatchType>(
  services: UserServices,
  code: string,
  types: readonly Type[],
): Promise<LookupResult<Type>> {
  if (code.length > MAX_CODE_LENGTH || types.length === 0) return { matches: [], isLocal: false };
  return readInCurrentMode(services, async (origin) => {
    const isLocal = origin === 'local';
    const allMatches = await (isLocal
      ? loadMatches(services, code)
      : fetchMatches(services, code, types));
    const matches = types.flatMap((type) =>
      allMatches.filter((match): match is CodeMatch<Type> => match.type === type),
    );
    return { matches: uniqBy(matches, getMatchKey), isLocal };
  });
}
