import { uniq } from 'es-toolkit/array/uniq';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Column } from '../../components/layout/Flex';
import type { ListSelection } from '../../components/layout/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import { ReadFallback } from '../../components/ReadFallback';
import { SectionLabel } from '../../components/SectionLabel';
import { StateView } from '../../components/StateView';
import { getReportIcon } from './getReportIcon';
import { useReports } from './useReports';

export function ReportCatalog({ selectedId, onOpen }: ListSelection): ReactElement {
  const { t } = useTranslation();
  const read = useReports();
  const reports = read.data;
  if (!reports) return <ReadFallback read={read} />;
  if (reports.length === 0) {
    return (
      <StateView
        icon={FileText}
        title={t('reports.list.emptyTitle')}
        advice={t('reports.list.emptyAdvice')}
      />
    );
  }

  return (
    <Column gap="lg">
      {uniq(reports.map(({ app }) => app)).map((app) => (
        <Column key={app} gap="sm">
          <SectionLabel title={t(`reports.apps.${app}`)} />
          {reports
            .filter((report) => report.app === app)
            .map(({ reportId, name, description }) => (
              <Card
                key={reportId}
                isSelected={reportId === selectedId}
                onPress={() => onOpen(reportId)}
                style={styles.card}
              >
                <ListRow
                  icon={getReportIcon(reportId)}
                  tone="accent"
                  title={name}
                  subtitle={description}
                />
              </Card>
            ))}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
