import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon';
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

/** The whole row is the switch, so that it is one large touch target and one focus stop. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={styles.thumb}>{value && <Icon icon={Check} color="header" size={14} />}</View>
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

const useStyles = createStyles(({ colors }) => ({
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colors.fieldBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onHeader,
  },
}));
