import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { MeterSummary } from '../../components/meters/MeterSummary';
import { ReadFallback } from '../../components/ReadFallback';
import { StateView } from '../../components/StateView';
import { getMeterId } from '../../domain/meters/readingRules';
import type { Meter } from '../../domain/meters/types';
import { useHasGrant } from '../../hooks/useProfile';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/types';
import { ReadingRow } from './ReadingRow';

function MeterHistory({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  if (meter.readings.length === 0) {
    return (
      <StateView icon={Gauge} title={meter.description} advice={t('meters.noReadingsAdvice')} />
    );
  }
  return (
    <>
      <Card gap="md">
        <MeterSummary meter={meter} chartHeight={160} />
      </Card>
      <ListCard title={t('meters.latestReadings')}>
        {[...meter.readings].reverse().map((reading) => (
          <ReadingRow key={reading.localId} meter={meter} reading={reading} />
        ))}
      </ListCard>
    </>
  );
}

export function MeterDetailScreen({ route, navigation }: ScreenProps<'MeterDetail'>): ReactElement {
  const { t } = useTranslation();
  const read = useRecord('meter', getMeterId(route.params));
  const canRecord = useHasGrant('assets.recordReading');
  const actionBar = read.data && canRecord && (
    <Button
      icon={Plus}
      label={t('meters.enterReading')}
      onPress={() => navigation.navigate('MeterReadingForm', route.params)}
      isFlexible
    />
  );

  return (
    <Screen
      title={t('meters.detailTitle', { assetnum: route.params.assetnum })}
      actionBar={actionBar}
      onRefresh={read.refresh}
    >
      {read.data ? <MeterHistory meter={read.data} /> : <ReadFallback read={read} />}
    </Screen>
  );
}
