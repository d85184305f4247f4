import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout/Flex';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
