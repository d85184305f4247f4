import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';

import type { workOrderReducers } from '../../domain/workOrders/reducers';
import type { ChangePresentations } from '../sync/presentationTypes';

export const workOrderPresentations: ChangePresentations<keyof typeof workOrderReducers> = {
  'workOrder.changeStatus': {
    icon: Timer,
    openRecord: (navigation, { woId }) => navigation.navigate('WorkOrderDetail', { woId }),
  },
  'labor.create': {
    icon: Clock,
    openRecord: (navigation, { woId }) =>
      navigation.navigate('WorkOrderDetail', { woId, tab: 'labor' }),
    openEditor: (navigation, { woId }, localId) =>
      navigation.navigate('LaborForm', { woId, localId }),
  },
};
