import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import type { ListSelection } from '../../components/layout/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import { StateView } from '../../components/StateView';
import { spacing } from '../../constants/theme';
import { MAX_SAVED_MEGABYTES, MAX_SAVED_REPORT_COUNT } from '../../domain/reports/retention';
import type { SavedReport } from '../../domain/reports/types';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useConfirm } from '../../hooks/useOverlays';
import { useUserServices } from '../../hooks/useServices';
import { joinDetails } from '../../i18n/createFormatter';
import { formatFileSize } from '../../i18n/formatFileSize';
import { deleteSavedReport } from '../../services/reports/savedReports';
import { getReportIcon } from './getReportIcon';
import { useSavedReports } from './useSavedReports';

export function SavedReportList({ selectedId, onOpen }: ListSelection): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const services = useUserServices();
  const confirm = useConfirm();
  const runAction = useDeviceAction();
  const reports = useSavedReports();
  if (reports.length === 0) {
    return (
      <StateView
        icon={FolderOpen}
        title={t('reports.saved.emptyTitle')}
        advice={t('reports.saved.emptyAdvice')}
      />
    );
  }

  async function deleteReport({ id, name }: SavedReport): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reports.saved.deleteTitle'),
      message: t('reports.saved.deleteMessage', { name }),
      confirmLabel: t('reports.saved.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await deleteSavedReport(services, id);
      return t('reports.saved.deleted');
    });
  }

  function describeReport({ summary, createdAt, byteCount }: SavedReport): string {
    const fileDetails = joinDetails(formatDateTime(createdAt), formatFileSize(byteCount, t));
    return summary ? `${summary}\n${fileDetails}` : fileDetails;
  }

  return (
    <>
      <Column gap="sm">
        {reports.map((report) => (
          <Card key={report.id} isSelected={report.id === selectedId} style={styles.card}>
            <Row gap="none">
              <Column isFlexible>
                <ListRow
                  icon={getReportIcon(report.reportId)}
                  tone="info"
                  title={report.name}
                  subtitle={describeReport(report)}
                  trailing={false}
                  onPress={() => onOpen(report.id)}
                />
              </Column>
              <IconButton
                icon={Trash}
                color="muted"
                label={t('reports.saved.deleteLabel', { name: report.name })}
                onPress={() => void deleteReport(report)}
              />
            </Row>
          </Card>
        ))}
      </Column>
      <AppText variant="caption" color="muted" align="center">
        {t('reports.saved.limit', {
          maxCount: MAX_SAVED_REPORT_COUNT,
          maxMegabytes: MAX_SAVED_MEGABYTES,
        })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, paddingRight: spacing.xs } });
