import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { spacing, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './layout/Flex';

interface NoticeCardProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  onPress?: () => void;
}

export function NoticeCard({ tone, icon, title, message, onPress }: NoticeCardProps): ReactElement {
  const tint = useTheme().colors[`${tone}Tint`];
  return (
    <Card
      onPress={onPress}
      style={{ backgroundColor: tint, borderColor: tint, paddingVertical: spacing.md }}
    >
      <Row gap="md">
        <Icon icon={icon} color={tone} size={24} />
        <Column gap="none" isFlexible>
          <AppText variant="cardTitle" color={tone}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color={tone}>
              {message}
            </AppText>
          ) : null}
        </Column>
        {onPress && <Icon icon={ChevronRight} color={tone} />}
      </Row>
    </Card>
  );
}
