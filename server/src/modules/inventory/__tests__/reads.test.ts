import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { createSite, createUser, createWorkOrder } from '../../../../test/factories.js';
import { buildCount, createBalance, createItem } from '../../../../test/inventory.js';
import { postSyncBatch } from '../../../../test/sync.js';
import { database, getJson, type TestClient } from '../../../../test/testServer.js';
import { getWorkOrder } from '../../../../test/workOrders.js';
import { items, plannedMaterials } from '../../../database/schema/inventory.js';
import { itemSchema } from '../schemas.js';

let clerk: TestClient;

beforeEach(async () => {
  clerk = await createUser('clerk');
});

async function listValues(path: string, field: string) {
  const { body } = await getJson(clerk, path);
  return body.items.map((row: Record<string, unknown>) => row[field]);
}

async function listManifestIds(client: TestClient, path: string, type: string) {
  const entries: { type: string; id: string }[] = (await getJson(client, path)).body.manifest;
  return entries
    .filter((entry) => entry.type === type)
    .map(({ id }) => id)
    .sort();
}

async function createWorkOrderWithPlannedItem() {
  const technician = await createUser('technician');
  const workOrder = await createWorkOrder({ assignedTo: technician.username });
  const { siteId, itemnum } = await createItem();
  await database.insert(plannedMaterials).values({ woId: workOrder.id, siteId, itemnum, qty: 2 });
  return { technician, workOrder, itemnum };
}

describe('items', () => {
  it.each([
    ['inStock', 5],
    ['low', 4],
    ['out', 0],
  ])('with a reorder point of 4 are listed as %s at %d', async (stockStatus, expectedBal) => {
    for (const currentBal of [5, 4, 0]) {
      await createBalance({ itemnum: (await createItem({ reorderPoint: 4 })).itemnum, currentBal });
    }

    expect(await listValues(`/items?stockStatus=${stockStatus}`, 'totalBal')).toEqual([
      expectedBal,
    ]);
  });

  it.each(['v-BELT', 'blt-', '4006381'])('are found by the search "%s"', async (search) => {
    await createItem({ itemnum: 'BLT-B52', description: 'V-belt B52', barcode: '4006381333931' });
    await createItem();

    expect(await listValues(`/items?search=${search}`, 'itemnum')).toEqual(['BLT-B52']);
  });

  it('have their balances, whatever characters their number holds', async () => {
    const { itemnum } = await createItem({ itemnum: 'PIPE 1/2"|50%' });
    await createBalance({ itemnum, currentBal: 3 });
    await createBalance({ itemnum, storeroom: 'SHOP', currentBal: 4 });

    const { body } = await getJson(clerk, `/items/${encodeURIComponent(itemnum)}`);

    expect(itemSchema.strict().parse(body)).toMatchObject({
      totalBal: 7,
      balances: [
        { storeroom: 'CENTRAL', currentBal: 3 },
        { storeroom: 'SHOP', currentBal: 4 },
      ],
    });
  });

  it('of another site are not found', async () => {
    const { itemnum } = await createItem({ siteId: (await createSite()).siteId });

    expect((await getJson(clerk, `/items/${itemnum}`)).status).toBe(404);
  });

  it('renew the work orders that plan them when their description changes', async () => {
    const { technician, workOrder, itemnum } = await createWorkOrderWithPlannedItem();
    const before = await getWorkOrder(technician, workOrder);

    await database
      .update(items)
      .set({ description: 'Sealed bearing' })
      .where(eq(items.itemnum, itemnum));

    const after = await getWorkOrder(technician, workOrder);
    expect(after.plannedMaterials).toMatchObject([{ description: 'Sealed bearing', qty: 2 }]);
    expect(after.recordVersion).not.toBe(before.recordVersion);
  });
});

describe('balances', () => {
  it('page in shelf order', async () => {
    for (const bin of ['B-1', 'A-10', 'A-02', 'A-9']) await createBalance({ bin });

    const { body: firstPage } = await getJson(clerk, '/balances?limit=1');

    expect(firstPage).toMatchObject({ totalCount: 4, items: [{ shelfKey: 'A-000002' }] });
    expect(await listValues(`/balances?cursor=${firstPage.nextCursor}`, 'bin')).toEqual([
      'A-9',
      'A-10',
      'B-1',
    ]);
  });

  it.each([
    ['countedSince', ['NEW']],
    ['uncountedSince', ['NEVER', 'OLD']],
  ])('are filtered by %s', async (parameter, expectedBins) => {
    await createBalance({ bin: 'NEVER' });
    await postSyncBatch(clerk, [
      { ...buildCount(await createBalance({ bin: 'OLD' }), 1), createdAt: '2023-01-01T00:00:00Z' },
      buildCount(await createBalance({ bin: 'NEW' }), 1),
    ]);

    expect(await listValues(`/balances?${parameter}=2024-01-01T00:00:00Z`, 'bin')).toEqual(
      expectedBins,
    );
  });
});

describe.each(['/items', '/balances', '/movements', '/storerooms'])('GET %s', (path) => {
  it('is forbidden to an auditor', async () => {
    expect((await getJson(await createUser('auditor'), path)).status).toBe(403);
  });

  it('omits the records of another site', async () => {
    await createBalance({ siteId: (await createSite()).siteId });

    expect(await listValues(path, 'id')).toEqual([]);
  });
});

describe('the storerooms data set', () => {
  it('offers each storeroom as a partition', async () => {
    await createBalance({ storeroom: 'SHOP' });

    expect(await listValues('/offline', 'partitions')).toContainEqual([
      { key: 'SHOP', label: 'SHOP store' },
    ]);
  });

  it.each([
    ['', ['EAST', 'NORTH', 'WEST']],
    ['?partition=WEST', ['WEST']],
    ['?partition=WEST&partition=EAST', ['EAST', 'WEST']],
  ])('with the query "%s" holds the stock of %o', async (query, expectedCodes) => {
    for (const code of ['EAST', 'NORTH', 'WEST']) {
      await createItem({ itemnum: code });
      await createBalance({ itemnum: code, storeroom: code });
    }
    const path = `/offline/storerooms${query}`;

    expect(await listManifestIds(clerk, path, 'item')).toEqual(expectedCodes);
    expect(await listManifestIds(clerk, path, 'balance')).toHaveLength(expectedCodes.length);
  });

  it('gives a clerk the summaries of open work orders', async () => {
    const { id } = await createWorkOrder({ status: 'INPRG' });
    await createWorkOrder({ status: 'CLOSE' });

    expect(await listManifestIds(clerk, '/offline/storerooms', 'workOrderSummary')).toEqual([id]);
  });
});

it('includes the planned items of a technician in the workorders data set', async () => {
  const { technician, itemnum } = await createWorkOrderWithPlannedItem();
  await createItem();

  expect(await listManifestIds(technician, '/offline/workorders', 'item')).toEqual([itemnum]);
});

it('gives a clerk the summary of a work order without its details', async () => {
  const { id, wonum } = await createWorkOrder({ longDescription: 'Confidential' });

  const { body } = await getJson(clerk, `/workorders/${id}/summary`);

  expect(body.wonum).toBe(wonum);
  expect(body).not.toHaveProperty('longDescription');
});
