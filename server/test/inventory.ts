import { randomUUID } from 'node:crypto';

import {
  inventoryBalances,
  inventoryMovements,
  items,
  storerooms,
} from '../src/database/schema/inventory.js';
import { balanceSchema, movementSchema } from '../src/modules/inventory/schemas.js';
import { testSite } from './factories.js';
import { buildTransaction } from './sync.js';
import { database, getJson, type TestClient } from './testServer.js';

type TestBin = Record<'itemnum' | 'storeroom' | 'bin', string>;

export async function createItem(values: Partial<typeof items.$inferInsert> = {}) {
  const [item] = await database
    .insert(items)
    .values({
      siteId: testSite.siteId,
      itemnum: `BRG-${randomUUID().slice(0, 8)}`,
      description: 'Ball bearing',
      ...values,
    })
    .returning();
  return item!;
}

/** Creates a bin with an opening balance, and a new item unless `itemnum` is given. */
export async function createBalance({
  siteId = testSite.siteId,
  storeroom = 'CENTRAL',
  bin = 'A-1',
  currentBal = 10,
  ...values
}: Partial<TestBin & { siteId: string; currentBal: number }> = {}) {
  const itemnum = values.itemnum ?? (await createItem({ siteId })).itemnum;
  const balance = { siteId, itemnum, storeroom, bin };
  await database
    .insert(storerooms)
    .values({ siteId, storeroom, description: `${storeroom} store` })
    .onConflictDoNothing();
  await database.insert(inventoryBalances).values(balance);
  await database
    .insert(inventoryMovements)
    .values({ ...balance, type: 'opening', qty: currentBal, occurredAt: '2020-01-01T00:00:00Z' });
  return balance;
}

function buildSource({ itemnum, storeroom, bin }: TestBin) {
  return { itemnum, fromStoreroom: storeroom, fromBin: bin };
}

export function buildIssue(source: TestBin, workOrder: { id: string }, qty: unknown) {
  return buildTransaction('inventory.issue', { ...buildSource(source), qty, woId: workOrder.id });
}

export function buildReturn(issue: ReturnType<typeof buildIssue>, qty: number) {
  const { itemnum, woId, fromStoreroom: toStoreroom, fromBin: toBin } = issue.payload;
  return buildTransaction('inventory.return', {
    issueLocalId: issue.localId,
    itemnum,
    woId,
    qty,
    toStoreroom,
    toBin,
  });
}

export function buildTransfer(source: TestBin, destination: Omit<TestBin, 'itemnum'>, qty: number) {
  const { storeroom: toStoreroom, bin: toBin } = destination;
  return buildTransaction('inventory.transfer', {
    ...buildSource(source),
    qty,
    toStoreroom,
    toBin,
  });
}

export function buildCount(source: TestBin, qty: number) {
  return buildTransaction('inventory.count', { ...buildSource(source), qty });
}

export function buildReconciliation(count: { localId: string }) {
  return buildTransaction('inventory.reconcile', { countLocalId: count.localId });
}

/** Reads a balance through its route, and fails unless it matches the published schema. */
export async function getBalance(client: TestClient, { storeroom, bin, itemnum }: TestBin) {
  const id = encodeURIComponent(`${storeroom}|${bin}|${itemnum}`);
  return balanceSchema.strict().parse((await getJson(client, `/balances/${id}`)).body);
}

export async function getMovements(client: TestClient, query: Record<string, string>) {
  const { body } = await getJson(client, `/movements?${new URLSearchParams(query).toString()}`);
  return movementSchema.strict().array().parse(body.items);
}
