import { and, eq, sql } from 'drizzle-orm';
import { retry } from 'es-toolkit';
import type { Logger } from 'pino';

import { definePreparedQuery } from '../../database/preparedQuery.js';
import { getSqlState, isDataException, unwrapQueryError } from '../../database/queries.js';
import { insertRow } from '../../database/rowWrites.js';
import {
  syncBatches,
  type BatchOutcome,
  type RecordKey,
  type Rejection,
} from '../../database/schema/sync.js';
import { ApiError } from '../../http/errors.js';
import { hasGrant } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import { loadSyncRecords, type SyncRecord } from '../records/recordType.js';
import { recordTypes } from '../registry.js';
import { applyTransactions, TransactionError } from './applyTransactions.js';
import { BusinessRuleError, isDeadlock } from './errors.js';
import type { SyncRejection, SyncRequest, SyncResolution, SyncSuccess } from './schemas.js';

const MAX_TRANSACTION_COUNT = 5000;
const DEADLOCK_RETRY_COUNT = 4;
const CONSTRAINT_SQL_STATE_CLASS = '23';

type SyncContext = UserContext & { logger: Logger };

const selectOutcome = definePreparedQuery(['userId', 'batchId'], (database, { userId, batchId }) =>
  database
    .select({ outcome: syncBatches.outcome })
    .from(syncBatches)
    .where(and(eq(syncBatches.userId, userId), eq(syncBatches.batchId, batchId))),
);

function buildRejection({ localId, cause }: TransactionError, logger: Logger): Rejection {
  if (cause instanceof BusinessRuleError) {
    const { code, message, conflictingRecord } = cause;
    return { localId, code, message, conflictingRecord };
  }
  logger.error({ err: unwrapQueryError(cause), localId }, 'Transaction handler failed');
  const reason =
    isDataException(cause) || getSqlState(cause)?.startsWith(CONSTRAINT_SQL_STATE_CLASS)
      ? { code: 'constraintViolation', message: 'This change has a value that cannot be saved.' }
      : { code: 'internalError', message: 'The server had a problem with this change.' };
  return { localId, ...reason, conflictingRecord: null };
}

/**
 * Runs `decideOutcome` in one transaction under the user's advisory lock, and stores the result if
 * it is the first outcome of `batchId`.
 */
function settleBatch(
  { database, user }: UserContext,
  batchId: string,
  decideOutcome: (
    context: UserContext,
    stored?: BatchOutcome,
  ) => BatchOutcome | Promise<BatchOutcome>,
): Promise<BatchOutcome> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(uuid_hash_extended(${user.id}, 0))`);
    const key = { userId: user.id, batchId };
    const [stored] = await selectOutcome(transaction, key);
    const outcome = await decideOutcome({ database: transaction, user }, stored?.outcome);
    if (!stored) await insertRow(transaction, syncBatches, { ...key, outcome });
    return outcome;
  });
}

/** Applies `request` inside a savepoint, so that a rejection rolls back without losing the lock. */
async function attemptBatch(
  { database, user, logger }: SyncContext,
  request: SyncRequest,
): Promise<BatchOutcome> {
  try {
    const recordKeys = await database.transaction((savepoint) =>
      applyTransactions({ database: savepoint, user }, request),
    );
    return { state: 'applied', recordKeys };
  } catch (error) {
    if (!(error instanceof TransactionError)) throw error;
    return { state: 'rejected', rejection: buildRejection(error, logger) };
  }
}

function loadPermittedRecords(
  context: UserContext,
  recordKeys: RecordKey[],
): Promise<SyncRecord[]> {
  const permittedTypes = recordTypes.filter(({ grant }) => hasGrant(context.user, grant));
  return loadSyncRecords(context, permittedTypes, recordKeys);
}

/** Applies all the transactions of `request`, or none. */
export async function syncBatch(
  context: SyncContext,
  request: SyncRequest,
): Promise<SyncSuccess | SyncRejection> {
  if (request.transactions.length > MAX_TRANSACTION_COUNT) {
    throw new ApiError(
      413,
      'batchTooLarge',
      `One sync can hold at most ${MAX_TRANSACTION_COUNT} changes.`,
    );
  }
  const outcome = await retry(
    () =>
      settleBatch(context, request.batchId, (lockedContext, stored) =>
        // An applied batch runs again: its items are skipped, and an altered one is detected.
        stored && stored.state !== 'applied'
          ? stored
          : attemptBatch({ ...lockedContext, logger: context.logger }, request),
      ),
    { retries: DEADLOCK_RETRY_COUNT, shouldRetry: isDeadlock },
  );

  switch (outcome.state) {
    case 'applied':
      return { ok: true, records: await loadPermittedRecords(context, outcome.recordKeys) };
    case 'rejected': {
      const { conflictingRecord, ...error } = outcome.rejection;
      const [currentRecord = null] = conflictingRecord
        ? await loadPermittedRecords(context, [conflictingRecord])
        : [];
      return { ok: false, firstError: { ...error, currentRecord } };
    }
    case 'aborted':
      throw new ApiError(409, 'batchAborted', 'This sync was cancelled. Sync again.');
  }
}

/** Returns the success response of `batchId` if it was applied, and otherwise ensures it never is. */
export async function resolveBatch(context: UserContext, batchId: string): Promise<SyncResolution> {
  const outcome = await settleBatch(
    context,
    batchId,
    (_context, stored) => stored ?? { state: 'aborted' },
  );
  if (outcome.state !== 'applied') return { ok: false };
  return { ok: true, records: await loadPermittedRecords(context, outcome.recordKeys) };
}
