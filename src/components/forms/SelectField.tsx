import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../layout/Flex';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './useFieldStyles';

interface SelectFieldProps extends FieldProps {
  /** The current value in words. */
  valueText: string | null | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field whose value is chosen elsewhere: in a sheet, a searchable list or a date picker. */
export function SelectField({
  valueText,
  placeholder,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const text = valueText ?? placeholder ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        style={[styles.box, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Column isFlexible style={{ paddingVertical: spacing.sm }}>
          <AppText color={valueText ? 'text' : 'muted'} numberOfLines={2}>
            {text}
          </AppText>
        </Column>
        <Icon icon={icon} color="muted" />
      </Touchable>
    </Field>
  );
}
