import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        trackColor={{ false: colors.fieldBorder, true: colors.accent }}
        thumbColor={colors.onHeader}
        ios_backgroundColor={colors.fieldBorder}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow title={title} subtitle={subtitle} icon={icon} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
