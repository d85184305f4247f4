import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import Wrench from 'lucide-react-native/icons/wrench';

import type { SyncRecord } from '../../api/types';
import type { workOrderReducers } from '../../domain/workOrders/reducers';
import { isFinalStatus } from '../../domain/workOrders/statusRules';
import type { ChangePresentation, ChangePresentations } from '../sync/presentationTypes';
import { describeEditedField, describeStatusField } from './describeField';
import type { WorkOrderTabKey } from './detail/types';

type WorkOrderKind = keyof typeof workOrderReducers;
type EditorName = 'EditWorkOrder' | 'StatusForm' | 'FailureForm' | 'NoteForm' | 'LaborForm';

function createTabOpener(tab: WorkOrderTabKey): ChangePresentation<WorkOrderKind>['openRecord'] {
  return (navigation, { woId }) => navigation.navigate('WorkOrderDetail', { woId, tab });
}

function createEditorOpener(name: EditorName): ChangePresentation<WorkOrderKind>['openEditor'] {
  return (navigation, { woId }, localId) => navigation.navigate(name, { woId, localId });
}

function isChangeable(record: SyncRecord['data']): boolean {
  return 'tasks' in record && !isFinalStatus(record.status);
}

const TASK_PRESENTATION = { icon: ListChecks, openRecord: createTabOpener('tasks') };
const LABOR_PRESENTATION = { icon: Clock, openRecord: createTabOpener('labor') };

export const workOrderPresentations: ChangePresentations<WorkOrderKind> = {
  'workOrder.create': {
    icon: ClipboardPlus,
    openRecord: createTabOpener('main'),
    openEditor: (navigation, _payload, localId) =>
      navigation.navigate('WorkOrderForm', { localId }),
  },
  'workOrder.update': {
    icon: Pencil,
    openRecord: createTabOpener('main'),
    openEditor: createEditorOpener('EditWorkOrder'),
    canReapply: isChangeable,
    describeField: describeEditedField,
  },
  'workOrder.changeStatus': {
    icon: Timer,
    openRecord: createTabOpener('main'),
    openEditor: createEditorOpener('StatusForm'),
    canReapply: isChangeable,
    describeField: describeStatusField,
  },
  'workOrder.reportFailure': {
    icon: Wrench,
    openRecord: createTabOpener('main'),
    openEditor: createEditorOpener('FailureForm'),
  },
  'task.complete': TASK_PRESENTATION,
  'task.reopen': TASK_PRESENTATION,
  'note.create': {
    icon: MessageSquare,
    openRecord: createTabOpener('main'),
    openEditor: createEditorOpener('NoteForm'),
  },
  'labor.create': { ...LABOR_PRESENTATION, openEditor: createEditorOpener('LaborForm') },
  'labor.update': { ...LABOR_PRESENTATION, openEditor: createEditorOpener('LaborForm') },
  'labor.delete': LABOR_PRESENTATION,
};
