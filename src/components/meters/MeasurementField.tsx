import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { parseMeasurement } from '../../domain/meters/measurements';
import type { Limits } from '../../domain/meters/types';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { RangeBar } from './RangeBar';

interface MeasurementFieldProps extends TextFieldProps {
  value: string;
  /** Omit them for a counter, which has no normal range and is never negative. */
  limits?: Limits;
}

// The decimal keypad has no minus sign.
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
} as const);

/** A number with its unit, above a bar that shows where it lies in the normal range. */
export function MeasurementField({ limits, ...fieldProps }: MeasurementFieldProps): ReactElement {
  return (
    <>
      <TextField
        keyboardType={limits ? SIGNED_KEYBOARD : 'decimal-pad'}
        enterKeyHint="done"
        autoCorrect={false}
        {...fieldProps}
      />
      {limits && <RangeBar limits={limits} value={parseMeasurement(fieldProps.value)} />}
    </>
  );
}
