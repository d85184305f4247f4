import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import { useDirections } from '../../hooks/useDirections';
import { RecordSummary, type RecordSummaryProps } from './RecordSummary';

/** One record of a list, with a button for directions. */
export function MapRecordRow(props: RecordSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { record } = props;
  const openDirections = useDirections();
  return (
    <Row gap="none">
      <Column isFlexible>
        <RecordSummary {...props} />
      </Column>
      <IconButton
        icon={Navigation}
        color="accent"
        label={t('map.directionsTo', { label: record.code })}
        onPress={() => void openDirections(record, record.description)}
      />
    </Row>
  );
}
