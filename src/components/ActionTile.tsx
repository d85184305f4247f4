import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A secondary action of a detail screen. Place several in a `Grid`. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  return (
    <Card gap="xs" accessibilityLabel={label} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="accent" size={22} />
      <AppText variant="captionStrong" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
