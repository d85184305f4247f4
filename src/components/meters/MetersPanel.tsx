import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meter } from '../../domain/meters/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMeters } from '../../hooks/useMeters';
import { useHasGrant } from '../../hooks/useProfile';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../layout/Flex';
import { ReadFallback } from '../ReadFallback';
import { StateView } from '../StateView';
import { MeterSummary } from './MeterSummary';

function MeterCard({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRecord = useHasGrant('assets.recordReading');
  const { assetnum, meterName, description } = meter;
  return (
    <Card gap="md">
      <MeterSummary meter={meter} />
      <Row>
        {canRecord && (
          <Button
            variant="outline"
            icon={Plus}
            label={t('meters.enterReading')}
            accessibilityLabel={t('meters.enterReadingFor', { meter: description })}
            onPress={() => navigation.navigate('MeterReadingForm', { assetnum, meterName })}
            isFlexible
          />
        )}
        <Button
          variant="text"
          label={t('meters.history')}
          accessibilityLabel={t('meters.historyOf', { meter: description })}
          onPress={() => navigation.navigate('MeterDetail', { assetnum, meterName })}
        />
      </Row>
    </Card>
  );
}

function EmptyPanel({ advice }: { advice: string }): ReactElement {
  const { t } = useTranslation();
  return <StateView icon={Gauge} title={t('meters.empty.title')} advice={advice} />;
}

function AssetMeters({ assetnum }: { assetnum: string }): ReactElement {
  const { t } = useTranslation();
  const read = useMeters(assetnum);
  if (!read.data) return <ReadFallback read={read} />;
  if (read.data.length === 0) {
    return <EmptyPanel advice={t(`meters.empty.${read.isLocal ? 'offlineAdvice' : 'advice'}`)} />;
  }
  return (
    <>
      {read.data.map((meter) => (
        <MeterCard key={meter.id} meter={meter} />
      ))}
    </>
  );
}

/** The content of a Meters tab. `assetnum` is `null` for a work order without an asset. */
export function MetersPanel({ assetnum }: { assetnum: string | null }): ReactElement {
  const { t } = useTranslation();
  if (assetnum === null) return <EmptyPanel advice={t('meters.empty.noAssetAdvice')} />;
  return <AssetMeters assetnum={assetnum} />;
}
