import type { ReactElement } from 'react';

import { MAX_INTEGER_DIGIT_COUNT, parseMeasurement } from '../../domain/meters/measurements';
import type { Limits } from '../../domain/meters/types';
import { SIGNED_NUMBER_KEYBOARD } from '../forms/keyboardTypes';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { useSubmitOnEnter } from '../forms/useSubmitOnEnter';
import { useScanInNumberField } from '../scan/useScanInNumberField';
import { RangeBar } from './RangeBar';

interface MeasurementFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Omit them for a counter, which has no normal range and is never negative. */
  limits?: Limits;
}

/** A number with its unit, above a bar that shows where it lies in the normal range. */
export function MeasurementField({
  limits,
  onChangeText,
  onSubmitEditing,
  ...fieldProps
}: MeasurementFieldProps): ReactElement {
  const { value } = fieldProps;
  const { changeText, forwardScan } = useScanInNumberField(
    value,
    onChangeText,
    MAX_INTEGER_DIGIT_COUNT,
  );
  const enterKeyProps = useSubmitOnEnter();
  const submitField = onSubmitEditing ?? enterKeyProps.onSubmitEditing;
  return (
    <>
      <TextField
        keyboardType={limits ? SIGNED_NUMBER_KEYBOARD : 'decimal-pad'}
        enterKeyHint="done"
        autoCorrect={false}
        onChange={enterKeyProps.onChange}
        onChangeText={changeText}
        onSubmitEditing={(event) => {
          if (!forwardScan(event.nativeEvent.text)) submitField?.(event);
        }}
        {...fieldProps}
      />
      {limits && <RangeBar limits={limits} value={parseMeasurement(value)} />}
    </>
  );
}
