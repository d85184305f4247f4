import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { TFunction } from 'i18next';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenSyncTab } from '../../hooks/useAppNavigation';
import type { ConnectionStatus } from '../../hooks/useConnectionStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncAction } from '../../hooks/useSyncAction';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DetailRow } from '../DetailRow';
import { ListCard } from '../ListCard';
import { Sheet } from '../overlays/Sheet';
import { WorkOfflineCard } from './WorkOfflineCard';

interface ConnectionSheetProps {
  title: string;
  status: ConnectionStatus;
  onClose: () => void;
}

function explainStatus(status: ConnectionStatus, t: TFunction): string {
  if (status.sendingCount > 0) return t('connection.explanation.syncing');
  if (status.isWorkingOffline) return t('connection.explanation.workingOffline');
  if (status.isReachable && status.queuedCount > 0) return t('connection.explanation.waiting');
  if (status.mode === 'offline') return t('connection.explanation.offline');
  return t(`connection.explanation.${status.isReachable ? 'online' : 'unreachable'}`);
}

export function ConnectionSheet({ title, status, onClose }: ConnectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTimeAgo } = useFormatter();
  const openSyncTab = useOpenSyncTab();
  const syncQueue = useSyncAction();
  const { lastSyncAt, queuedCount, readiness } = status;

  function openOfflineData(): void {
    onClose();
    openSyncTab('offlineData');
  }

  async function syncAndShowRejection(): Promise<void> {
    // This sheet covers the banner that reports it.
    if ((await syncQueue()) === 'rejected') onClose();
  }

  return (
    <Sheet
      isOpen
      overline={t('connection.title')}
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('connection.syncNow')} icon={RefreshCw} onPress={syncAndShowRejection} />
      }
    >
      <AppText color="muted">{explainStatus(status, t)}</AppText>
      <ListCard>
        <DetailRow
          label={t('connection.lastSync')}
          value={lastSyncAt ? upperFirst(formatTimeAgo(lastSyncAt)) : t('connection.never')}
        />
        <DetailRow
          label={t('connection.waitingChanges')}
          value={queuedCount > 0 ? formatNumber(queuedCount) : t('connection.none')}
        />
        <DetailRow
          label={t('connection.offlineData')}
          value={t(`connection.readiness.${readiness}`)}
          color={readiness === 'ready' ? 'success' : 'text'}
        />
      </ListCard>
      <WorkOfflineCard />
      {readiness !== 'ready' && status.isReachable && (
        <Button variant="outline" label={t('offlineData.open')} onPress={openOfflineData} />
      )}
    </Sheet>
  );
}
