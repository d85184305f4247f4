import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatMeasurement } from '../../domain/meters/measurements';
import { canBeRollover, isBelowLastReading } from '../../domain/meters/readingRules';
import type { Meter, ReadingInput } from '../../domain/meters/types';
import { Button } from '../Button';
import { Card } from '../Card';
import { SegmentedChoice } from '../forms/SegmentedChoice';
import { SwitchRow } from '../forms/SwitchRow';
import type { TextFieldProps } from '../forms/TextField';
import { MeasurementField } from './MeasurementField';
import { useVoidReading } from './useVoidReading';

interface MeterFieldProps extends Pick<
  TextFieldProps,
  'error' | 'ref' | 'autoFocus' | 'onBlur' | 'onSubmitEditing'
> {
  meter: Meter;
  value: ReadingInput;
  onChange: (input: ReadingInput) => void;
  /** Hides the offer to void the last reading, which would reach the server after this one. */
  isQueued?: boolean;
}

/** The card in which a reading is entered, for any type of meter. */
export function MeterField({
  meter,
  value: input,
  onChange,
  error,
  isQueued,
  ...inputProps
}: MeterFieldProps): ReactElement {
  const { t } = useTranslation();
  const voidReading = useVoidReading(meter);
  const { description, type, unit, lastReading, rolloverValue, domainValues } = meter;
  const hint =
    lastReading === null
      ? t('meters.noReadings')
      : t('meters.last', { value: formatMeasurement(lastReading, unit) });
  const fieldProps = { label: description, hint, error, value: input.text };
  const setText = (text: string): void => onChange({ ...input, text });

  if (type === 'characteristic') {
    const options = (domainValues ?? []).map((value) => ({ value, label: value }));
    return (
      <Card>
        <SegmentedChoice {...fieldProps} options={options} onChange={setText} />
      </Card>
    );
  }

  // A value is below the last reading while it is being typed, so both offers wait for the error.
  const isRolloverOffered =
    (input.isRollover || Boolean(error)) && canBeRollover(meter, input.text);
  const isVoidOffered = !isQueued && Boolean(error) && isBelowLastReading(meter, input.text);
  const blockingReading = isVoidOffered && meter.readings.at(-1);
  return (
    <Card style={isVoidOffered && styles.cardWithButton}>
      <MeasurementField
        {...fieldProps}
        {...inputProps}
        unit={unit}
        limits={type === 'gauge' ? meter : undefined}
        onChangeText={setText}
      />
      {isRolloverOffered && (
        <SwitchRow
          title={t('meters.rollover')}
          subtitle={t('meters.rolloverHint', {
            limit: formatMeasurement(rolloverValue ?? '', unit),
          })}
          value={input.isRollover}
          onChange={(isRollover) => onChange({ ...input, isRollover })}
        />
      )}
      {blockingReading && (
        <Button
          variant="text"
          label={t('meters.void.offer')}
          onPress={() => void voidReading(blockingReading)}
        />
      )}
    </Card>
  );
}

// The button's touch target supplies the padding.
const styles = StyleSheet.create({ cardWithButton: { paddingBottom: spacing.xs } });
