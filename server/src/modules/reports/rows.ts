import { sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { formatNumber } from '../../formatNumbers.js';
import { ApiError } from '../../http/errors.js';

const MAX_ROW_COUNT = 2000;

/** `advice` tells the user how to narrow the report. */
export function assertRowCount(rowCount: number, advice: string): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  const message = `This report would have more than ${formatNumber(MAX_ROW_COUNT)} rows. ${advice}`;
  throw new ApiError(422, 'tooManyRows', message);
}

/** Counts no further than the limit. Call it before `query` gets its `orderBy`, so nothing sorts. */
export async function assertRowLimit(
  database: Database,
  query: SQLWrapper,
  advice: string,
): Promise<void> {
  const { rows } = await database.execute(
    sql`select 1 from ${query} as report_rows limit ${MAX_ROW_COUNT + 1}`,
  );
  assertRowCount(rows.length, advice);
}

/** Groups `rows` in the order of first appearance, which an object loses for numeric keys. */
export function groupRows<Row>(rows: Row[], getKey: (row: Row) => unknown): [Row, ...Row[]][] {
  const groups = new Map<unknown, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) group.push(row);
    else groups.set(getKey(row), [row]);
  }
  return [...groups.values()];
}
