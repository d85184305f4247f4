import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/forms/FieldError';
import { Column, Row } from '../../components/layout/Flex';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../constants/theme';
import type { OfflineReadiness } from '../../domain/connection/offlineReadiness';
import { useOpenSyncTab } from '../../hooks/useAppNavigation';
import { useConnection, useOfflineReadiness } from '../../hooks/useConnectionStatus';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useFullDownload } from '../../hooks/useFullDownload';
import { useToast } from '../../hooks/useOverlays';
import { useStoredValue } from '../../hooks/useStoredValue';

/** Invites the user to prepare offline data, only while the server can supply it. */
export function OfflineInvitation(): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useDeviceAction();
  const openSyncTab = useOpenSyncTab();
  const { isReachable } = useConnection();
  const readiness = useOfflineReadiness();
  const { downloadAllDatasets, progress, isDownloading, hasFailed } = useFullDownload();
  const [dismissedReadiness, setDismissedReadiness] = useStoredValue<OfflineReadiness>(
    'home.dismissedInvitation',
  );

  async function downloadOfflineData(): Promise<void> {
    if (await downloadAllDatasets()) showToast({ message: t('home.invitation.ready') });
  }

  if (readiness === 'ready' || readiness === dismissedReadiness || !isReachable) return null;
  if (isDownloading) {
    const title = t('home.invitation.downloading');
    return (
      <Card gap="none" style={styles.card}>
        <ListRow
          icon={CloudDownload}
          tone="info"
          title={title}
          onPress={() => openSyncTab('offlineData')}
          subtitle={
            progress
              ? t('home.invitation.progress', { ...progress })
              : t('home.invitation.starting')
          }
        />
        <ProgressBar
          color="info"
          accessibilityLabel={title}
          progress={progress ? progress.storedCount / progress.totalCount : 0}
        />
      </Card>
    );
  }
  return (
    <Card gap="none" style={styles.card}>
      <ListRow
        icon={CloudDownload}
        tone="info"
        title={t('home.invitation.title')}
        onPress={() => openSyncTab('offlineData')}
        subtitle={t(
          readiness === 'stale' ? 'home.invitation.staleMessage' : 'home.invitation.message',
        )}
      />
      <Column>
        {hasFailed && <FieldError message={t('home.invitation.failed')} />}
        <Row>
          <Button
            variant="outline"
            label={t('common.notNow')}
            onPress={() => runAction(() => setDismissedReadiness(readiness))}
          />
          <Button isFlexible label={t('home.invitation.download')} onPress={downloadOfflineData} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
