import { expect, it } from 'vitest';

import { createUser } from '../../../../test/factories.js';
import { createBalance } from '../../../../test/inventory.js';
import { database, getJson } from '../../../../test/testServer.js';
import { inventoryMovements } from '../../../database/schema/inventory.js';

it('refuses a movement above the balance even if a later one of its statement covers it', async () => {
  const balance = await createBalance({ currentBal: 10 });

  const insert = database.insert(inventoryMovements).values([
    { ...balance, type: 'transfer', qty: -11 },
    { ...balance, type: 'transfer', qty: 5 },
  ]);

  await expect(insert).rejects.toMatchObject({ cause: { code: '23514' } });
});

it('accepts a movement that an earlier one of its statement covers', async () => {
  const balance = await createBalance({ currentBal: 10 });

  await database.insert(inventoryMovements).values([
    { ...balance, type: 'transfer', qty: 5 },
    { ...balance, type: 'transfer', qty: -11 },
  ]);

  const { body } = await getJson(await createUser('clerk'), `/items/${balance.itemnum}`);
  expect(body.balances).toMatchObject([{ currentBal: 4 }]);
});
