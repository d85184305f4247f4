import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone } from '../constants/theme';
import { createStyles, useTheme } from '../hooks/useTheme';
import { SectionLabel } from './SectionLabel';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A section label at the top of the card. */
  title?: string;
  gap?: keyof typeof spacing;
  /** Colors the border, for a card that needs attention. */
  tone?: Tone;
  /** Marks the card whose record is open in the detail pane. */
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  title,
  gap = 'sm',
  tone,
  isSelected,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { gap: spacing[gap] },
    tone && { borderColor: colors[tone] },
    isSelected && styles.selected,
    style,
  ];
  const content = (
    <>
      {title ? <SectionLabel title={title} /> : null}
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={cardStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.accent },
}));
