import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
