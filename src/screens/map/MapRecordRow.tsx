import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import type { MapRecord } from '../../domain/map/mapRecords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDirections } from '../../hooks/useDirections';
import { joinDetails } from '../../i18n/createFormatter';
import { LAYERS } from './layers';

interface MapRecordProps {
  record: MapRecord;
  /** "240 m away" */
  distance: string | null;
}

function useOpenRecord({ layer, id, code }: MapRecord): () => void {
  const navigation = useAppNavigation();
  const openers = {
    workOrder: () => navigation.push('WorkOrderDetail', { woId: id, wonum: code }),
    asset: () => navigation.push('AssetDetail', { assetnum: id }),
    location: () => navigation.push('LocationDetail', { location: id }),
  };
  return openers[layer];
}

function RecordSummary({
  record,
  distance,
  onPress,
}: MapRecordProps & { onPress?: () => void }): ReactElement {
  const { icon, tone } = LAYERS[record.layer];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={record.description}
      subtitle={joinDetails(record.code, distance)}
      trailing={false}
      onPress={onPress}
    />
  );
}

/** One record of a list. `onOpen` runs before the record's screen opens. */
export function MapRecordRow({
  onOpen,
  ...props
}: MapRecordProps & { onOpen?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { record } = props;
  const openRecord = useOpenRecord(record);
  const openDirections = useDirections();
  return (
    <Row gap="none">
      <Column isFlexible>
        <RecordSummary
          {...props}
          onPress={() => {
            onOpen?.();
            openRecord();
          }}
        />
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

/** The record of the selected pin. */
export function MapRecordCard(props: MapRecordProps): ReactElement {
  const { t } = useTranslation();
  const { record } = props;
  const openRecord = useOpenRecord(record);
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
        <Button label={t('map.open')} isFlexible onPress={openRecord} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
