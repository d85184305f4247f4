import type { workOrderReducers } from '../../domain/workOrders/reducers';
import type { ChangeDescribers, DescriptionContext } from '../sync/descriptionTypes';

function describeWorkOrder(woId: string, { t, getRecord }: DescriptionContext): string {
  return getRecord('workOrder', woId)?.wonum ?? t('workOrderChanges.unknownWorkOrder');
}

export const workOrderDescribers: ChangeDescribers<keyof typeof workOrderReducers> = {
  'workOrder.changeStatus': ({ woId, status }, context) => ({
    title: context.t('workOrderChanges.changeStatus', {
      status: context.t(`workOrderStatus.${status}`),
    }),
    subject: describeWorkOrder(woId, context),
  }),
  'labor.create': ({ woId, hours }, context) => ({
    title: context.t('workOrderChanges.createLabor', { hours }),
    subject: describeWorkOrder(woId, context),
  }),
};
