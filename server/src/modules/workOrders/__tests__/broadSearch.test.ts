import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { createWorkOrder, testSite } from '../../../../test/factories.js';
import { database } from '../../../../test/testServer.js';
import { workOrders } from '../../../database/schema/workOrders.js';
import { isBroadSearch } from '../broadSearch.js';

function classifySearch(search: string, scopeRowCount: number) {
  const thresholds = { scopeRowCount, sampleRowCount: 3, matchCount: 1 };
  return isBroadSearch(database, eq(workOrders.siteId, testSite.siteId), search, thresholds);
}

beforeEach(async () => {
  for (const description of ['Align pump', 'Grease pump', 'Test valve']) {
    await createWorkOrder({ description });
  }
});

it('takes a common term in a large scope as broad', async () => {
  expect(await classifySearch('pump', 2)).toBe(true);
});

it('takes a term of two characters in a large scope as broad', async () => {
  expect(await classifySearch('lv', 2)).toBe(true);
});

it('takes a rare term in a large scope as narrow', async () => {
  expect(await classifySearch('valve', 2)).toBe(false);
});

it('takes a common term in a small scope as narrow', async () => {
  expect(await classifySearch('pump', 3)).toBe(false);
});
