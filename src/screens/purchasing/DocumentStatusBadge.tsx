import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { STATUS_APPEARANCES } from '../../components/workOrders/StatusBadge';
import type { DocumentStatus } from '../../domain/purchasing/types';

export const DOCUMENT_APPEARANCES = {
  ...STATUS_APPEARANCES,
  draft: { icon: PencilLine, tone: 'info' },
  rejected: { icon: STATUS_APPEARANCES.CAN.icon, tone: 'danger' },
} as const;

interface DocumentStatusBadgeProps {
  status: DocumentStatus;
  rejectionReason?: string | null;
}

export function DocumentStatusBadge({
  status,
  rejectionReason,
}: DocumentStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const key = status === 'CAN' && rejectionReason ? 'rejected' : status;
  return <Badge {...DOCUMENT_APPEARANCES[key]} label={t(`purchasing.status.${key}`)} />;
}
