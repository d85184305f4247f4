import { getPersonName } from '../../domain/assignments/reducers';
import type { ChangeDescribers } from '../sync/descriptionTypes';

export const assignmentDescribers: ChangeDescribers<'workOrder.assign'> = {
  'workOrder.assign': ({ woId, assignedTo }, { t, getRecord }) => ({
    title: assignedTo
      ? t('assignments.assignTo', { name: getPersonName(assignedTo, getRecord) })
      : t('assignments.unassign'),
    subject: getRecord('workOrder', woId)?.wonum ?? t('workOrderChanges.unknownWorkOrder'),
  }),
};
