import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadState } from '../../domain/attachments/types';
import { Badge } from '../Badge';

const APPEARANCES = {
  pending: { tone: 'warning', icon: Clock },
  uploading: { tone: 'info', icon: CloudUpload },
  done: { tone: 'success', icon: Check },
  failed: { tone: 'danger', icon: TriangleAlert },
} as const;

export function UploadBadge({ state }: { state: UploadState }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[state]} label={t(`attachments.state.${state}`)} />;
}
