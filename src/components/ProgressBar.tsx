import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. A value outside that range is clamped, and NaN (0 of 0) shows as 0. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorName;
  /** Use `headerControl` in a header. */
  trackColor?: ColorName;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = 'success',
  trackColor = 'border',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
});
