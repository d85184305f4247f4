import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { Column } from '../layout/Flex';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`, without a time zone. */
  value: string | null;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker, getCurrentTime } = useAdapters();
  const { formatDay } = useFormatter();
  const picker = useDisclosure();
  const pattern = VALUE_PATTERNS[mode];

  function togglePicker(): void {
    Keyboard.dismiss();
    if (picker.isOpen) picker.close();
    else picker.open();
  }

  return (
    <Column gap="sm">
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? Calendar : Clock}
        valueText={value && mode === 'date' ? formatDay(value) : value}
        onPress={togglePicker}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          accessibilityLabel={fieldProps.label}
          value={value ? parse(value, pattern, getCurrentTime()) : getCurrentTime()}
          onChange={(date) => onChange(format(date, pattern))}
          onClose={picker.close}
        />
      )}
    </Column>
  );
}
