import { compact } from 'es-toolkit';

import { getSource, isSameBin } from '../../src/domain/inventory/bins';
import type { BinAddress } from '../../src/domain/inventory/types';
import { hasOpenCount } from '../../src/domain/inventory/variance';
import type { PayloadOf } from '../../src/domain/transactions/types';
import { canReportActuals } from '../../src/domain/workOrders/statusRules';
import type { GeneratorContext, PayloadGenerators } from './context';

const QUANTITIES = [0.1, 0.2, 1, 3, 4];
const BINS: BinAddress[] = [
  { storeroom: 'MAIN', bin: 'A-2' },
  { storeroom: 'MAIN', bin: 'A-10' },
  { storeroom: 'VAN', bin: 'B-1' },
];

/** Chooses a bin, and a quantity that the device shows as available in it. */
async function chooseWithdrawal({
  choose,
  chooseRecord,
}: GeneratorContext): Promise<Omit<PayloadOf<'inventory.issue'>, 'woId'>> {
  const { itemnum, balances } = await chooseRecord('item');
  const { storeroom, bin, currentBal } = choose(balances);
  const qty = choose(
    [...QUANTITIES, currentBal].filter((value) => value > 0 && value <= currentBal),
  );
  return { itemnum, qty, fromStoreroom: storeroom, fromBin: bin };
}

export const inventoryGenerators: PayloadGenerators<'inventory'> = {
  'inventory.issue': {
    grant: 'inventory.issue',
    async generatePayload(context) {
      const { grants } = context.services.sessionStore.getState().profile;
      const { id: woId } = await context.chooseRecord(
        grants.includes('workorders.read') ? 'workOrder' : 'workOrderSummary',
        ({ status }) => canReportActuals(status),
      );
      return { ...(await chooseWithdrawal(context)), woId };
    },
  },
  'inventory.return': {
    grant: 'inventory.return',
    async generatePayload({ choose, chooseRecord }) {
      const issue = await chooseRecord('movement', ({ returnableQty }) => returnableQty > 0);
      const { storeroom, bin } = choose([issue, ...BINS]);
      return {
        issueLocalId: issue.localId,
        itemnum: issue.itemnum,
        woId: choose(compact([issue.woId])),
        qty: Math.min(choose(QUANTITIES), issue.returnableQty),
        toStoreroom: storeroom,
        toBin: bin,
      };
    },
  },
  'inventory.transfer': {
    grant: 'inventory.transfer',
    async generatePayload(context) {
      const withdrawal = await chooseWithdrawal(context);
      const { storeroom, bin } = context.choose(
        BINS.filter((address) => !isSameBin(address, getSource(withdrawal))),
      );
      return { ...withdrawal, toStoreroom: storeroom, toBin: bin };
    },
  },
  'inventory.count': {
    grant: 'inventory.count',
    async generatePayload({ choose, chooseRecord }) {
      const { itemnum, storeroom, bin, currentBal } = await chooseRecord('balance');
      const qty = choose([0, 4.5, 9, 11, Math.max(currentBal, 0)]);
      return { itemnum, qty, fromStoreroom: storeroom, fromBin: bin };
    },
  },
  'inventory.reconcile': {
    grant: 'inventory.reconcile',
    async generatePayload({ choose, chooseRecord }) {
      const { id: balanceId, countLocalId } = await chooseRecord('balance', hasOpenCount);
      return { balanceId, countLocalId: choose(compact([countLocalId])) };
    },
  },
};
