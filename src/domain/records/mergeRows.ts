import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Page } from '../../api/types';
import { getReferenceKey, type RecordMap } from './recordKeys';
import { compareRows, matchesQuery, type IdentifiedRow, type RecordQuery } from './recordQuery';

/**
 * Returns the rows of consecutive `pages` without `changedRecords`, plus those changed records
 * that match `query` and sort within the range that the pages cover.
 */
export function mergeRows<Row extends IdentifiedRow>(
  pages: Page<Row>[],
  query: RecordQuery,
  changedRecords: RecordMap,
): Row[] {
  const loadedRows = pages.flatMap((page) => page.items);
  const lowerBound = pages[0]?.previousCursor ? loadedRows[0] : undefined;
  const upperBound = pages.at(-1)?.nextCursor ? loadedRows.at(-1) : undefined;
  const compare = (left: Row, right: Row): number => compareRows(left, right, query.orderBy);

  // A row whose sort key changed between two page reads can be in both pages.
  const unchangedRows = uniqBy(loadedRows, (row) => row.id).filter(
    ({ id }) => !changedRecords.has(getReferenceKey({ type: query.type, id })),
  );
  const changedRows = [...changedRecords.values()]
    .filter((record) => matchesQuery(record, query))
    .map((record) => record.data as IdentifiedRow as Row)
    .filter((row) => !lowerBound || compare(row, lowerBound) >= 0)
    .filter((row) => !upperBound || compare(row, upperBound) <= 0);

  return changedRows.length > 0 ? [...unchangedRows, ...changedRows].sort(compare) : unchangedRows;
}

/** Returns the number of rows that pending changes add to the list; negative if they remove rows. */
export function getRowCountChange(
  query: RecordQuery,
  serverCopies: RecordMap,
  pendingRecords: RecordMap,
): number {
  let rowCountChange = 0;
  for (const [key, pendingRecord] of pendingRecords) {
    const serverCopy = serverCopies.get(key);
    if (matchesQuery(pendingRecord, query)) rowCountChange += 1;
    if (serverCopy && matchesQuery(serverCopy, query)) rowCountChange -= 1;
  }
  return rowCountChange;
}
