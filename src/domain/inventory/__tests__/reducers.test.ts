import {
  BEARING_SOURCE,
  buildCountChange,
  buildIssueChange,
  buildItem,
} from '../../../../dev/fakeServer/fixtures/inventory';
import { buildProfile } from '../../../../dev/fakeServer/fixtures/profile';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { createRecordLookup, createRecordMap } from '../../records/recordKeys';
import { reduceTransactions } from '../../transactions/reducers';
import type { Change } from '../../transactions/types';

const BALANCE_ID = 'CENTRAL|A-03-2|BRG-6205';
const workOrder = buildWorkOrder();
const reconcileFirstChange: Change = {
  kind: 'inventory.reconcile',
  payload: { countLocalId: 'change-0', balanceId: BALANCE_ID },
};

/** Applies `changes` to a bin of 10. `hours` dates them, and defaults to their indexes. */
function applyChanges(changes: Change[], hours: number[] = []) {
  const transactions = changes.map((change, index) => ({
    ...change,
    localId: `change-${index}`,
    createdAt: new Date(Date.UTC(2027, 0, 5, hours[index] ?? index)).toISOString(),
  }));
  const serverCopies = createRecordMap([
    { type: 'item', data: buildItem() },
    { type: 'workOrder', data: workOrder },
  ]);
  return createRecordLookup(
    reduceTransactions(transactions, { author: buildProfile(), serverCopies }),
  );
}

it.each([
  [5, 'inStock'],
  [6, 'low'],
  [10, 'out'],
])('an issue of %d gives the item the stock status %s', (qty, expectedStatus) => {
  const getRecord = applyChanges([buildIssueChange(workOrder.id, qty)]);

  expect(getRecord('item', 'BRG-6205')?.stockStatus).toBe(expectedStatus);
});

it('issues of 0.1 and 0.2 leave exactly 9.7', () => {
  const getRecord = applyChanges([
    buildIssueChange(workOrder.id, 0.1),
    buildIssueChange(workOrder.id, 0.2),
  ]);

  expect(getRecord('balance', BALANCE_ID)?.currentBal).toBe(9.7);
});

describe('a return of 2 from an issue of 5', () => {
  const payload = {
    issueLocalId: 'change-0',
    itemnum: 'BRG-6205',
    qty: 2,
    toStoreroom: 'CENTRAL',
    toBin: 'A-03-2',
    woId: workOrder.id,
  };
  const changes: Change[] = [
    buildIssueChange(workOrder.id, 5),
    { kind: 'inventory.return', payload },
  ];

  it('leaves 3 returnable in the ledger', () => {
    const getRecord = applyChanges(changes);

    expect(getRecord('movement', 'change-0:0')?.returnableQty).toBe(3);
  });

  it('shows on the material of the work order', () => {
    const getRecord = applyChanges(changes);

    expect(getRecord('workOrder', workOrder.id)?.materials).toMatchObject([
      { qty: 5, returnedQty: 2 },
    ]);
  });
});

it('a transfer to a new bin adds that bin in shelf order', () => {
  const payload = { ...BEARING_SOURCE, qty: 4, toStoreroom: 'CENTRAL', toBin: 'A-2' };

  const getRecord = applyChanges([{ kind: 'inventory.transfer', payload }]);

  expect(getRecord('item', 'BRG-6205')?.balances).toMatchObject([
    { bin: 'A-2', currentBal: 4 },
    { bin: 'A-03-2', currentBal: 6 },
  ]);
});

it('an older count does not replace a newer one', () => {
  const getRecord = applyChanges([buildCountChange(9), buildCountChange(4)], [11, 9]);

  expect(getRecord('balance', BALANCE_ID)?.physicalCount).toBe(9);
});

it('an issue dated before a count changes its variance', () => {
  const getRecord = applyChanges([buildCountChange(8), buildIssueChange(workOrder.id, 2)], [9, 8]);

  expect(getRecord('balance', BALANCE_ID)).toMatchObject({ variance: 0, countStatus: 'matches' });
});

it('reconciling after a count of 8 and an issue of 3 gives 5', () => {
  const getRecord = applyChanges([
    buildCountChange(8),
    buildIssueChange(workOrder.id, 3),
    reconcileFirstChange,
  ]);

  expect(getRecord('balance', BALANCE_ID)?.currentBal).toBe(5);
});

it('an issue dated before a reconciled count is offset', () => {
  const getRecord = applyChanges(
    [buildCountChange(8), reconcileFirstChange, buildIssueChange(workOrder.id, 2)],
    [9, 10, 8],
  );

  expect(getRecord('balance', BALANCE_ID)?.currentBal).toBe(8);
  expect(getRecord('movement', 'change-2:1')).toMatchObject({ type: 'offset', qty: 2 });
});
