import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { useColumnCount } from '../../components/layout/paneContext';
import { Screen } from '../../components/layout/Screen';
import { ReadFallback } from '../../components/ReadFallback';
import { WorkingNow } from '../../components/workOrders/WorkingNow';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { usePortlets } from '../../hooks/usePortlets';
import { useSyncAction } from '../../hooks/useSyncAction';
import { CountsPortlet } from './CountsPortlet';
import { DownloadAge } from './DownloadAge';
import { Greeting } from './Greeting';
import { KpiPortlet } from './KpiPortlet';
import { ModuleMenu } from './ModuleMenu';
import { OfflineInvitation } from './OfflineInvitation';
import { ResultSetPortlet } from './ResultSetPortlet';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const read = usePortlets();
  const syncQueue = useSyncAction();
  const { sendingCount } = useConnectionStatus();
  const columnCount = useColumnCount();
  const portlets = read.data ?? [];
  const resultSets = portlets.filter((portlet) => portlet.type === 'resultset');
  const hasResultSets = resultSets.length > 0;

  return (
    <Screen
      title={t('common.appName')}
      hasMark
      layout={hasResultSets ? 'wide' : 'column'}
      headerActions={
        <IconButton
          variant="header"
          icon={RefreshCw}
          label={t('home.syncAndRefresh')}
          isDisabled={sendingCount > 0}
          onPress={syncQueue}
        />
      }
      headerContent={<Greeting />}
      onRefresh={read.refresh}
    >
      {read.data && <DownloadAge />}
      <Grid columnCount={hasResultSets ? columnCount : 1} gap="lg">
        <Column>
          {portlets.map(
            (portlet) =>
              portlet.type === 'counts' && <CountsPortlet key={portlet.id} portlet={portlet} />,
          )}
          <WorkingNow />
          <OfflineInvitation />
          <ModuleMenu />
          {portlets.map(
            (portlet) =>
              portlet.type === 'kpi' && <KpiPortlet key={portlet.id} portlet={portlet} />,
          )}
        </Column>
        {hasResultSets && (
          <Column gap="lg">
            {resultSets.map((portlet) => (
              <ResultSetPortlet key={portlet.id} portlet={portlet} />
            ))}
          </Column>
        )}
      </Grid>
      {!read.data && <ReadFallback read={read} />}
    </Screen>
  );
}
