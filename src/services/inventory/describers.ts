import { parseBalanceId } from '../../domain/inventory/keys';
import type { inventoryReducers } from '../../domain/inventory/reducers';
import type { ChangeDescribers, DescriptionContext } from '../sync/descriptionTypes';
import { describeWorkOrder } from '../workOrders/describeWorkOrder';

function describeItem(itemnum: string, { getRecord }: DescriptionContext): string {
  return getRecord('item', itemnum)?.description ?? itemnum;
}

export const inventoryDescribers: ChangeDescribers<keyof typeof inventoryReducers> = {
  'inventory.issue': ({ itemnum, qty, woId }, context) => ({
    title: context.t('inventory.changes.issue', { qty, item: describeItem(itemnum, context) }),
    subject: describeWorkOrder(woId, context),
  }),
  'inventory.return': ({ itemnum, qty, woId }, context) => ({
    title: context.t('inventory.changes.return', { qty, item: describeItem(itemnum, context) }),
    subject: describeWorkOrder(woId, context),
  }),
  'inventory.transfer': ({ itemnum, qty, fromBin, toBin }, context) => ({
    title: context.t('inventory.changes.transfer', { qty, item: describeItem(itemnum, context) }),
    subject: context.t('inventory.changes.fromBinToBin', { fromBin, toBin }),
  }),
  'inventory.count': ({ itemnum, qty, fromBin }, context) => ({
    title: context.t('inventory.changes.count', { qty, item: describeItem(itemnum, context) }),
    subject: context.t('inventory.binName', { bin: fromBin }),
  }),
  'inventory.reconcile': ({ balanceId = '' }, context) => {
    const { itemnum, bin } = parseBalanceId(balanceId);
    return {
      title: context.t('inventory.changes.reconcile', { item: describeItem(itemnum, context) }),
      subject: context.t('inventory.binName', { bin }),
    };
  },
};
