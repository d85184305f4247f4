import { millisecondsInMinute } from 'date-fns/constants';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OfflineDocumentsCard } from '../../../components/attachments/OfflineDocumentsCard';
import { WorkOfflineCard } from '../../../components/connection/WorkOfflineCard';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ReadFallback } from '../../../components/ReadFallback';
import { useConnection } from '../../../hooks/useConnectionStatus';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useConfirm } from '../../../hooks/useOverlays';
import { useUserServices } from '../../../hooks/useServices';
import { DatasetRow } from './DatasetRow';
import { StatusCard } from './StatusCard';
import { useDatasetChoice } from './useDatasetChoice';

/** Offline Prep. */
export function OfflineDataTab(): ReactElement {
  const { t } = useTranslation();
  const { offlineData, offlineDataStore } = useUserServices();
  const { isReachable } = useConnection();
  const hasData = useStore(offlineDataStore, ({ datasets }) => datasets.length > 0);
  const choice = useDatasetChoice();
  const confirm = useConfirm();
  const runAction = useDeviceAction();
  useCurrentTime(millisecondsInMinute);

  async function removeData(): Promise<string | void> {
    const isConfirmed = await confirm({
      title: t('offlineData.remove.title'),
      message: t('offlineData.remove.message'),
      confirmLabel: t('offlineData.remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await offlineData.removeDownloadedData();
    return t('offlineData.remove.done');
  }

  return (
    <>
      <StatusCard choice={choice} />
      {choice.summaries.length === 0 && isReachable && (
        <ReadFallback read={{ error: choice.summariesError, refresh: choice.reloadSummaries }} />
      )}
      {choice.summaries.length > 0 && (
        <ListCard title={t('offlineData.listTitle')}>
          {choice.summaries.map((summary) => (
            <DatasetRow
              key={summary.dataset}
              summary={summary}
              choice={choice}
              isEditable={isReachable}
            />
          ))}
        </ListCard>
      )}
      {'workorders' in choice.choices && <OfflineDocumentsCard />}
      <WorkOfflineCard />
      {hasData && (
        <ListCard>
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('offlineData.remove.action')}
            subtitle={t('offlineData.remove.hint')}
            onPress={() => void runAction(removeData)}
          />
        </ListCard>
      )}
    </>
  );
}
