import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Flex';
import { ListRow } from '../../components/ListRow';
import { formatMeasurement } from '../../domain/meters/measurements';
import type { Meter, MeterReading } from '../../domain/meters/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useQueuedTransaction } from '../../hooks/useQueuedTransaction';
import { joinDetails } from '../../i18n/createFormatter';

interface ReadingRowProps {
  meter: Meter;
  reading: MeterReading;
}

/** A reading that still waits for Sync opens for editing. */
export function ReadingRow({ meter, reading }: ReadingRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const { assetnum, meterName, unit } = meter;
  const { localId } = reading;
  const state = useQueuedTransaction('meterReading.create', localId)?.state;
  const isEditable = state === 'queued' || state === 'rejected';
  const openEditor = (): void =>
    navigation.navigate('MeterReadingForm', { assetnum, meterName, localId });

  return (
    <ListRow
      title={formatMeasurement(reading.value, unit)}
      subtitle={joinDetails(
        formatDateTime(reading.readAt),
        reading.readByName ?? t('meters.imported'),
        reading.lat !== null && t('meters.gpsStamped'),
        state && t('common.notSynced'),
      )}
      trailing={
        <Row>
          {reading.isOutOfRange && <Badge tone="danger" label={t('meters.range.outside')} />}
          {reading.isRollover && <Badge tone="info" label={t('meters.rolledOver')} />}
          {isEditable && <Icon icon={Pencil} color="accent" size={18} />}
        </Row>
      }
      onPress={isEditable ? openEditor : undefined}
    />
  );
}
