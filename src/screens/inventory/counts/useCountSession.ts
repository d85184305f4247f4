import { tz } from '@date-fns/tz';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';

import { useAdapters } from '../../../hooks/useAdapters';
import { useBalanceList } from '../../../hooks/useInventoryLists';
import { useProfile } from '../../../hooks/useProfile';
import { useStoredValue } from '../../../hooks/useStoredValue';

/** A stored format. */
interface StoredSession {
  /** For a finished count, when it ended. */
  startedAt: string;
  /** The position of the last counted bin; `null` once the count is finished. */
  shelfKey: string | null;
}

export interface CountSession {
  /** A bin is counted if it has a count dated from this time, by any user. */
  startedAt: string;
  /** Where counting resumes. `undefined` unless a count is in progress. */
  shelfKey: string | undefined;
  /** Returns the values to commit with the count of the bin at `shelfKey`. */
  buildStoredValues: (shelfKey: string) => Record<string, StoredSession>;
  finishCount: () => Promise<void>;
}

/** The count of one storeroom, which lasts across restarts until the user finishes it. */
export function useCountSession(storeroom: string): CountSession {
  const { getCurrentTime } = useAdapters();
  const { timeZone } = useProfile().site;
  const key = `inventory.countSession.${storeroom}`;
  const [storedSession, storeSession] = useStoredValue<StoredSession>(key);
  // A new count includes the bins counted earlier that day, so that several clerks can share it.
  const dayStart = startOfDay(getCurrentTime(), { in: tz(timeZone) }).getTime();
  const startedAt = storedSession?.shelfKey
    ? storedSession.startedAt
    : max([dayStart, storedSession?.startedAt ?? 0]).toISOString();

  return {
    startedAt,
    shelfKey: storedSession?.shelfKey ?? undefined,
    buildStoredValues: (shelfKey) => ({ [key]: { startedAt, shelfKey } }),
    finishCount: () =>
      storeSession({
        startedAt: addMilliseconds(getCurrentTime(), 1).toISOString(),
        shelfKey: null,
      }),
  };
}

/** The number of bins that the count of `storeroom` has not reached; `undefined` while loading. */
export function useUncountedBinCount(storeroom: string): number | undefined {
  const { startedAt } = useCountSession(storeroom);
  const filter = useMemo(() => ({ storeroom, uncountedSince: startedAt }), [storeroom, startedAt]);
  return useBalanceList(filter).totalCount;
}
