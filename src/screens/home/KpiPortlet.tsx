import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Flex';
import { useConnection } from '../../hooks/useConnectionStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenListLink } from './useOpenListLink';

export function KpiPortlet({ portlet }: { portlet: Schemas['KpiPortlet'] }): ReactElement {
  const { t } = useTranslation();
  const { formatHours, formatQuantity } = useFormatter();
  const openListLink = useOpenListLink();
  const { value, unit, target, isHigherBetter, trend, link } = portlet.payload;
  // The site's finished work is not downloaded, so an offline list would contradict the figure.
  const canOpenList = useConnection().mode === 'online' && link !== undefined;

  function formatValue(figure: number | null): string {
    if (figure === null) return t('home.kpi.noValue');
    return unit === 'hours' ? formatHours(figure) : formatQuantity(figure, '%');
  }

  function renderTarget(): ReactElement | null {
    if (target === null || value === null) return null;
    const isMet = isHigherBetter ? value >= target : value <= target;
    const missedKey = isHigherBetter ? 'belowTarget' : 'aboveTarget';
    const label = t(`home.kpi.${isMet ? 'targetMet' : missedKey}`, { target: formatValue(target) });
    return (
      <Badge
        tone={isMet ? 'success' : 'warning'}
        icon={isMet ? Check : TriangleAlert}
        label={label}
      />
    );
  }

  return (
    <Card onPress={canOpenList ? () => openListLink(link, portlet.title) : undefined}>
      <Row gap="lg" align="flex-end">
        <Column gap="xs" align="flex-start" style={styles.summary}>
          <AppText variant="caption" color="muted">
            {portlet.title}
          </AppText>
          <Row align="baseline" canWrap>
            <AppText variant={value === null ? 'heading' : 'figure'}>{formatValue(value)}</AppText>
            <AppText variant="caption" color="muted">
              {t('home.kpi.latestPeriod')}
            </AppText>
          </Row>
          {renderTarget()}
        </Column>
        <Column gap="xs" isFlexible>
          <BarChart
            values={trend.map((period) => period.value ?? 0)}
            accessibilityLabel={t('home.kpi.trend', {
              values: trend.map((period) => formatValue(period.value)).join(', '),
            })}
          />
          <Row gap="xs" justify="flex-end">
            <AppText variant="badge" color="muted" align="right">
              {t('home.kpi.periods', { count: trend.length })}
            </AppText>
            {canOpenList && <Icon icon={ChevronRight} color="muted" size={16} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { width: '58%' },
});
