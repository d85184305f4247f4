import { useTranslation } from 'react-i18next';

import { formatMeasurement } from '../../domain/meters/measurements';
import { isOutOfRange, isUnusualJump } from '../../domain/meters/readingRules';
import type { Meter } from '../../domain/meters/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useConfirm, useToast } from '../../hooks/useOverlays';
import { useHasGrant } from '../../hooks/useProfile';
import { buildOutOfRangeRequest, describeNormalRange } from './meterText';

interface NewReading {
  meter: Meter;
  value: string;
}

interface ReadingPrompts {
  /** Resolves to whether `readings` may be saved. It asks only about unusual values. */
  confirmReadings: (readings: NewReading[]) => Promise<boolean>;
  /** After the save, offers a work order for the first of `readings` that is out of range. */
  offerWorkOrder: (readings: NewReading[]) => void;
}

function filterOutOfRange(readings: NewReading[]): NewReading[] {
  return readings.filter(({ meter, value }) => isOutOfRange(meter, value));
}

export function useReadingPrompts(): ReadingPrompts {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const playFeedback = useHapticFeedback();
  const canCreateWorkOrder = useHasGrant('workorders.create');

  async function confirmWarnings(kind: 'jump' | 'range', lines: string[]): Promise<boolean> {
    if (lines.length === 0) return true;
    playFeedback('warning');
    return confirm({
      title: t(`meters.${kind}.confirmTitle`),
      message: [...lines, t(`meters.${kind}.confirmAdvice`)].join(' '),
      confirmLabel: t('meters.saveAnyway'),
      cancelLabel: t('meters.checkAgain'),
    });
  }

  async function confirmReadings(readings: NewReading[]): Promise<boolean> {
    const jumpLines = readings
      .filter(({ meter, value }) => isUnusualJump(meter, value))
      .map(({ meter, value }) =>
        t('meters.jump.confirmLine', {
          meter: meter.description,
          last: meter.lastReading ?? '',
          value: formatMeasurement(value, meter.unit),
        }),
      );
    const rangeLines = filterOutOfRange(readings).map(({ meter, value }) =>
      t('meters.range.confirmLine', {
        meter: meter.description,
        value: formatMeasurement(value, meter.unit),
        range: describeNormalRange(meter, t),
      }),
    );
    return (await confirmWarnings('jump', jumpLines)) && confirmWarnings('range', rangeLines);
  }

  function offerWorkOrder(readings: NewReading[]): void {
    const [reading] = filterOutOfRange(readings);
    if (!reading || !canCreateWorkOrder) return;
    const request = buildOutOfRangeRequest(reading.meter, t);
    showToast({
      tone: 'warning',
      message: t('meters.range.saved'),
      action: {
        label: t('meters.range.report'),
        onPress: () => navigation.navigate('WorkOrderForm', request),
      },
    });
  }

  return { confirmReadings, offerWorkOrder };
}
