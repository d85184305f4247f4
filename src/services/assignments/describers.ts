import { getPersonName } from '../../domain/assignments/reducers';
import type { ChangeDescribers } from '../sync/descriptionTypes';
import { describeWorkOrder } from '../workOrders/describeWorkOrder';

export const assignmentDescribers: ChangeDescribers<'workOrder.assign'> = {
  'workOrder.assign': ({ woId, assignedTo }, context) => ({
    title: assignedTo
      ? context.t('assignments.assignTo', { name: getPersonName(assignedTo, context.getRecord) })
      : context.t('assignments.unassign'),
    subject: describeWorkOrder(woId, context),
  }),
};
