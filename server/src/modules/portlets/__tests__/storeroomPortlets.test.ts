import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createUser } from '../../../../test/factories.js';
import { buildCount, createBalance, createItem } from '../../../../test/inventory.js';
import { getPayload, openCount } from '../../../../test/portlets.js';
import { createPurchaseOrder, createRequisition } from '../../../../test/purchasing.js';
import { postSyncBatch } from '../../../../test/sync.js';

async function stockItem(itemnum: string, currentBal: number) {
  await createItem({ itemnum, reorderPoint: 5 });
  return createBalance({ itemnum, currentBal });
}

/** Returns a clerk whose site has one item in each state. */
async function createStockedSite() {
  const clerk = await createUser('clerk');
  await stockItem('LOW', 5);
  await stockItem('OUT', 0);
  await postSyncBatch(clerk, [
    buildCount(await stockItem('FLAGGED', 10), 8),
    buildCount(await stockItem('DIFFERS', 10), 9),
  ]);
  return clerk;
}

it.each([
  ['Low stock', 'LOW'],
  ['Out of stock', 'OUT'],
  ['Flagged bins', 'FLAGGED'],
])('"%s" counts and opens %s', async (label, itemnum) => {
  const clerk = await createStockedSite();

  expect(await openCount(clerk, 'clerk.stockCounts', label)).toMatchObject({
    count: 1,
    rows: [{ itemnum }],
  });
});

it.each([
  ['clerk.lowStock', 'item', 'LOW'],
  ['clerk.flaggedCounts', 'balance', 'FLAGGED'],
])('%s lists the %s %s', async (portletId, recordType, itemnum) => {
  const clerk = await createStockedSite();

  expect(await getPayload(clerk, portletId)).toMatchObject({ recordType, items: [{ itemnum }] });
});

it('lists five rows, and counts them all', async () => {
  for (const index of range(6)) await stockItem(`LOW-${index}`, 1);

  const { items, totalCount } = await getPayload(await createUser('clerk'), 'clerk.lowStock');

  expect([items.length, totalCount]).toEqual([5, 6]);
});

it.each([
  ['clerk.myRequisitionCounts', 'Drafts', ['Own draft']],
  ['clerk.myRequisitionCounts', 'Awaiting approval', ['Own']],
  ['supervisor.purchasingApprovals', 'Requisitions', ['Other', 'Own']],
  ['supervisor.purchasingApprovals', 'Purchase orders', ['Order']],
])('%s: "%s" counts and opens %j', async (portletId, label, descriptions) => {
  const user = await createUser(['clerk', 'supervisor']);
  const otherUser = await createUser('clerk');
  await createRequisition(user, { description: 'Own', requestedAt: '2024-01-01T00:00:00Z' });
  await createRequisition(user, { description: 'Own draft', status: 'draft' });
  await createRequisition(user, { status: 'APPR' });
  await createRequisition(otherUser, { description: 'Other' });
  await createRequisition(otherUser, { status: 'draft' });
  await createPurchaseOrder({ description: 'Order' });
  await createPurchaseOrder({ status: 'APPR' });

  expect(await openCount(user, portletId, label)).toMatchObject({
    count: descriptions.length,
    rows: descriptions.map((description) => ({ description })),
  });
});
