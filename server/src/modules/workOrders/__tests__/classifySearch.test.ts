import { and, eq, like } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { createWorkOrder, testSite } from '../../../../test/factories.js';
import { database } from '../../../../test/testServer.js';
import { workOrders } from '../../../database/schema/workOrders.js';
import {
  buildRareSearchCondition,
  buildUnindexedSearchCondition,
  classifySearch,
} from '../classifySearch.js';

beforeEach(async () => {
  for (const description of ['Align pump', 'Grease pump', 'Test valve']) {
    await createWorkOrder({ description });
  }
});

it.each([
  ['a common term in a large scope', 'pump', 2, 'broad'],
  ['a short term in a large scope', 'zq', 2, 'broad'],
  ['a term that is not in the sample of a large scope', 'turbine', 2, 'rare'],
  ['a common term in a small scope', 'pump', 3, 'smallScope'],
  ['a blank search of a large scope', ' ', 2, 'ordinary'],
])('classifies %s', async (_name, search, maxSmallScopeRowCount, expectedClass) => {
  const scope = eq(workOrders.siteId, testSite.siteId);

  expect(await classifySearch(database, scope, search, maxSmallScopeRowCount)).toBe(expectedClass);
});

it('selects the same rows with the condition for a rare search', async () => {
  const condition = and(
    eq(workOrders.siteId, testSite.siteId),
    like(workOrders.searchText, '%pump%'),
  );

  expect(await database.$count(workOrders, buildRareSearchCondition(condition))).toBe(2);
});

it('selects the rows that have every term with the unindexed condition', async () => {
  const scope = eq(workOrders.siteId, testSite.siteId);

  const condition = buildUnindexedSearchCondition(scope, 'PUMP align');

  expect(await database.$count(workOrders, condition)).toBe(1);
});
