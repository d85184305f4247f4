import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Flex';
import { radius, spacing } from '../../../constants/theme';
import type { LogEntry } from '../../../database/logTable';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';

const LEVEL_APPEARANCES = {
  info: { icon: Info, color: 'muted' },
  warn: { icon: CircleAlert, color: 'warning' },
  error: { icon: TriangleAlert, color: 'danger' },
} as const;

export function LogRow({ entry: { at, level, message } }: { entry: LogEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDate } = useFormatter();
  const { icon, color } = LEVEL_APPEARANCES[level];
  const timestamp = `${formatDay(at)} ${formatDate(at, t('sync.log.timePattern'))}`;

  return (
    <Card gap="xs" style={styles.card}>
      <Row>
        <Icon icon={icon} color={color} size={16} />
        <AppText variant="captionStrong" color={color}>
          {joinDetails(timestamp, level !== 'info' && t(`sync.log.level.${level}`))}
        </AppText>
      </Row>
      <AppText>{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs, paddingVertical: spacing.md, borderRadius: radius.field },
});
