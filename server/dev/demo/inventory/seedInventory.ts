import { and, eq } from 'drizzle-orm';
import { invariant, omit, round, sumBy } from 'es-toolkit';

import { insertRows } from '../../../src/database/queries.js';
import {
  inventoryBalances,
  inventoryCounts,
  inventoryMovements,
  items,
  plannedMaterials,
  storerooms,
} from '../../../src/database/schema/inventory.js';
import { workOrders } from '../../../src/database/schema/workOrders.js';
import { getDemoInstant, MAIN_SITE, type DemoContext } from '../demoContext.js';
import { createDemoId, type Random } from '../random.js';
import { DEMO_ITEMS, DEMO_STOREROOMS } from './catalog.js';
import { MATERIAL_PLANS } from './materialPlans.js';

type MovementRow = typeof inventoryMovements.$inferInsert;
type Bin = Pick<MovementRow, 'siteId' | 'itemnum' | 'storeroom' | 'bin'>;

const { siteId } = MAIN_SITE;
const OPENING_DAY_OFFSET = -400;

/** The balances that tests, docs and the work orders that wait on parts rely on. */
const FIXED_BALANCES: Record<string, number> = {
  'BRG-6205': 10,
  'BLT-A38': 22,
  'BLT-A42': 8,
  'BLT-B52': 24,
  'SEAL-45': 3,
  'SLV-45': 2,
  'ORG-226': 48,
  'BRG-6309': 3,
  'DIA-120': 0,
  'LIP-60': 0,
  'FUS-30': 14,
  'GLD-M20': 32,
  'REL-24': 9,
};

/** Items that are also kept in a second storeroom. */
const SECOND_BINS = [
  { siteId, itemnum: 'GRS-EP2', storeroom: 'CENTRAL', bin: 'D-09-1', qty: 8 },
  { siteId, itemnum: 'BRG-6206', storeroom: 'ELECTRICAL', bin: 'E-13-1', qty: 2 },
  { siteId, itemnum: 'BLT-B52', storeroom: 'ELECTRICAL', bin: 'E-13-2', qty: 4 },
];

const OPEN_COUNTS = [
  { itemnum: 'FUS-30', qty: 11, variance: -3 },
  { itemnum: 'REL-24', qty: 11, variance: 2 },
  { itemnum: 'GLD-M20', qty: 31, variance: -1 },
];

function getMainBin(itemnum: string): Bin {
  const item = DEMO_ITEMS.find((candidate) => candidate.itemnum === itemnum);
  invariant(item, `DEMO_ITEMS has no itemnum ${itemnum}`);
  return { siteId, itemnum, storeroom: item.storeroom, bin: item.bin };
}

function pickBalance(reorderPoint: number, random: Random): number {
  const fraction = random.getFraction();
  if (fraction < 0.015) return 0;
  if (fraction < 0.07) return random.getInteger(1, reorderPoint);
  return random.getInteger(reorderPoint + 1, reorderPoint * 4);
}

/** Plans the materials of every work order, and returns the issues of the finished ones. */
async function seedPlannedMaterials({ database }: DemoContext): Promise<MovementRow[]> {
  const workOrderRows = await database
    .select()
    .from(workOrders)
    .where(eq(workOrders.siteId, siteId))
    .orderBy(workOrders.wonum);
  const lines = workOrderRows.flatMap((workOrder) =>
    Object.entries(MATERIAL_PLANS[workOrder.description] ?? {}).map(([itemnum, qty]) => ({
      workOrder,
      itemnum,
      qty,
    })),
  );
  await insertRows(
    database,
    plannedMaterials,
    lines.map(({ workOrder, itemnum, qty }) => ({ woId: workOrder.id, siteId, itemnum, qty })),
  );
  return lines.flatMap(({ workOrder, itemnum, qty }): MovementRow[] => {
    if (!workOrder.finishedAt) return [];
    const localId = createDemoId(`issue/${workOrder.wonum}/${itemnum}`);
    const event = {
      localId,
      occurredAt: workOrder.finishedAt,
      enteredBy: workOrder.assignedTo,
      woId: workOrder.id,
    };
    return [{ ...getMainBin(itemnum), ...event, type: 'issue', qty: -qty }];
  });
}

async function seedOpenCounts({ database }: DemoContext): Promise<void> {
  for (const { itemnum, qty, variance } of OPEN_COUNTS) {
    const localId = createDemoId(`count/${itemnum}`);
    const event = { countedAt: getDemoInstant(-1, 15), countedBy: 'chris' };
    await database
      .insert(inventoryCounts)
      .values({ ...getMainBin(itemnum), ...event, localId, qty });
    await database
      .update(inventoryBalances)
      .set({ ...event, countLocalId: localId, physicalCount: qty, variance })
      .where(and(eq(inventoryBalances.siteId, siteId), eq(inventoryBalances.itemnum, itemnum)));
  }
}

export async function seedInventory(context: DemoContext): Promise<void> {
  const { database, random } = context;
  await insertRows(
    database,
    storerooms,
    DEMO_STOREROOMS.map((storeroom) => ({ ...storeroom, siteId })),
  );
  await insertRows(
    database,
    items,
    DEMO_ITEMS.map((item) => ({ ...omit(item, ['storeroom', 'bin']), siteId })),
  );
  const issues = await seedPlannedMaterials(context);

  const mainBins = DEMO_ITEMS.map(({ itemnum, reorderPoint }) => {
    const currentBal = FIXED_BALANCES[itemnum] ?? pickBalance(reorderPoint, random);
    const issuedQty = sumBy(issues, (issue) => (issue.itemnum === itemnum ? -issue.qty : 0));
    return { ...getMainBin(itemnum), qty: round(currentBal + issuedQty, 2) };
  });
  const openingStock = [...mainBins, ...SECOND_BINS];
  const openingMovements = openingStock
    .filter(({ qty }) => qty > 0)
    .map((stock): MovementRow => ({
      ...stock,
      localId: createDemoId(`opening/${stock.bin}`),
      type: 'opening',
      occurredAt: getDemoInstant(OPENING_DAY_OFFSET, 8),
    }));
  await insertRows(
    database,
    inventoryBalances,
    openingStock.map((stock) => omit(stock, ['qty'])),
  );
  await insertRows(database, inventoryMovements, [...openingMovements, ...issues]);
  await seedOpenCounts(context);
}
