import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { radius, sizes, spacing } from '../constants/theme';
import { createStyles, useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  danger: 'onAccent',
  outline: 'text',
  text: 'accent',
} as const;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a `Row`. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled,
  isFlexible,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isPending, setIsPending] = useState(false);
  // Two presses can arrive before the render that applies `isPending`.
  const isLocked = useRef(false);
  const isBusy = isLoading || isPending;
  const labelColor = LABEL_COLORS[variant];

  function handlePress(): void {
    if (isLocked.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isLocked.current = true;
    setIsPending(true);
    void result.finally(() => {
      isLocked.current = false;
      setIsPending(false);
    });
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[styles.button, styles[variant], isFlexible && styles.flexible, isBusy && styles.busy]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && <Icon icon={icon} color={labelColor} size={18} />}
      <AppText variant="button" color={labelColor} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  outline: { borderWidth: 1, borderColor: colors.text },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  busy: { opacity: 0.85 },
  flexible: { flex: 1, paddingHorizontal: spacing.md },
}));
