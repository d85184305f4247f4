import UserPlus from 'lucide-react-native/icons/user-plus';

import { getPersonName } from '../../domain/assignments/reducers';
import { OPEN_STATUSES } from '../../domain/workOrders/statusRules';
import type { ChangePresentations } from '../sync/presentationTypes';

export const assignmentPresentations: ChangePresentations<'workOrder.assign'> = {
  'workOrder.assign': {
    icon: UserPlus,
    openRecord: (navigation, { woId }) => navigation.navigate('WorkOrderDetail', { woId }),
    openEditor: (navigation, { woId }, localId) =>
      navigation.navigate('AssignmentForm', { woId, localId }),
    canReapply: (workOrder) =>
      'status' in workOrder && OPEN_STATUSES.some((status) => status === workOrder.status),
    describeField(field, value, { t, getRecord, formatter }) {
      const isSet = typeof value === 'string';
      return field === 'assignedTo'
        ? {
            label: t('assignments.fields.assignedTo'),
            content: isSet ? getPersonName(value, getRecord) : t('assignments.fields.nobody'),
          }
        : {
            label: t('assignments.fields.scheduledDate'),
            content: isSet ? formatter.formatDay(value) : t('assignments.person.unscheduled'),
          };
    },
  },
};
