import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';
import type { ChangeEvent, ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../src/platform/platformAdapters';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel, onChange, onClose } = props;

  function formatLimit(limit: Date | undefined): string | undefined {
    return mode === 'date' && limit ? format(limit, INPUT_FORMATS.date) : undefined;
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const parsedValue = parse(target.value, INPUT_FORMATS[mode], value);
    if (!target.validity.valid || !isValid(parsedValue)) return;
    const timeOfDay = { hours: value.getHours(), minutes: value.getMinutes() };
    onChange(mode === 'date' ? set(parsedValue, timeOfDay) : parsedValue);
  }

  return (
    <div className="preview-date-picker">
      <input
        type={mode}
        data-testid="date-time-picker"
        aria-label={accessibilityLabel}
        defaultValue={format(value, INPUT_FORMATS[mode])}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        autoFocus
        onChange={handleChange}
      />
      <button
        className="preview-button"
        data-testid="date-time-picker-done"
        onClick={() => {
          onChange(value);
          onClose();
        }}
      >
        Done
      </button>
    </div>
  );
}
