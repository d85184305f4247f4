import { expect, it } from 'vitest';

import { createSite, createUser } from '../../../../test/factories.js';
import { createGroup } from '../../../../test/groups.js';
import { createItem } from '../../../../test/inventory.js';
import { getManifestIds } from '../../../../test/manifests.js';
import {
  addOrderLine,
  createPurchaseOrder,
  createRequisition,
  getPurchaseOrder,
} from '../../../../test/purchasing.js';
import { getJson } from '../../../../test/testServer.js';

it("pages requisitions newest first, without other users' drafts or other sites", async () => {
  const clerk = await createUser('clerk');
  const supervisor = await createUser('supervisor');
  await createRequisition(clerk, { description: 'Old', requestedAt: '2024-01-01T00:00:00Z' });
  await createRequisition(clerk, { description: 'New' });
  await createRequisition(clerk, { status: 'draft' });
  await createRequisition(clerk, { siteId: (await createSite()).siteId });

  const first = (await getJson(supervisor, '/requisitions?limit=1')).body;
  const second = (await getJson(supervisor, `/requisitions?cursor=${first.nextCursor}`)).body;

  expect([...first.items, ...second.items]).toMatchObject([
    { description: 'New' },
    { description: 'Old' },
  ]);
});

it('finds a requisition by its number', async () => {
  const clerk = await createUser('clerk');
  await createRequisition(clerk);
  const { prnum } = await createRequisition(clerk);

  expect((await getJson(clerk, `/requisitions?search=${prnum}`)).body.items).toMatchObject([
    { prnum },
  ]);
});

it("answers 404 for another user's draft", async () => {
  const { id } = await createRequisition(await createUser('clerk'), { status: 'draft' });

  expect((await getJson(await createUser('supervisor'), `/requisitions/${id}`)).status).toBe(404);
});

it("lists another user's rejected requisition, but not a cancelled draft", async () => {
  const clerk = await createUser('clerk');
  const rejected = await createRequisition(clerk, { status: 'CAN', rejectionReason: 'In stock' });
  await createRequisition(clerk, { status: 'CAN' });

  const { body } = await getJson(await createUser('supervisor'), '/requisitions');

  expect(body.items).toMatchObject([{ id: rejected.id }]);
});

it('finds purchase orders by vendor', async () => {
  await createPurchaseOrder({ ponum: 'PO-1', vendor: 'Łódź Pumps' });
  await createPurchaseOrder({ ponum: 'PO-2' });

  const { body } = await getJson(
    await createUser('clerk'),
    `/purchaseorders?search=${encodeURIComponent('łódź')}`,
  );

  expect(body.items).toMatchObject([{ ponum: 'PO-1' }]);
});

it('totals the lines of a purchase order', async () => {
  const order = await createPurchaseOrder();
  await addOrderLine(order, { lineNum: 2, qty: 0.5, unitCost: 2.01 });
  await addOrderLine(order, { lineNum: 1, qty: 3, unitCost: 0.1 });

  expect(await getPurchaseOrder(await createUser('clerk'), order)).toMatchObject({
    total: 1.31,
    lines: [{ qty: 3, description: 'Ball bearing' }, { qty: 0.5 }],
  });
});

it("answers 404 for another site's purchase order", async () => {
  const { id } = await createPurchaseOrder({ siteId: (await createSite()).siteId });

  expect((await getJson(await createUser('clerk'), `/purchaseorders/${id}`)).status).toBe(404);
});

it.each([
  ['auditor', '/requisitions'],
  ['technician', '/purchaseorders'],
  ['clerk', '/approvallimits/purchaseorders'],
])('answers 403 to a(n) %s for %s', async (groupId, path) => {
  expect((await getJson(await createUser(groupId), path)).status).toBe(403);
});

it("returns the user's approval limit", async () => {
  const approver = await createUser(await createGroup(['purchaseorders.approve'], 750));

  expect((await getJson(approver, '/approvallimits/purchaseorders')).body.amount).toBe(750);
});

it('downloads the open documents, the items and the limits', async () => {
  const supervisor = await createUser('supervisor');
  const changedAt = '2020-01-01T00:00:00Z';
  const { itemnum } = await createItem();
  const requisition = await createRequisition(supervisor, { changedAt });
  const order = await createPurchaseOrder({ orderDate: '2020-01-01' });
  await createRequisition(supervisor, { changedAt, status: 'APPR' });
  await createRequisition(await createUser('clerk'), { status: 'draft' });
  await createPurchaseOrder({ orderDate: '2020-01-01', status: 'CLOSE' });

  expect(await getManifestIds(supervisor, 'purchasing')).toEqual(
    new Set([requisition.id, order.id, itemnum, 'requisitions', 'purchaseorders']),
  );
});
