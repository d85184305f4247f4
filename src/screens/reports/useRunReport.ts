import { useTranslation } from 'react-i18next';

import type { ReportRequest, SavedReport } from '../../domain/reports/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQueuedCount } from '../../hooks/useConnectionStatus';
import { useConfirm, useToast } from '../../hooks/useOverlays';
import { useUserServices } from '../../hooks/useServices';
import { useUnsentUploadCount } from '../../hooks/useUploads';
import { describeRequestError } from '../../services/describeRequestError';
import { runReport } from '../../services/reports/savedReports';

/** Returns a function that runs a report and opens it. `onError` gets text for the user. */
export function useRunReport(
  onError: (message: string) => void,
): (request: ReportRequest) => Promise<void> {
  const { t } = useTranslation();
  const services = useUserServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const unsyncedCount = useQueuedCount() + useUnsentUploadCount();

  function confirmUnsyncedWork(): Promise<boolean> {
    return confirm({
      title: t('reports.run.unsyncedTitle'),
      message: t('reports.run.unsyncedMessage'),
      confirmLabel: t('reports.run.runAnyway'),
    });
  }

  /** A user who has left the screen meanwhile is not interrupted. */
  function presentReport({ id, name }: SavedReport): void {
    const openViewer = (): void => navigation.navigate('ReportViewer', { savedReportId: id });
    if (navigation.isFocused()) return openViewer();
    showToast({
      message: t('reports.run.ready', { name }),
      action: { label: t('reports.run.open'), onPress: openViewer },
    });
  }

  return async (request) => {
    if (unsyncedCount > 0 && !(await confirmUnsyncedWork())) return;
    try {
      presentReport(await runReport(services, request));
    } catch (error) {
      onError(
        describeRequestError(error, {
          connection: t('reports.run.unreachable'),
          device: t('saving.storageFailed'),
        }),
      );
    }
  };
}
