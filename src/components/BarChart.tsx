import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '../constants/theme';
import { createStyles } from '../hooks/useTheme';

const CHART_HEIGHT = 66;
const MIN_BAR_HEIGHT = 4;

interface BarChartProps {
  /** Oldest first. The last bar is highlighted. */
  values: number[];
  /** States the trend in words. */
  accessibilityLabel: string;
}

export function BarChart({ values, accessibilityLabel }: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(...values, Number.MIN_VALUE);
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.chart}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index === values.length - 1 && styles.latestBar,
            { height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * CHART_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: { flex: 1, maxWidth: 24, borderRadius: spacing.xs, backgroundColor: colors.infoTint },
  latestBar: { backgroundColor: colors.info },
}));
