import { sumBy } from 'es-toolkit/math/sumBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { TFunction } from 'i18next';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormError } from '../../../components/forms/FormError';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/layout/Flex';
import { ProgressBar } from '../../../components/ProgressBar';
import type { OfflineReadiness } from '../../../domain/connection/offlineReadiness';
import { useConnection, useOfflineReadiness } from '../../../hooks/useConnectionStatus';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useFormatter } from '../../../hooks/useFormatter';
import { useUserServices } from '../../../hooks/useServices';
import { formatFileSize } from '../../../i18n/formatFileSize';
import { describeRequestError } from '../../../services/describeRequestError';
import type { OfflineDataState } from '../../../stores/offlineDataStore';
import type { DatasetChoice } from './useDatasetChoice';

const STATUS_APPEARANCES = {
  notPrepared: { icon: CloudDownload, tone: 'info', action: 'download', variant: 'primary' },
  downloading: { icon: CloudDownload, tone: 'info', action: 'cancel', variant: 'outline' },
  paused: { icon: CirclePause, tone: 'warning', action: 'resume', variant: 'primary' },
  ready: { icon: CloudCheck, tone: 'success', action: 'refresh', variant: 'outline' },
  stale: { icon: CloudAlert, tone: 'warning', action: 'refresh', variant: 'primary' },
} as const;

function getStatus(
  { datasets, isDownloading }: OfflineDataState,
  readiness: OfflineReadiness,
): keyof typeof STATUS_APPEARANCES {
  if (isDownloading) return 'downloading';
  const isComplete = datasets.every(
    ({ completedAt, partitions, completedPartitions }) =>
      completedAt && isEqual(partitions, completedPartitions),
  );
  return isComplete ? readiness : 'paused';
}

function describeFailure(error: unknown, t: TFunction): string {
  return describeRequestError(error, {
    connection: t('offlineData.failure.connection'),
    device: t('offlineData.failure.storage'),
  });
}

/** The state of the offline data, with the one action that moves it on. */
export function StatusCard({ choice }: { choice: DatasetChoice }): ReactElement {
  const { t } = useTranslation();
  const { offlineData, offlineDataStore } = useUserServices();
  const { formatTimeAgo } = useFormatter();
  const { isReachable } = useConnection();
  const readiness = useOfflineReadiness();
  const runAction = useDeviceAction();
  const state = useStore(offlineDataStore);
  const { datasets, lastDownloadAt, isDownloading, progress, error } = state;
  const status = getStatus(state, readiness);
  const { icon, tone, action, variant } = STATUS_APPEARANCES[status];
  const title = t(`offlineData.status.${status}.title`);
  const detail = progress
    ? t('home.invitation.progress', { ...progress })
    : t(`offlineData.status.${status}.detail`, {
        timeAgo: lastDownloadAt ? formatTimeAgo(lastDownloadAt) : '',
        size: formatFileSize(
          sumBy(datasets, ({ byteCount }) => byteCount),
          t,
        ),
      });
  const cancelDownload = (): Promise<boolean> => runAction(() => offlineData.cancelDownload());

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" isFlexible>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        </Column>
      </Row>
      {isDownloading && (
        <ProgressBar
          color="info"
          accessibilityLabel={title}
          progress={progress ? progress.storedCount / progress.totalCount : 0}
        />
      )}
      {error !== null && isReachable && <FormError message={describeFailure(error, t)} />}
      {isReachable || isDownloading ? (
        <Button
          variant={variant}
          label={t(`offlineData.${action}`)}
          isDisabled={choice.summaries.length === 0}
          onPress={isDownloading ? cancelDownload : choice.downloadChoices}
        />
      ) : (
        <AppText variant="caption" color="muted">
          {t('offlineData.needsConnection')}
        </AppText>
      )}
    </Card>
  );
}
