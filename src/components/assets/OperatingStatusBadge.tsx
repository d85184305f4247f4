import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OperatingStatus } from '../../domain/assets/types';
import { Badge } from '../Badge';

export const OPERATING_STATUS_APPEARANCES = {
  OPERATING: { tone: 'success', icon: Check },
  'NOT READY': { tone: 'warning', icon: Pause },
  DECOMMISSIONED: { tone: 'neutral', icon: Ban },
} as const;

export const OPERATING_STATUSES = Object.keys(OPERATING_STATUS_APPEARANCES) as OperatingStatus[];

export function OperatingStatusBadge({ status }: { status: OperatingStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...OPERATING_STATUS_APPEARANCES[status]} label={t(`assets.status.${status}`)} />;
}
