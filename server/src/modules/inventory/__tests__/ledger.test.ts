import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createBalance } from '../../../../test/inventory.js';
import { database } from '../../../../test/testServer.js';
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

it('the database refuses a new balance that no movement backs', async () => {
  const balance = await createBalance();

  const insert = database
    .insert(inventoryBalances)
    .values({ ...balance, bin: 'B-1', currentBal: 5 });

  await expect(insert).rejects.toMatchObject(CHECK_VIOLATION);
});

it('the database refuses a movement that takes more than the balance', async () => {
  const balance = await createBalance({ currentBal: 10 });

  const insert = database
    .insert(inventoryMovements)
    .values({ ...balance, type: 'transfer', qty: -11 });

  await expect(insert).rejects.toMatchObject(CHECK_VIOLATION);
});
