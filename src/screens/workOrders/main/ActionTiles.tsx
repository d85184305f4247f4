import { compact } from 'es-toolkit/array/compact';
import Camera from 'lucide-react-native/icons/camera';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Gauge from 'lucide-react-native/icons/gauge';
import GitBranchPlus from 'lucide-react-native/icons/git-branch-plus';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ActionTile } from '../../../components/ActionTile';
import { Grid } from '../../../components/layout/Grid';
import { canReportActuals } from '../../../domain/workOrders/statusRules';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCapture } from '../../../hooks/useCapture';
import { useProfile } from '../../../hooks/useProfile';
import { getAttachmentOwner } from '../detail/getAttachmentOwner';
import type { WorkOrderTabProps } from '../detail/types';
import { useWorkOrderPermissions } from '../detail/useWorkOrderPermissions';

/** The narrowest window, at the default text size, where four labels fit in a row. */
const FOUR_COLUMN_MIN_WIDTH = 360;

export function ActionTiles({ workOrder, onSelectTab }: WorkOrderTabProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { grants } = useProfile();
  const { canEdit, canReport } = useWorkOrderPermissions(workOrder);
  const { takePhotos, captureSignature } = useCapture(getAttachmentOwner(workOrder));
  const { id: woId, status, assetnum } = workOrder;
  const canIssue = grants.includes('inventory.issue') && canReportActuals(status);
  const canTakeReading = grants.includes('assets.recordReading') && canReport && assetnum !== null;

  const actions = compact([
    canEdit && { icon: Camera, label: t('workOrders.actions.photo'), onPress: takePhotos },
    canIssue && {
      icon: Package,
      label: t('workOrders.actions.material'),
      onPress: () => navigation.navigate('IssueForm', { woId }),
    },
    canEdit && { icon: Signature, label: t('workOrders.actions.sign'), onPress: captureSignature },
    grants.includes('workorders.create') && {
      icon: GitBranchPlus,
      label: t('workOrders.actions.followUp'),
      onPress: () => navigation.navigate('WorkOrderForm', { parentWoId: woId }),
    },
    canReport && {
      icon: ClockPlus,
      label: t('workOrders.labor.add'),
      onPress: () => navigation.navigate('LaborForm', { woId }),
    },
    canEdit && {
      icon: MessageSquarePlus,
      label: t('workOrders.note.add'),
      onPress: () => navigation.navigate('NoteForm', { woId }),
    },
    canTakeReading && {
      icon: Gauge,
      label: t('workOrders.actions.reading'),
      onPress: () => onSelectTab('meters'),
    },
    canEdit && {
      icon: Pencil,
      label: t('workOrders.actions.edit'),
      onPress: () => navigation.navigate('EditWorkOrder', { woId }),
    },
  ]);
  if (actions.length === 0) return null;

  // Five tiles form rows of three and two, not four and one.
  const rowCount = Math.ceil(actions.length / (width / fontScale < FOUR_COLUMN_MIN_WIDTH ? 3 : 4));
  return (
    <Grid columnCount={Math.ceil(actions.length / rowCount)}>
      {actions.map((action) => (
        <ActionTile key={action.label} {...action} />
      ))}
    </Grid>
  );
}
