import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { lightTheme, radius, sizes, spacing, typography } from '../constants/theme';
import type { MapPin } from './platformAdapters';

// A saturated color inside a white ring stands out on both light and dark maps.
const { colors } = lightTheme;

export function PinMarker({ pin, isSelected }: { pin: MapPin; isSelected: boolean }): ReactElement {
  const isCluster = pin.clusterCount !== undefined;
  return (
    <View style={styles.touchTarget} collapsable={false}>
      <View
        style={[
          styles.pin,
          isCluster && styles.cluster,
          isSelected && styles.selected,
          { backgroundColor: colors[pin.tone] },
        ]}
      >
        {isCluster ? (
          <Text style={styles.count} allowFontScaling={false}>
            {pin.clusterCount}
          </Text>
        ) : (
          <View style={styles.center} />
        )}
      </View>
    </View>
  );
}

export function OwnPositionMarker(): ReactElement {
  return (
    <View style={styles.halo}>
      <View style={[styles.pin, styles.ownPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.35)',
  },
  cluster: { minWidth: 40, height: 40, paddingHorizontal: spacing.sm },
  selected: { minWidth: 42, height: 42, borderWidth: 5 },
  center: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.surface },
  count: { ...typography.captionStrong, color: colors.surface },
  halo: { padding: spacing.sm, borderRadius: radius.pill, backgroundColor: '#1A73E833' },
  ownPosition: { minWidth: 20, height: 20, backgroundColor: '#1A73E8' },
});
