import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { createSqliteAdapter } from '../../../dev/testing/createSqliteAdapter';
import { buildWorkOrderQuery, type WorkOrderFilter } from '../../domain/workOrders/listQuery';
import { OPEN_STATUSES } from '../../domain/workOrders/statusRules';
import { Database, type QueryRunner } from '../Database';
import { selectRecordPage } from '../recordPages';
import { countRecords, selectRecordsByCode, selectRecordsByQuery } from '../recordTable';

async function explainQuery(runQuery: (runner: QueryRunner) => Promise<unknown>) {
  const connection = await createSqliteAdapter().openDatabase('test.db');
  await Database.open({ openDatabase: async () => connection }, 'dana');
  const steps: string[] = [];
  await runQuery(
    drizzle(async (sql, parameters) => {
      const rows = await connection.executeStatement(`explain query plan ${sql}`, parameters);
      steps.push(...rows.map((row) => String(row.at(-1))));
      return { rows: [] };
    }),
  );
  return steps.join('\n');
}

function buildQuery(filter: WorkOrderFilter) {
  return buildWorkOrderQuery({ mine: true, status: OPEN_STATUSES, ...filter }, 'dana');
}

it.each(['priority', 'due', 'newest'] as const)(
  'reads work orders by %s without sorting them',
  async (sort) => {
    const query = buildQuery({ sort, priority: [1, 2], search: 'pump' });

    const plan = await explainQuery((runner) => selectRecordsByQuery(runner, query));

    expect(plan).toMatch(/^\w+ records USING (COVERING )?INDEX work_order_sort_.*$/);
  },
);

it.each(['due', 'priority'] as const)('seeks the start of a due date range by %s', async (sort) => {
  const query = buildQuery({ sort, dueFrom: '2027-01-09' });

  const plan = await explainQuery((runner) => selectRecordsByQuery(runner, query));

  expect(plan).toMatch(/^SEARCH .* work_order_sort_.* AND <expr>>\?\)$/);
});

it('reads the work orders of one priority without sorting them', async () => {
  const query = buildQuery({ sort: 'priority', priority: [4] });

  const plan = await explainQuery((runner) => selectRecordsByQuery(runner, query));

  expect(plan).toMatch(/^SEARCH .* work_order_sort_priority \(<expr>=\?\)$/);
});

it.each([
  ['priority', [3, 0, '2027-01-09', 'WO-1042', 'id']],
  ['due', [0, '2027-01-09', 3, 'WO-1042', 'id']],
  ['newest', ['2027-01-09T08:00:00.000Z', 'WO-1042', 'id']],
] as const)('seeks an earlier page by %s', async (sort, boundary) => {
  const cursor = JSON.stringify({ isBackward: true, boundary });

  const plan = await explainQuery((runner) =>
    selectRecordPage(runner, buildQuery({ sort }), 50, cursor),
  );

  expect(plan).toMatch(/^(SEARCH .* work_order_sort_.*[<>]\?\)\n?)+$/);
});

it('counts only the work orders that have the listed statuses', async () => {
  const plan = await explainQuery((runner) => countRecords(runner, buildQuery({})));

  expect(plan).toMatch(/^SEARCH records USING (COVERING )?INDEX work_order_count /);
});

it('seeks the work orders of one asset', async () => {
  const query = buildQuery({ assetnum: 'P-102' });

  const plan = await explainQuery((runner) => selectRecordsByQuery(runner, query));

  expect(plan).toMatch(/^SEARCH records USING INDEX work_order_lookup_assetnum /);
});

it.each(['P-102', '012345678905', 'Насос-1'])('seeks the scanned code %s', async (code) => {
  const plan = await explainQuery((runner) => selectRecordsByCode(runner, code));

  expect(plan).toMatch(/^MULTI-INDEX OR/);
});
