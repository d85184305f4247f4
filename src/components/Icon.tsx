import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
