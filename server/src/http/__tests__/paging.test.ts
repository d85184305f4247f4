import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createUser, createWorkOrder } from '../../../test/factories.js';
import { database, getJson, type TestClient } from '../../../test/testServer.js';
import { getWorkOrderPage } from '../../../test/workOrders.js';
import { workOrders } from '../../database/schema/workOrders.js';

async function createWorkOrders(wonums: string[]) {
  for (const wonum of wonums) await createWorkOrder({ wonum });
}

async function createMixedWorkOrders() {
  for (const index of range(23)) {
    await createWorkOrder({
      priority: 1 + (index % 2),
      dueDate: index % 3 === 0 ? null : `2024-05-0${1 + (index % 4)}`,
      reportedAt: `2024-01-01T00:00:00.00${index % 5}Z`,
    });
  }
}

async function followCursors(
  client: TestClient,
  query: Record<string, string>,
  cursorName: string,
) {
  const pages = [await getWorkOrderPage(client, query)];
  while (pages.at(-1)[cursorName]) {
    pages.push(await getWorkOrderPage(client, { ...query, cursor: pages.at(-1)[cursorName] }));
  }
  return pages;
}

function encodeCursor(boundary: string[]) {
  return Buffer.from(JSON.stringify({ isBackward: false, boundary })).toString('base64url');
}

describe.each(['priority', 'due', 'newest'])('sorted by %s', (sort) => {
  it('reaches every row once through nextCursor', async () => {
    const technician = await createUser('technician');
    await createMixedWorkOrders();

    const pages = await followCursors(technician, { sort, limit: '4' }, 'nextCursor');

    expect(pages).toHaveLength(6);
    expect(pages.flatMap((page) => page.wonums)).toEqual(
      (await getWorkOrderPage(technician, { sort })).wonums,
    );
  });

  it('reaches every row once through previousCursor', async () => {
    const technician = await createUser('technician');
    await createMixedWorkOrders();

    const pages = await followCursors(
      technician,
      { sort, limit: '4', offset: '20' },
      'previousCursor',
    );

    expect(pages).toHaveLength(6);
    expect(pages.reverse().flatMap((page) => page.wonums)).toEqual(
      (await getWorkOrderPage(technician, { sort })).wonums,
    );
  });
});

it('returns 50 rows by default', async () => {
  await Promise.all(range(51).map(() => createWorkOrder()));

  expect((await getWorkOrderPage(await createUser('technician'))).items).toHaveLength(50);
});

it('counts the rows on the first page only', async () => {
  await createWorkOrders(['A', 'B', 'C']);

  const pages = await followCursors(await createUser('technician'), { limit: '2' }, 'nextCursor');

  expect(pages.map((page) => page.totalCount)).toEqual([3, null]);
});

it('neither repeats nor skips a row when rows are inserted while paging forward', async () => {
  const technician = await createUser('technician');
  await createWorkOrders(['B', 'D', 'F']);
  const { nextCursor } = await getWorkOrderPage(technician, { limit: '2' });

  await createWorkOrders(['A', 'E']);

  expect((await getWorkOrderPage(technician, { cursor: nextCursor })).wonums).toEqual(['E', 'F']);
});

it('neither repeats nor skips a row when rows are inserted while paging backward', async () => {
  const technician = await createUser('technician');
  await createWorkOrders(['B', 'D', 'F']);
  const { previousCursor } = await getWorkOrderPage(technician, { offset: '1' });

  await createWorkOrders(['A', 'C', 'E']);

  expect((await getWorkOrderPage(technician, { cursor: previousCursor })).wonums).toEqual([
    'A',
    'B',
    'C',
  ]);
});

it('leads from an emptied previous page to the start of the list', async () => {
  const technician = await createUser('technician');
  const { id } = await createWorkOrder({ wonum: 'A' });
  await createWorkOrder({ wonum: 'B' });
  const { previousCursor } = await getWorkOrderPage(technician, { offset: '1' });
  await database.delete(workOrders).where(eq(workOrders.id, id));

  const pages = await followCursors(technician, { cursor: previousCursor }, 'nextCursor');

  expect(pages.map((page) => page.wonums)).toEqual([[], ['B']]);
});

it.each([
  ['is not JSON', 'abc'],
  ['has too few keys', encodeCursor(['1'])],
  ['has a key of the wrong type', encodeCursor(['1', 'not a date', 'A'])],
  ['has a NUL character', encodeCursor(['1', '2024-01-01', '\0'])],
])('refuses a cursor that %s', async (_name, cursor) => {
  const response = await getJson(await createUser('technician'), `/workorders?cursor=${cursor}`);

  expect(response).toMatchObject({ status: 400, body: { code: 'invalidCursor' } });
});
