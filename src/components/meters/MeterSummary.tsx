import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMeasurement } from '../../domain/meters/measurements';
import { hasTrend } from '../../domain/meters/trend';
import type { Meter } from '../../domain/meters/types';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/createFormatter';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Column, Row } from '../layout/Flex';
import { NotSyncedBadge } from '../NotSyncedBadge';
import { buildOutOfRangeRequest } from './meterText';
import { TrendChart } from './TrendChart';
import { WorkOrderOffer } from './WorkOrderOffer';

interface MeterSummaryProps {
  meter: Meter;
  chartHeight?: number;
}

/** The content of a card: the last reading, the trend, and a work order offer if one is due. */
export function MeterSummary({ meter, chartHeight }: MeterSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const lastReading = meter.readings.at(-1);

  return (
    <>
      <Column gap="none">
        <Row justify="space-between" canWrap>
          <AppText role="heading" variant="cardTitle">
            {meter.description}
          </AppText>
          <NotSyncedBadge type="meter" id={meter.id} />
        </Row>
        {lastReading && (
          <Row canWrap>
            <AppText variant="figure" color={lastReading.isOutOfRange ? 'danger' : 'text'}>
              {formatMeasurement(lastReading.value, meter.unit)}
            </AppText>
            {lastReading.isOutOfRange && (
              <Badge tone="danger" icon={TriangleAlert} label={t('meters.range.outside')} />
            )}
          </Row>
        )}
        <AppText variant="caption" color="muted">
          {lastReading
            ? joinDetails(formatDateTime(lastReading.readAt), lastReading.readByName)
            : t('meters.noReadings')}
        </AppText>
      </Column>
      {hasTrend(meter) && <TrendChart meter={meter} height={chartHeight} />}
      {lastReading?.isOutOfRange && <WorkOrderOffer request={buildOutOfRangeRequest(meter, t)} />}
    </>
  );
}
