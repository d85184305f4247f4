import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column, Row } from './layout/Flex';

interface RecordCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle: string;
  isSelected?: boolean;
  onPress: () => void;
  /** Badges, which follow the subtitle and wrap below it. */
  children?: ReactNode;
  /** Puts the badges below the subtitle even where they would fit beside it. */
  hasBadgeRow?: boolean;
}

/** One record in a list, with an icon and badges. */
export function RecordCard({
  icon,
  tone,
  title,
  subtitle,
  children,
  hasBadgeRow,
  ...cardProps
}: RecordCardProps): ReactElement {
  return (
    <Card {...cardProps} style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" isFlexible>
          <AppText variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          <Row justify="space-between" gap="xs" canWrap>
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {subtitle}
            </AppText>
            <Row gap="xs" canWrap style={hasBadgeRow && styles.badgeRow}>
              {children}
            </Row>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md },
  badgeRow: { width: '100%' },
});
