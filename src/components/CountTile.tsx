import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** Below this window width at the default text size, the labels of three tiles in a row need some of the padding. */
const FULL_PADDING_MIN_WIDTH = 360;

interface CountTileProps {
  value: string | number;
  label: string;
  color?: ColorName;
  isSelected?: boolean;
  onPress?: () => void;
}

/** A figure with its label. Place several in a `Grid`. */
export function CountTile({
  value,
  label,
  color,
  isSelected,
  onPress,
}: CountTileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_PADDING_MIN_WIDTH;
  return (
    <Card
      gap="none"
      accessibilityLabel={`${label}: ${value}`}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
      <AppText variant="figure" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: spacing.md, paddingLeft: 14, paddingRight: spacing.xs },
  narrowTile: { paddingLeft: 9 },
});
