import { range } from 'es-toolkit/math/range';

import { buildWorkOrder } from '../../../dev/fakeServer/fixtures/workOrders';
import { createSqliteAdapter } from '../../../dev/testing/createSqliteAdapter';
import type { Page } from '../../api/types';
import { compareRows, matchesQuery, type RecordQuery } from '../../domain/records/recordQuery';
import { buildWorkOrderQuery, type WorkOrderFilter } from '../../domain/workOrders/listQuery';
import { Database } from '../Database';
import { selectRecordPage } from '../recordPages';
import { upsertRecords } from '../recordWrites';
import { records } from '../schema';

const PAGE_SIZE = 4;

/** Every sort key has ties, including the number, and a quarter of the due dates are missing. */
const RECORDS = range(60).map((index) => ({
  type: 'workOrder' as const,
  data: buildWorkOrder({
    wonum: `WO-${index % 2}`,
    priority: 1 + (index % 3),
    dueDate: index % 4 === 0 ? null : `2027-01-1${index % 5}`,
    reportedAt: `2027-01-0${1 + (index % 7)}T08:00:00.000Z`,
  }),
}));

const FILTERS: WorkOrderFilter[] = [
  { sort: 'priority' },
  { sort: 'due' },
  { sort: 'newest' },
  { sort: 'priority', priority: [2] },
  { sort: 'priority', dueFrom: '2027-01-12' },
  { sort: 'due', dueFrom: '2027-01-12', search: 'wo-1' },
];

let database: Database;

beforeEach(async () => {
  database = await Database.open(createSqliteAdapter(), 'dana');
  await database.runTransaction((runner) => upsertRecords(runner, RECORDS));
});

function readPage(query: RecordQuery, cursor?: string | null) {
  return database.runQuery((runner) =>
    selectRecordPage(runner, query, PAGE_SIZE, cursor ?? undefined),
  );
}

async function followCursors(
  query: RecordQuery,
  page: Page<object>,
  cursorName: 'nextCursor' | 'previousCursor',
): Promise<Page<object>[]> {
  if (!page[cursorName]) return [page];
  return [
    page,
    ...(await followCursors(query, await readPage(query, page[cursorName]), cursorName)),
  ];
}

describe.each(FILTERS)('with the filter %j', (filter) => {
  const query = buildWorkOrderQuery(filter, 'dana');

  it('reads each row once, in order', async () => {
    const expectedRows = RECORDS.filter((record) => matchesQuery(record, query))
      .map((record) => record.data)
      .sort((left, right) => compareRows(left, right, query.orderBy));

    const pages = await followCursors(query, await readPage(query), 'nextCursor');

    expect(pages.flatMap((page) => page.items)).toEqual(expectedRows);
  });

  it('reads the same pages backward', async () => {
    const pages = await followCursors(query, await readPage(query), 'nextCursor');

    const backwardPages = await followCursors(query, pages.at(-1)!, 'previousCursor');

    expect(backwardPages.reverse()).toEqual(pages);
  });
});

it('keeps the next page when a download adds an earlier row', async () => {
  const query = buildWorkOrderQuery({ sort: 'newest' }, 'dana');
  const { nextCursor } = await readPage(query);
  const expectedPage = await readPage(query, nextCursor);
  const data = buildWorkOrder({ reportedAt: '2027-02-01T08:00:00.000Z' });

  await database.runTransaction((runner) => upsertRecords(runner, [{ type: 'workOrder', data }]));

  expect(await readPage(query, nextCursor)).toEqual(expectedPage);
});

it('leads from a page whose rows were all deleted to the end of the list', async () => {
  const query = buildWorkOrderQuery({ sort: 'newest' }, 'dana');
  const { nextCursor } = await readPage(query);
  const data = buildWorkOrder({ reportedAt: '2027-02-01T08:00:00.000Z' });
  await database.runQuery((runner) => runner.delete(records));
  await database.runTransaction((runner) => upsertRecords(runner, [{ type: 'workOrder', data }]));

  const { previousCursor } = await readPage(query, nextCursor);

  expect((await readPage(query, previousCursor)).items).toEqual([data]);
});
