import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout/Flex';
import { spacing } from '../../constants/theme';
import { useDirections } from '../../hooks/useDirections';
import { RecordSummary, type RecordSummaryProps } from './RecordSummary';
import { useOpenMapRecord } from './useOpenMapRecord';

/** The record of the selected pin. */
export function MapRecordCard(props: RecordSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { record } = props;
  const openRecord = useOpenMapRecord();
  const openDirections = useDirections();
  return (
    <Card gap="xs" style={styles.card}>
      <RecordSummary {...props} />
      <Row>
        <Button
          variant="outline"
          icon={Navigation}
          label={t('map.directions')}
          onPress={() => openDirections(record, record.description)}
        />
        <Button label={t('map.open')} isFlexible onPress={() => openRecord(record)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
