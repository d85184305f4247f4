import { partition } from 'es-toolkit/array/partition';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { useColumnCount } from '../../components/layout/paneContext';
import { Screen } from '../../components/layout/Screen';
import { ReadFallback } from '../../components/ReadFallback';
import { CountTilesSkeleton, Skeleton } from '../../components/Skeleton';
import { TopTabs } from '../../components/TopTabs';
import { WorkingNow } from '../../components/workOrders/WorkingNow';
import { useSendingCount } from '../../hooks/useConnectionStatus';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { usePortlets } from '../../hooks/usePortlets';
import { useSyncAction } from '../../hooks/useSyncAction';
import { useModules } from '../useModules';
import { DownloadAge } from './DownloadAge';
import { Greeting } from './Greeting';
import { ModuleMenu } from './ModuleMenu';
import { OfflineInvitation } from './OfflineInvitation';
import { PortletView } from './PortletView';
import { useStartCenter } from './useStartCenter';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const read = usePortlets();
  const syncQueue = useSyncAction();
  const sendingCount = useSendingCount();
  const { modules } = useModules();
  const columnCount = useColumnCount();
  const isShortWindow = useIsShortWindow();
  const { startCenters, groupId, selectGroup, portlets } = useStartCenter(read.data);
  // The result sets follow the figures, or stand beside them on a wide window.
  const [resultSets, figures] = partition(portlets, ({ type }) => type === 'resultset');
  const leadingTiles = takeWhile(
    figures,
    ({ type, payload }) => type === 'counts' && !payload.isDistribution,
  );
  const isLoading = !read.data && !read.error;
  const hasResultColumn = isLoading || resultSets.length > 0;

  return (
    <Screen
      title={t('common.appName')}
      hasMark
      layout={hasResultColumn ? 'wide' : 'column'}
      headerActions={
        <IconButton
          variant="header"
          icon={RefreshCw}
          label={t('home.syncAndRefresh')}
          isDisabled={sendingCount > 0}
          onPress={syncQueue}
        />
      }
      headerContent={!isShortWindow && <Greeting />}
      tabs={
        startCenters.length > 1 && (
          <TopTabs tabs={startCenters} selectedKey={groupId} onSelect={selectGroup} />
        )
      }
      onRefresh={read.refresh}
    >
      {read.data && <DownloadAge />}
      {read.error && <ReadFallback read={read} />}
      <Grid columnCount={hasResultColumn ? columnCount : 1} gap="lg">
        <Column>
          {isLoading && <CountTilesSkeleton />}
          {leadingTiles.map((portlet, index) => (
            <PortletView key={portlet.id} portlet={portlet} isFirst={index === 0} />
          ))}
          <WorkingNow />
          {modules.length > 0 && <OfflineInvitation />}
          <ModuleMenu />
          {figures.slice(leadingTiles.length).map((portlet) => (
            <PortletView key={portlet.id} portlet={portlet} />
          ))}
        </Column>
        {hasResultColumn && (
          <Column gap="xl">
            {isLoading && <Skeleton />}
            {resultSets.map((portlet) => (
              <PortletView key={portlet.id} portlet={portlet} />
            ))}
          </Column>
        )}
      </Grid>
    </Screen>
  );
}
