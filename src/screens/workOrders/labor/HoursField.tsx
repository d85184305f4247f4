import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Chip } from '../../../components/Chip';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column, Row } from '../../../components/layout/Flex';
import { parseHours } from '../../../domain/parseNumber';
import { useFormatter } from '../../../hooks/useFormatter';

const PRESET_HOURS = [0.5, 1, 2, 4];

interface HoursFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label?: string;
  hint?: string;
}

export function HoursField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: HoursFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useFormatter();
  const { field } = useController({ control, name });
  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name={name}
        label={label ?? t('workOrders.labor.hours')}
        hint={hint ?? t('workOrders.labor.hoursHint')}
        unit={t('common.format.hourUnit')}
        // The decimal keypads have no colon. These two layouts open with digits and can reach one.
        keyboardType={Platform.select({
          ios: 'numbers-and-punctuation',
          android: 'visible-password',
        })}
        autoCorrect={false}
        enterKeyHint="done"
        selectTextOnFocus
      />
      <Row canWrap>
        {PRESET_HOURS.map((hours) => (
          <Chip
            key={hours}
            label={formatHours(hours)}
            isSelected={hours === parseHours(field.value)}
            onPress={() => field.onChange(String(hours))}
          />
        ))}
      </Row>
    </Column>
  );
}
