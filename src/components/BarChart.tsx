import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '../constants/theme';
import { createStyles } from '../hooks/useTheme';

const MIN_BAR_HEIGHT = 4;

interface BarChartProps {
  /** Oldest first. The last bar is highlighted. */
  values: number[];
  /** States the trend in words. */
  accessibilityLabel: string;
  height?: number;
}

export function BarChart({ values, accessibilityLabel, height = 66 }: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(...values, Number.MIN_VALUE);
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.chart, { height }]}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index === values.length - 1 && styles.latestBar,
            { height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: { flex: 1, maxWidth: 24, borderRadius: spacing.xs, backgroundColor: colors.infoTint },
  latestBar: { backgroundColor: colors.info },
}));
