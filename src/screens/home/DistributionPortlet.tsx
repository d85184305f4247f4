import { sumBy } from 'es-toolkit/math/sumBy';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/layout/Flex';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenListLink } from './useOpenListLink';

/** One emergency among hundreds of planned jobs must still show. */
const MIN_VISIBLE_SHARE = 0.05;

/** Counts that are the parts of one total, as bars. Each bar opens its records. */
export function DistributionPortlet({
  portlet,
}: {
  portlet: Schemas['CountsPortlet'];
}): ReactElement {
  const { formatNumber } = useFormatter();
  const openListLink = useOpenListLink();
  const { counts } = portlet.payload;
  const maxCount = Math.max(...counts.map(({ count }) => count));

  return (
    <Card gap="none" style={styles.card}>
      <Column accessible gap="xs">
        <AppText variant="caption" color="muted">
          {portlet.title}
        </AppText>
        <AppText variant="figure">{formatNumber(sumBy(counts, ({ count }) => count))}</AppText>
      </Column>
      {counts.map(({ label, count, tone, link }) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${formatNumber(count)}`}
          onPress={() => openListLink(link, label)}
          style={styles.row}
        >
          <AppText variant="control" style={styles.label}>
            {label}
          </AppText>
          <Column aria-hidden isFlexible>
            <ProgressBar
              color={tone === 'neutral' ? 'info' : tone}
              progress={count && Math.max(MIN_VISIBLE_SHARE, count / maxCount)}
              accessibilityLabel={label}
            />
          </Column>
          <AppText variant="button" align="right" style={styles.count}>
            {formatNumber(count)}
          </AppText>
          <Icon icon={ChevronRight} color="muted" size={16} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { width: '38%' },
  count: { minWidth: 36, flexShrink: 0 },
});
