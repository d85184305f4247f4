import { getSqlState } from '../../database/queries.js';
import type { RecordKey } from '../../database/schema/sync.js';

const DEADLOCK_SQL_STATE = '40P01';

/** Rejects the current transaction, and with it the batch. The app shows `message` to the user. */
export class BusinessRuleError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** Sent to the device as `currentRecord`. */
    readonly conflictingRecord: RecordKey | null = null,
  ) {
    super(message);
  }
}

export function isDeadlock(error: unknown): boolean {
  return getSqlState(error) === DEADLOCK_SQL_STATE;
}
