import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../hooks/useTheme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onFocus' | 'onBlur'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it dims while pressed or disabled, and shows the keyboard focus. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={({ pressed }) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
        isFocused && styles.focused,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
  // The ring overlaps the edge, so that part of it shows where a scroll view clips the rest.
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 3,
    outlineOffset: -1,
    outlineColor: colors.focusRing,
  },
}));
