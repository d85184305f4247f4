import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createUser, createWorkOrder, testSite } from '../../../../test/factories.js';
import { getReport } from '../../../../test/reports.js';
import { database, getJson } from '../../../../test/testServer.js';
import { insertRows } from '../../../database/queries.js';
import { workOrders } from '../../../database/schema/workOrders.js';

async function createBacklog(rowCount: number) {
  const wonums = range(rowCount).map((index) => `WO-${1000 + index}`);
  const rows = wonums.map((wonum) => ({ siteId: testSite.siteId, wonum, description: 'Grease' }));
  await insertRows(database, workOrders, rows);
  return wonums;
}

async function getBacklog() {
  return getReport(await createUser('supervisor'), 'backlog');
}

it('repeats the table headings on every page', async () => {
  await createBacklog(70);

  const { pageTexts } = await getBacklog();

  expect(pageTexts.map((text) => text.includes('Work order Description'))).toEqual([
    true,
    true,
    true,
  ]);
});

it('numbers the pages', async () => {
  await createBacklog(70);

  const { text } = await getBacklog();

  expect(text.match(/Page \d of \d/g)).toEqual(['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
});

it('prints each row once across page breaks', async () => {
  const wonums = await createBacklog(70);

  expect((await getBacklog()).text.match(/WO-\d+/g)).toEqual(wonums);
});

it('wraps a long cell without losing a word', async () => {
  const description = range(60)
    .map((index) => `word${index}`)
    .join(' ');
  await createWorkOrder({ description });

  expect((await getBacklog()).text).toContain(description);
});

it('prints text outside Latin-1', async () => {
  await createWorkOrder({ description: 'Łożysko, насос, 5 Ω' });

  expect((await getBacklog()).text).toContain('Łożysko, насос, 5 Ω');
});

it('refuses a report past the row limit, with advice', async () => {
  await createBacklog(2001);

  const { status, body } = await getJson(await createUser('supervisor'), '/reports/backlog');

  expect(status).toBe(422);
  expect(body).toEqual({
    code: 'tooManyRows',
    message:
      'This report would have more than 2,000 rows. Choose a priority, a person or a location.',
  });
});
