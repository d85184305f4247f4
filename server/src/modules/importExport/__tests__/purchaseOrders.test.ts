import { beforeEach, expect, it } from 'vitest';

import { importCsv, selectSiteRows } from '../../../../test/cli.js';
import { createUser } from '../../../../test/factories.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';
import { purchaseOrders } from '../../../database/schema/purchasing.js';

const ORDER_FILE = ['PONUM,VENDOR,STATUS', 'PO-1,Acme,WAPPR'];

beforeEach(async () => {
  await importCsv('purchaseorders', ORDER_FILE);
});

it('totals the imported lines of an order', async () => {
  await importCsv('items', ['Item,Name', 'B-1,Bearing']);

  await importCsv('purchaseorderlines', [
    'PONUM,POLINENUM,ITEMNUM,ORDERQTY,UNITCOST',
    'PO-1,1,B-1,3,$10.10',
    'PO-1,2,B-1,1,5',
  ]);

  expect(await selectSiteRows(purchaseOrders)).toMatchObject([{ total: 35.3 }]);
});

it('does not undo an approval made in the app', async () => {
  const [order] = await selectSiteRows(purchaseOrders);
  await postSyncBatch(await createUser('supervisor'), [
    buildTransaction('purchaseOrder.changeStatus', {
      poId: order!.id,
      rowstamp: '1',
      status: 'APPR',
    }),
  ]);

  await importCsv('purchaseorders', ORDER_FILE);

  expect(await selectSiteRows(purchaseOrders)).toMatchObject([{ status: 'APPR' }]);
});
