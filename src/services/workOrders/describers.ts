import { isPositionChange } from '../../domain/map/coordinates';
import type { PayloadOf } from '../../domain/transactions/types';
import type { workOrderReducers } from '../../domain/workOrders/reducers';
import type {
  ChangeDescribers,
  ChangeDescription,
  DescriptionContext,
} from '../sync/descriptionTypes';
import { describeWorkOrder } from './describeWorkOrder';

/** Returns a describer whose subject is the number of the payload's work order. */
function createDescriber<Payload extends { woId: string }>(
  getTitle: (payload: Payload, context: DescriptionContext) => string,
): (payload: Payload, context: DescriptionContext) => ChangeDescription {
  return (payload, context) => ({
    title: getTitle(payload, context),
    subject: describeWorkOrder(payload.woId, context),
  });
}

function describeTask(
  { woId, taskId }: PayloadOf<'task.complete'>,
  { t, getRecord }: DescriptionContext,
): { task: string } {
  const task = getRecord('workOrder', woId)?.tasks.find((other) => other.taskId === taskId);
  return { task: task?.description ?? t('workOrderChanges.unknownTask') };
}

export const workOrderDescribers: ChangeDescribers<keyof typeof workOrderReducers> = {
  'workOrder.create': createDescriber(({ description, parentWoId }, { t }) =>
    t(parentWoId ? 'workOrderChanges.createFollowUp' : 'workOrderChanges.create', { description }),
  ),
  'workOrder.update': createDescriber(({ changedFields }, { t }) =>
    t(isPositionChange(changedFields) ? 'workOrderChanges.setPosition' : 'workOrderChanges.update'),
  ),
  'workOrder.changeStatus': createDescriber(({ status }, { t }) =>
    t('workOrderChanges.changeStatus', { status: t(`workOrderStatus.${status}`) }),
  ),
  'workOrder.reportFailure': createDescriber((_, { t }) => t('workOrderChanges.reportFailure')),
  'task.complete': createDescriber((payload, context) =>
    context.t('workOrderChanges.completeTask', describeTask(payload, context)),
  ),
  'task.reopen': createDescriber((payload, context) =>
    context.t('workOrderChanges.reopenTask', describeTask(payload, context)),
  ),
  'note.create': createDescriber((_, { t }) => t('workOrderChanges.createNote')),
  'labor.create': createDescriber(({ hours }, { t }) =>
    t('workOrderChanges.createLabor', { hours }),
  ),
  'labor.update': createDescriber(({ hours }, { t }) =>
    t('workOrderChanges.updateLabor', { hours }),
  ),
  'labor.delete': createDescriber((_, { t }) => t('workOrderChanges.deleteLabor')),
};
