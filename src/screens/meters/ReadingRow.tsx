import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout/Flex';
import { useVoidReading } from '../../components/meters/useVoidReading';
import { spacing } from '../../constants/theme';
import { formatMeasurement } from '../../domain/meters/measurements';
import type { Meter, MeterReading } from '../../domain/meters/types';
import { findVoidError } from '../../domain/meters/voidRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasGrant, useProfile } from '../../hooks/useProfile';
import { useQueuedTransaction } from '../../hooks/useQueuedTransaction';
import { joinDetails } from '../../i18n/createFormatter';

interface ReadingRowProps {
  meter: Meter;
  reading: MeterReading;
}

/** A reading that still waits for Sync opens for editing. One that has synced can be voided. */
export function ReadingRow({ meter, reading }: ReadingRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const canRecord = useHasGrant('assets.recordReading');
  const isPermitted = findVoidError(meter, reading, useProfile()) !== 'notPermitted';
  const voidReading = useVoidReading(meter);
  const { assetnum, meterName, unit } = meter;
  const { localId } = reading;
  const state = useQueuedTransaction('meterReading.create', localId)?.state;
  const value = formatMeasurement(reading.value, unit);
  const isEditable = state === 'queued' || state === 'rejected';
  const action = isEditable
    ? {
        label: t('meters.edit'),
        accessibilityLabel: t('meters.editValue', { value }),
        onPress: () => navigation.navigate('MeterReadingForm', { assetnum, meterName, localId }),
      }
    : {
        label: t('meters.void.action'),
        accessibilityLabel: t('meters.void.actionValue', { value }),
        onPress: () => void voidReading(reading),
      };

  return (
    <Row gap="none" style={styles.row}>
      <Column gap="none" isFlexible>
        <Row canWrap>
          <AppText variant="label">{value}</AppText>
          {reading.isOutOfRange && <Badge tone="danger" label={t('meters.range.outside')} />}
          {reading.isRollover && <Badge tone="info" label={t('meters.rolledOver')} />}
        </Row>
        <AppText variant="caption" color="muted">
          {joinDetails(
            formatDateTime(reading.readAt),
            reading.readByName ?? t('meters.imported'),
            reading.lat !== null && t('meters.gpsStamped'),
            state && t('common.notSynced'),
          )}
        </AppText>
      </Column>
      {canRecord && isPermitted && <Button variant="text" {...action} />}
    </Row>
  );
}

// The negative margin aligns the button's label with the edge of the card's content.
const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, marginRight: -spacing.md },
});
