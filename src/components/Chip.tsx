import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { radius, sizes, spacing } from '../constants/theme';
import { createStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout/Flex';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Shows a chevron, for a chip that opens an `OptionSheet`. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'surface' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <AppText variant="control" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {hasMenu && <Icon icon={ChevronDown} color={color} size={16} />}
      </Row>
    </Touchable>
  );
}

/** A row of chips that scrolls to the edges of a parent with the standard screen padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
