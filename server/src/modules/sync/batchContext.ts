import { clamp } from 'date-fns';
import { memoize } from 'es-toolkit';

import { insertRow } from '../../database/rowWrites.js';
import type { UserContext } from '../auth/sessionUser.js';
import { BatchHistory } from './BatchHistory.js';
import type { BatchContext } from './handler.js';
import { LockedRows, type LockRequest } from './LockedRows.js';

type Loader<Result> = (context: UserContext) => Promise<Result>;

/** Takes the row locks of a batch, and loads what its rowstamp checks need. */
export async function createBatchContext(
  context: UserContext,
  deviceId: string,
  lockRequests: LockRequest[],
): Promise<BatchContext> {
  const rows = new LockedRows(context);
  const history = new BatchHistory(context, deviceId, rows);
  await history.loadOwnChanges(await rows.lockAll(lockRequests));

  const validInterval = { start: 0, end: Date.now() };
  const loadMemoized = memoize((load: Loader<unknown>) => load(context));
  return {
    ...context,
    rows,
    history,
    insertRow: (table, values) => insertRow(context.database, table, values),
    loadOnce: <Result>(load: Loader<Result>) => loadMemoized(load) as Promise<Result>,
    clampTime: (deviceTime) => clamp(deviceTime, validInterval).toISOString(),
  };
}
