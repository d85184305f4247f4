import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/layout/Screen';
import { StateView } from '../../components/StateView';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/createFormatter';
import { formatFileSize } from '../../i18n/formatFileSize';
import type { ScreenProps } from '../../navigation/types';
import { SendButtons } from './SendButtons';
import { useSavedReports } from './useSavedReports';

export function ReportViewer({ savedReportId }: { savedReportId: string }): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useAdapters();
  const { formatTimeAgo } = useFormatter();
  const report = useSavedReports().find(({ id }) => id === savedReportId);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (!report) {
    return (
      <Screen title={t('reports.viewer.title')}>
        <StateView
          icon={FileText}
          tone="info"
          title={t('reports.viewer.removedTitle')}
          advice={t('reports.viewer.removedAdvice')}
        />
      </Screen>
    );
  }

  const details = joinDetails(
    t('reports.viewer.runAge', { age: formatTimeAgo(report.createdAt) }),
    formatFileSize(report.byteCount, t),
    pageCount !== null && t('reports.viewer.pageCount', { count: pageCount }),
  );
  return (
    <Screen
      title={report.name}
      layout={hasFailed ? 'column' : 'fill'}
      headerContent={
        <AppText variant="caption" color="onHeaderMuted">
          {details}
        </AppText>
      }
      actionBar={<SendButtons report={report} />}
    >
      {hasFailed ? (
        <StateView
          icon={TriangleAlert}
          tone="warning"
          title={t('reports.viewer.failedTitle')}
          advice={t('reports.viewer.failedAdvice')}
        />
      ) : (
        <PdfView path={report.path} onLoad={setPageCount} onError={() => setHasFailed(true)} />
      )}
    </Screen>
  );
}

export function ReportViewerScreen({ route }: ScreenProps<'ReportViewer'>): ReactElement {
  return <ReportViewer key={route.params.savedReportId} {...route.params} />;
}
