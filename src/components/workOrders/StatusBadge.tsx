import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Package from 'lucide-react-native/icons/package';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderStatus } from '../../api/types';
import type { Tone } from '../../constants/theme';
import { Badge } from '../Badge';

export const STATUS_APPEARANCES: Record<WorkOrderStatus, { icon: LucideIcon; tone: Tone }> = {
  WAPPR: { icon: Hourglass, tone: 'neutral' },
  APPR: { icon: Check, tone: 'approved' },
  WMATL: { icon: Package, tone: 'warning' },
  INPRG: { icon: Timer, tone: 'info' },
  COMP: { icon: CircleCheck, tone: 'success' },
  CLOSE: { icon: Archive, tone: 'neutral' },
  CAN: { icon: CircleX, tone: 'neutral' },
};

/** Memoized, because a recycled row often keeps its status. */
export const StatusBadge = memo(function StatusBadge({
  status,
}: {
  status: WorkOrderStatus;
}): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`workOrderStatus.${status}`)} />;
});
