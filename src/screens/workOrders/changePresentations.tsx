import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import Wrench from 'lucide-react-native/icons/wrench';

import type { workOrderReducers } from '../../domain/workOrders/reducers';
import type { ChangePresentation, ChangePresentations } from '../sync/presentationTypes';
import type { WorkOrderTabKey } from './detail/types';

type WorkOrderKind = keyof typeof workOrderReducers;

function createTabOpener(tab: WorkOrderTabKey): ChangePresentation<WorkOrderKind>['openRecord'] {
  return (navigation, { woId }) => navigation.navigate('WorkOrderDetail', { woId, tab });
}

export const workOrderPresentations: ChangePresentations<WorkOrderKind> = {
  'workOrder.create': { icon: ClipboardPlus, openRecord: createTabOpener('main') },
  'workOrder.update': { icon: Pencil, openRecord: createTabOpener('main') },
  'workOrder.changeStatus': { icon: Timer, openRecord: createTabOpener('main') },
  'workOrder.reportFailure': { icon: Wrench, openRecord: createTabOpener('main') },
  'task.complete': { icon: ListChecks, openRecord: createTabOpener('tasks') },
  'task.reopen': { icon: ListChecks, openRecord: createTabOpener('tasks') },
  'note.create': { icon: MessageSquare, openRecord: createTabOpener('main') },
  'labor.create': {
    icon: Clock,
    openRecord: createTabOpener('labor'),
    openEditor: (navigation, { woId }, localId) =>
      navigation.navigate('LaborForm', { woId, localId }),
  },
  'labor.update': { icon: Clock, openRecord: createTabOpener('labor') },
  'labor.delete': { icon: Clock, openRecord: createTabOpener('labor') },
};
