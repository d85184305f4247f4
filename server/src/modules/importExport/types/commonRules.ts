import { eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { recordHistory } from '../../../database/schema/sync.js';
import type { Change, ProblemCollector, Row } from '../importType.js';

export function checkCoordinates({ row }: Change, addProblem: ProblemCollector): void {
  if ((row.lat === null) !== (row.lon === null)) {
    addProblem(
      row.lat === null ? 'lat' : 'lon',
      'A position needs both lat and lon. Fill in both or neither.',
    );
  }
}

export function checkLimits(
  { min, max }: Record<'min' | 'max', number | null>,
  addProblem: ProblemCollector,
): void {
  if (min !== null && max !== null && min > max) {
    addProblem('min', `${min} is more than the max, ${max}. Swap or correct them.`);
  }
}

/** Returns the columns that show who last changed a record. No user stands for an import. */
export function getChangeStamp(): Row {
  return { changedBy: null, changedAt: new Date().toISOString() };
}

/** Whether a user of the app has set the status of the record with `recordId`. */
export function selectHasAppStatus(recordId: PgColumn): SQL {
  return sql`exists (
    select from ${recordHistory}
    where ${eq(recordHistory.recordId, recordId)} and ${isNotNull(recordHistory.status)})`;
}
