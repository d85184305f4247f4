import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import GitBranchPlus from 'lucide-react-native/icons/git-branch-plus';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Schemas } from '../../../api/types';
import { STATUS_APPEARANCES } from '../../../components/workOrders/StatusBadge';
import type { Tone } from '../../../constants/theme';

const EDIT = { kind: 'workOrder.update', name: 'edited', icon: Pencil } as const;

const ACTIVITIES = [
  EDIT,
  { kind: 'workOrder.create', name: 'followUpRaised', icon: GitBranchPlus },
  { kind: 'workOrder.reportFailure', name: 'failureReported', icon: Wrench },
  { kind: 'task.complete', name: 'taskDone', icon: Check },
  { kind: 'task.reopen', name: 'taskReopened', icon: Undo2 },
  { kind: 'note.create', name: 'noteAdded', icon: MessageSquare },
  { kind: 'labor.create', name: 'laborLogged', icon: Clock },
  { kind: 'labor.update', name: 'laborCorrected', icon: Clock },
  { kind: 'labor.delete', name: 'laborDeleted', icon: Clock },
  { kind: 'inventory.issue', name: 'materialIssued', icon: Package },
  { kind: 'inventory.return', name: 'materialReturned', icon: Package },
] as const;

interface ActivityDescription {
  title: string;
  icon: LucideIcon;
  tone?: Tone;
  detail?: string | null;
}

/** Describes a history entry in words. A kind from a newer server reads as an edit. */
export function describeActivity(
  { kind, status, memo }: Schemas['HistoryEntry'],
  t: TFunction,
): ActivityDescription {
  // A creation has a status in the new work order's history, and none in its parent's.
  if (status && kind === 'workOrder.create') {
    return { icon: Flag, title: t('workOrders.activity.reported') };
  }
  if (status) {
    return {
      ...STATUS_APPEARANCES[status],
      title: t(`workOrders.activity.status.${status}`),
      detail: memo,
    };
  }
  if (kind === 'workOrder.assign') {
    const title = memo
      ? t('workOrders.activity.assigned', { name: memo })
      : t('workOrders.activity.unassigned');
    return { icon: UserRound, title };
  }
  const { name, icon } = ACTIVITIES.find((activity) => activity.kind === kind) ?? EDIT;
  // `NotesCard` shows the text of a note.
  const detail = kind === 'note.create' ? null : memo;
  return { icon, title: t(`workOrders.activity.${name}`), detail };
}
