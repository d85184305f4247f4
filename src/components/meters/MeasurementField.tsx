import type { ReactElement } from 'react';

import { parseMeasurement } from '../../domain/meters/measurements';
import type { Limits } from '../../domain/meters/types';
import { SIGNED_NUMBER_KEYBOARD } from '../forms/keyboardTypes';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { RangeBar } from './RangeBar';

interface MeasurementFieldProps extends TextFieldProps {
  value: string;
  /** Omit them for a counter, which has no normal range and is never negative. */
  limits?: Limits;
}

/** A number with its unit, above a bar that shows where it lies in the normal range. */
export function MeasurementField({ limits, ...fieldProps }: MeasurementFieldProps): ReactElement {
  return (
    <>
      <TextField
        keyboardType={limits ? SIGNED_NUMBER_KEYBOARD : 'decimal-pad'}
        enterKeyHint="done"
        autoCorrect={false}
        {...fieldProps}
      />
      {limits && <RangeBar limits={limits} value={parseMeasurement(fieldProps.value)} />}
    </>
  );
}
