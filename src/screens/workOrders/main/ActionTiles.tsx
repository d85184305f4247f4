import { compact } from 'es-toolkit';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import GitBranchPlus from 'lucide-react-native/icons/git-branch-plus';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ActionTile } from '../../../components/ActionTile';
import { Grid } from '../../../components/layout/Grid';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useProfile } from '../../../hooks/useProfile';
import type { WorkOrderProps } from '../detail/types';
import { useWorkOrderPermissions } from '../detail/useWorkOrderPermissions';

/** The narrowest window, at the default text size, where four labels fit in a row. */
const FOUR_COLUMN_MIN_WIDTH = 360;

export function ActionTiles({ workOrder }: WorkOrderProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { grants } = useProfile();
  const { canEdit, canReport } = useWorkOrderPermissions(workOrder);
  const woId = workOrder.id;

  const actions = compact([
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
    canEdit && {
      icon: Pencil,
      label: t('workOrders.actions.edit'),
      onPress: () => navigation.navigate('EditWorkOrder', { woId }),
    },
  ]);
  if (actions.length === 0) return null;

  return (
    <Grid columnCount={width / fontScale < FOUR_COLUMN_MIN_WIDTH ? 3 : 4}>
      {actions.map((action) => (
        <ActionTile key={action.label} {...action} />
      ))}
    </Grid>
  );
}
