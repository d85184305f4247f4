import { expect, it } from 'vitest';

import { createSite, createUser } from '../../../../test/factories.js';
import { buildCount, createBalance, createItem } from '../../../../test/inventory.js';
import { getReport } from '../../../../test/reports.js';
import { postSyncBatch } from '../../../../test/sync.js';

const period = '2021-01-01/2100-01-01';

it("values the site's stock in its currency, with a total of the rounded lines", async () => {
  const { siteId } = await createSite({ currency: 'EUR' });
  const { itemnum } = await createItem({ siteId, unitCost: 2.01 });
  await createBalance({ siteId, itemnum, bin: 'A-1', currentBal: 0.5 });
  await createBalance({ siteId, itemnum, bin: 'A-2', currentBal: 0.5 });
  await createBalance();

  const { text } = await getReport(await createUser('clerk', { siteId }), 'balances');

  expect(text).toContain('€2.01 €1.01 Total 2 lines €2.02');
});

it('lists the bins with a prefix in shelf order, whatever its case', async () => {
  for (const bin of ['X-10', 'X-2', 'Y-1']) await createBalance({ bin });

  const { text } = await getReport(await createUser('clerk'), 'balances', { binPrefix: 'x' });

  expect(text.match(/[XY]-\d+/g)).toEqual(['X-2', 'X-10']);
});

it('narrows the balances to low stock', async () => {
  await createBalance({ bin: 'X-1', currentBal: 0 });
  await createBalance({ bin: 'X-2', currentBal: 10 });

  const { text } = await getReport(await createUser('clerk'), 'balances', { lowStockOnly: 'true' });

  expect(text.match(/X-\d/g)).toEqual(['X-1']);
});

it('prints the size and the value of a variance', async () => {
  const clerk = await createUser('clerk');
  const { itemnum } = await createItem({ unitCost: 12.5 });
  await postSyncBatch(clerk, [buildCount(await createBalance({ itemnum, currentBal: 10 }), 8)]);

  const { text } = await getReport(clerk, 'countVariance', { period });

  expect(text).toContain('Flagged 10 8 -2 20% -$25.00 Total 1 count -$25.00');
});

it('narrows the counts to those that differ', async () => {
  const clerk = await createUser('clerk');
  await postSyncBatch(clerk, [
    buildCount(await createBalance({ bin: 'X-1', currentBal: 10 }), 10),
    buildCount(await createBalance({ bin: 'X-2', currentBal: 10 }), 9),
  ]);

  const { text } = await getReport(clerk, 'countVariance', { period, differencesOnly: 'true' });

  expect(text.match(/X-\d/g)).toEqual(['X-2']);
});
