import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderSummary } from '../../api/types';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnection } from '../../hooks/useConnectionStatus';
import { useToast } from '../../hooks/useOverlays';
import { useHasGrant } from '../../hooks/useProfile';
import { useRunReport } from './useRunReport';
import { useSavedReports } from './useSavedReports';

interface WorkOrderReportButtonProps {
  workOrder: WorkOrderSummary;
}

/** Runs the work order's report. Offline, it opens the latest saved copy. */
export function WorkOrderReportButton({
  workOrder: { id: woId, wonum, description },
}: WorkOrderReportButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showWarning = (message: string): void => showToast({ tone: 'warning', message });
  const runReport = useRunReport(showWarning);
  const savedReport = useSavedReports().find(({ query }) => query.woId === woId);
  const isOnline = useConnection().mode === 'online';
  const canRun = useHasGrant('reports.workOrders');
  if (!canRun) return null;

  function runWorkOrderReport(): Promise<void> {
    const name = t('reports.workOrder.name', { wonum });
    return runReport({ reportId: 'workOrder', name, summary: description, query: { woId } });
  }

  function openSavedReport(): void {
    if (savedReport) navigation.navigate('ReportViewer', { savedReportId: savedReport.id });
    else showWarning(t('reports.offline.title'));
  }

  return (
    <Button
      variant="outline"
      icon={FileText}
      label={t('reports.workOrder.open')}
      onPress={isOnline ? runWorkOrderReport : openSavedReport}
    />
  );
}
