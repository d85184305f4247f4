import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { typography, type ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
});
