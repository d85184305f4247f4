import { and, eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { definePreparedQuery } from '../../database/preparedQuery.js';
import { insertRows, isAnyOf } from '../../database/queries.js';
import { appliedTransactions, type RecordKey } from '../../database/schema/sync.js';
import { hashJson } from '../../hash.js';
import { idSchema } from '../../http/schemas.js';
import { FORBIDDEN_MESSAGE, hasGrant } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import { createBatchContext } from './batchContext.js';
import { BusinessRuleError, isDeadlock } from './errors.js';
import type { BatchContext } from './handler.js';
import { parseTransaction, type ParsedTransaction } from './parseTransaction.js';
import type { SyncRequest, UncheckedTransaction } from './schemas.js';

type IdempotencyRecord = typeof appliedTransactions.$inferSelect;

/** Names the transaction that failed with `cause`. */
export class TransactionError extends Error {
  constructor(
    readonly localId: string,
    cause: unknown,
  ) {
    super(`Transaction ${localId} failed`, { cause });
  }
}

const selectAppliedTransactions = definePreparedQuery(
  ['userId', 'localIds'],
  (database, { userId, localIds }) =>
    database
      .select()
      .from(appliedTransactions)
      .where(
        and(eq(appliedTransactions.userId, userId), isAnyOf(appliedTransactions.localId, localIds)),
      ),
);

async function loadIdempotencyRecords(
  { database, user }: UserContext,
  transactions: UncheckedTransaction[],
): Promise<Map<string, IdempotencyRecord>> {
  const localIds = transactions.flatMap(({ localId }) => idSchema.safeParse(localId).data ?? []);
  const records = await selectAppliedTransactions(database, { userId: user.id, localIds });
  return new Map(records.map((record) => [record.localId, record]));
}

function hashPayload({ kind, payload }: UncheckedTransaction): string {
  try {
    return hashJson([kind, payload]);
  } catch {
    // Serializing parsed JSON fails only by overflowing the stack.
    throw new BusinessRuleError('invalidPayload', 'This change is nested too deeply.');
  }
}

async function applyTransaction(
  context: BatchContext,
  { localId, kind, createdAt, handler, payload }: ParsedTransaction,
): Promise<RecordKey[]> {
  if (!hasGrant(context.user, handler.grant)) {
    throw new BusinessRuleError('forbidden', FORBIDDEN_MESSAGE);
  }
  const occurredAt = context.clampTime(createdAt);
  const changes = await handler.apply(context, { localId, payload, occurredAt });
  for (const change of changes) context.history.addEntry({ localId, kind, at: occurredAt }, change);
  return changes.map(({ recordType, id, naturalKey }) => ({
    type: recordType.name,
    id: naturalKey ?? id,
  }));
}

/**
 * Applies the transactions that were not applied before, in order, and returns the records that any
 * of them touched. Throws a `TransactionError` for the first failure; the caller must roll back.
 */
export async function applyTransactions(
  context: UserContext,
  { batchId, deviceId, transactions }: SyncRequest,
): Promise<RecordKey[]> {
  const items = transactions.map((transaction) => ({
    transaction,
    parsed: parseTransaction(transaction),
  }));
  const lockRequests = items.flatMap(({ parsed }) =>
    parsed instanceof BusinessRuleError ? [] : parsed.handler.getLocks(parsed.payload),
  );
  const batchContext = await createBatchContext(context, deviceId ?? batchId, lockRequests);
  const appliedByLocalId = await loadIdempotencyRecords(context, transactions);
  const newlyApplied: IdempotencyRecord[] = [];

  for (const { transaction, parsed } of items) {
    try {
      const payloadHash = hashPayload(transaction);
      const previous = appliedByLocalId.get(transaction.localId.toLowerCase());
      if (previous?.payloadHash === payloadHash) continue;
      if (previous) {
        throw new BusinessRuleError(
          'payloadMismatch',
          'This change was already saved with different values.',
        );
      }
      if (parsed instanceof BusinessRuleError) throw parsed;

      const recordKeys = await applyTransaction(batchContext, parsed);
      const applied = { userId: context.user.id, localId: parsed.localId, payloadHash, recordKeys };
      appliedByLocalId.set(applied.localId, applied);
      newlyApplied.push(applied);
    } catch (error) {
      throw isDeadlock(error) ? error : new TransactionError(transaction.localId, error);
    }
  }

  await batchContext.history.saveEntries();
  await insertRows(context.database, appliedTransactions, newlyApplied);
  const touchedKeys = [...appliedByLocalId.values()].flatMap(({ recordKeys }) => recordKeys);
  return uniqBy(touchedKeys, ({ type, id }) => `${type}/${id}`);
}
