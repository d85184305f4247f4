import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordReference } from '../domain/records/recordKeys';
import { useHasPendingChanges } from '../hooks/useChangedRecords';
import { Badge } from './Badge';

/** Renders only while the record has changes that have not reached the server. */
export function NotSyncedBadge({ type, id }: RecordReference): ReactElement | null {
  const { t } = useTranslation();
  if (!useHasPendingChanges(type, id)) return null;
  return <Badge tone="warning" icon={CloudUpload} label={t('common.notSynced')} />;
}
