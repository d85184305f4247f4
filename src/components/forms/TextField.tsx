import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fonts, spacing, typography } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './useFieldStyles';
import { useSubmitOnEnter } from './useSubmitOnEnter';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  unit?: string | null;
  /** An `IconButton` at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  unit,
  trailing,
  onFocus,
  onBlur,
  onSubmitEditing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const enterKeyProps = useSubmitOnEnter();
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            Boolean(unit && inputProps.value) && styles.measurement,
            inputProps.multiline && styles.multiline,
          ]}
          onChange={enterKeyProps.onChange}
          onSubmitEditing={onSubmitEditing ?? enterKeyProps.onSubmitEditing}
          {...inputProps}
        />
        {unit ? <AppText color="muted">{unit}</AppText> : null}
        {trailing && <View style={fieldStyles.trailingButtons}>{trailing}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  measurement: { fontFamily: fonts.semibold, fontSize: typography.heading.fontSize },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
