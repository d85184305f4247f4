import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, sizes, spacing, type Tone } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

const MAX_OPTIONS_PER_LINE = 4;

interface SegmentedChoiceProps<Value> extends FieldProps {
  /** `tone` and `icon` apply while the option is selected. */
  options: readonly { value: Value; label: string; tone?: Tone; icon?: LucideIcon }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedChoice<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SegmentedChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // Short labels get equal widths, and long ones wrap to another line.
  const minWidth = `${84 / Math.min(options.length, MAX_OPTIONS_PER_LINE)}%` as const;
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.group}>
        {options.map(({ value: optionValue, label, tone = 'accent', icon = Check }) => {
          const isSelected = optionValue === value;
          const selectedStyle = {
            borderWidth: 2,
            borderColor: colors[tone],
            backgroundColor: colors[`${tone}Tint`],
          };
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(optionValue)}
              style={[styles.option, { minWidth }, isSelected && selectedStyle]}
            >
              {isSelected && <Icon icon={icon} color={tone} size={18} />}
              <AppText variant="button" color={isSelected ? tone : 'text'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
}));
