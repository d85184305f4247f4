import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadsPanel } from '../../components/attachments/UploadsPanel';
import { useHiddenBanner } from '../../components/connection/ConnectionBanner';
import { useBannerContent } from '../../components/connection/useBannerContent';
import { Screen } from '../../components/layout/Screen';
import { TopTabs } from '../../components/TopTabs';
import { useQueuedCount } from '../../hooks/useConnectionStatus';
import { useUnsentUploadCount } from '../../hooks/useUploads';
import type { SyncTabKey, TabParamList } from '../../navigation/types';
import { LogTab } from './log/LogTab';
import { OfflineDataTab } from './offlineData/OfflineDataTab';
import { WaitingTab } from './waiting/WaitingTab';

type SyncScreenProps = BottomTabScreenProps<TabParamList, 'Sync'>;

const TABS: Record<SyncTabKey, { Content: ComponentType; layout: 'fill' | 'column' }> = {
  waiting: { Content: WaitingTab, layout: 'fill' },
  uploads: { Content: UploadsPanel, layout: 'column' },
  log: { Content: LogTab, layout: 'fill' },
  offlineData: { Content: OfflineDataTab, layout: 'column' },
};

function TabContent({ tab }: { tab: SyncTabKey }): ReactElement {
  const { Content } = TABS[tab];
  useHiddenBanner(useBannerContent()?.isAboutQueue ?? false);
  return <Content />;
}

/** Sync Center and Offline Prep. */
export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SyncScreenProps['navigation']>();
  const tab = useRoute<SyncScreenProps['route']>().params?.tab ?? 'waiting';
  const queuedCount = useQueuedCount();
  const uploadCount = useUnsentUploadCount();

  const tabs = (
    <TopTabs
      tabs={[
        { key: 'waiting', label: t('sync.tabs.waiting', { count: queuedCount }) },
        { key: 'uploads', label: t('sync.tabs.uploads', { count: uploadCount }) },
        { key: 'log', label: t('sync.tabs.log') },
        { key: 'offlineData', label: t('sync.tabs.offlineData') },
      ]}
      selectedKey={tab}
      onSelect={(key) => navigation.setParams({ tab: key })}
    />
  );
  return (
    <Screen title={t('common.tabs.sync')} tabs={tabs} layout={TABS[tab].layout} contentKey={tab}>
      <TabContent tab={tab} />
    </Screen>
  );
}
