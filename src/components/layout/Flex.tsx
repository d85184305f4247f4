import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({
  canWrap,
  style,
  ...flexProps
}: FlexProps & { canWrap?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.row, canWrap && [styles.wrap, { rowGap: spacing.xs }], style]}
      {...flexProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
});
