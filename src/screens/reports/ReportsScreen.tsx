import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListDetailLayout, type ListSelection } from '../../components/layout/ListDetailLayout';
import { Screen } from '../../components/layout/Screen';
import { StateView } from '../../components/StateView';
import { TopTabs } from '../../components/TopTabs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnection } from '../../hooks/useConnectionStatus';
import { ReportFormLoader } from './form/ReportFormScreen';
import { ReportCatalog } from './ReportCatalog';
import { ReportViewer } from './ReportViewerScreen';
import { SavedReportList } from './SavedReportList';
import { useSavedReports } from './useSavedReports';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useConnection().mode === 'online';
  const savedCount = useSavedReports().length;
  const [tab, setTab] = useState<'run' | 'saved'>(isOnline ? 'run' : 'saved');
  const savedLabel =
    savedCount > 0
      ? t('reports.tabs.savedWithCount', { count: savedCount })
      : t('reports.tabs.saved');
  const tabs = [
    { key: 'run', label: t('reports.tabs.run') },
    { key: 'saved', label: savedLabel },
  ] as const;

  function renderTab(selection: ListSelection): ReactElement {
    if (tab === 'saved') return <SavedReportList {...selection} />;
    if (isOnline) return <ReportCatalog {...selection} />;
    return (
      <StateView
        icon={CloudOff}
        tone="warning"
        title={t('reports.offline.title')}
        advice={t('reports.offline.advice')}
        action={{ label: t('reports.offline.showSaved'), onPress: () => setTab('saved') }}
      />
    );
  }

  function openDetail(id: string): void {
    if (tab === 'saved') navigation.navigate('ReportViewer', { savedReportId: id });
    else navigation.navigate('ReportForm', { reportId: id });
  }

  return (
    <ListDetailLayout
      // Each tab has its own kind of ID, so changing the tab clears the selection.
      key={tab}
      renderList={(selection) => (
        <Screen
          title={t('reports.title')}
          tabs={<TopTabs tabs={tabs} selectedKey={tab} onSelect={setTab} />}
        >
          {renderTab(selection)}
        </Screen>
      )}
      renderDetail={(id) =>
        tab === 'saved' ? <ReportViewer savedReportId={id} /> : <ReportFormLoader reportId={id} />
      }
      onNavigate={openDetail}
      emptyDetail={{
        icon: FileChartColumn,
        title: t('reports.list.selectTitle'),
        advice: t('reports.list.selectAdvice'),
      }}
    />
  );
}
