import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createUser } from '../../../../test/factories.js';
import { createBalance, getMovements } from '../../../../test/inventory.js';
import { database, getJson } from '../../../../test/testServer.js';
import { inventoryBalances, inventoryMovements } from '../../../database/schema/inventory.js';

const CHECK_VIOLATION = { cause: { code: '23514' } };

it.each([
  'update inventory_balances set current_bal = 99',
  'update items set total_bal = 99',
  'update inventory_movements set qty = 99',
  'delete from inventory_movements',
])('the database refuses "%s"', async (statement) => {
  await createBalance();

  await expect(database.execute(sql.raw(statement))).rejects.toMatchObject(CHECK_VIOLATION);
});

it('the database posts the balance of a new bin to the ledger', async () => {
  const balance = await createBalance();

  await database.insert(inventoryBalances).values({ ...balance, bin: 'B-1', currentBal: 5 });

  const [movement] = await getMovements(await createUser('clerk'), { itemnum: balance.itemnum });
  expect(movement).toMatchObject({ bin: 'B-1', type: 'opening', qty: 5 });
});

it("the database adds each new bin of one statement to its item's total once", async () => {
  const balance = await createBalance({ currentBal: 10 });

  await database.insert(inventoryBalances).values([
    { ...balance, bin: 'B-1', currentBal: 5 },
    { ...balance, bin: 'B-2', currentBal: 2 },
  ]);

  const { body } = await getJson(await createUser('clerk'), `/items/${balance.itemnum}`);
  expect(body).toMatchObject({
    totalBal: 17,
    balances: [{ currentBal: 10 }, { currentBal: 5 }, { currentBal: 2 }],
  });
});

it('the database renews the recordVersion of an item that gets an empty bin', async () => {
  const balance = await createBalance();
  const clerk = await createUser('clerk');
  const before = await getJson(clerk, `/items/${balance.itemnum}`);

  await database.insert(inventoryBalances).values({ ...balance, bin: 'B-1' });

  const after = await getJson(clerk, `/items/${balance.itemnum}`);
  expect(after.body.recordVersion).not.toBe(before.body.recordVersion);
});

it('the database refuses a movement that takes more than the balance', async () => {
  const balance = await createBalance({ currentBal: 10 });

  const insert = database
    .insert(inventoryMovements)
    .values({ ...balance, type: 'transfer', qty: -11 });

  await expect(insert).rejects.toMatchObject(CHECK_VIOLATION);
});
