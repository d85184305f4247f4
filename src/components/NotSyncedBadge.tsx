import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { RecordReference } from '../domain/records/recordKeys';
import { useHasPendingChanges } from '../hooks/useChangedRecords';
import { useUserServices } from '../hooks/useServices';
import { Badge } from './Badge';

function WaitingBadge(): ReactElement | null {
  const { t } = useTranslation();
  const isSending = useStore(useUserServices().queueStore, (state) => state.sendingCount > 0);
  // Every online save would otherwise show the badge for a moment, and shift the layout.
  if (isSending) return null;
  return <Badge tone="warning" icon={CloudUpload} label={t('common.notSynced')} />;
}

/** Renders only while the record has changes that wait for Sync. */
export function NotSyncedBadge({ type, id }: RecordReference): ReactElement | null {
  return useHasPendingChanges(type, id) ? <WaitingBadge /> : null;
}
