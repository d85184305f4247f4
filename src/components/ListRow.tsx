import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './layout/Flex';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar` or a thumbnail. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column gap="none" isFlexible>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="muted" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
