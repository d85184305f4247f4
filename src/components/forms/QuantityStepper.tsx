import { round } from 'es-toolkit/math/round';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { fonts, radius, sizes, spacing } from '../../constants/theme';
import { parseDecimal } from '../../domain/parseNumber';
import { useIsSoftKeyboardOpen } from '../../hooks/useIsSoftKeyboardOpen';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Flex';
import { useScanInNumberField } from '../scan/useScanInNumberField';
import { Touchable } from '../Touchable';
import { FieldError } from './FieldError';
import { useSubmitOnEnter } from './useSubmitOnEnter';

interface QuantityStepperProps {
  /** The accessible name. Wrap the stepper in a `Field` to show a label. */
  label: string;
  /** The text as typed. Read it with `parseDecimal`. */
  value: string;
  onChange: (value: string) => void;
  unit?: string;
  error?: string;
  /** The lowest value that the minus button reaches. */
  min?: number;
  ref?: Ref<TextInput>;
}

export function QuantityStepper({
  label,
  value,
  onChange,
  unit,
  error,
  min = 0,
  ref,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const isSoftKeyboardOpen = useIsSoftKeyboardOpen();
  const enterKeyProps = useSubmitOnEnter();
  const { changeText, forwardScan } = useScanInNumberField(value, onChange);
  const quantity = parseDecimal(value) ?? 0;

  function addToQuantity(delta: number): void {
    onChange(String(Math.max(min, round(quantity + delta, 2))));
  }

  return (
    <Column gap="sm">
      <Row gap="md">
        <Touchable
          aria-label={t('common.decrease')}
          disabled={quantity <= min}
          onPress={() => addToQuantity(-1)}
          style={styles.stepButton}
        >
          <Icon icon={Minus} size={24} />
        </Touchable>
        <View style={[styles.box, Boolean(error) && styles.invalid]}>
          <TextInput
            ref={ref}
            aria-label={label}
            value={value}
            onChangeText={changeText}
            onChange={enterKeyProps.onChange}
            onSubmitEditing={(event) => {
              if (!forwardScan(event.nativeEvent.text)) enterKeyProps.onSubmitEditing?.(event);
            }}
            // A hardware keyboard keeps the focus, to type the next quantity.
            submitBehavior={isSoftKeyboardOpen ? 'blurAndSubmit' : 'submit'}
            inputMode="decimal"
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            cursorColor={colors.accent}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            style={styles.input}
          />
          {unit ? (
            <AppText variant="caption" color="muted" align="center">
              {unit}
            </AppText>
          ) : null}
        </View>
        <Touchable
          aria-label={t('common.increase')}
          onPress={() => addToQuantity(1)}
          style={styles.stepButton}
        >
          <Icon icon={Plus} size={24} />
        </Touchable>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepButton: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.text,
  },
  box: {
    flex: 1,
    minHeight: 88,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  input: {
    width: '100%',
    minHeight: sizes.control,
    padding: 0,
    fontFamily: fonts.bold,
    fontSize: 36,
    textAlign: 'center',
    color: colors.text,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
