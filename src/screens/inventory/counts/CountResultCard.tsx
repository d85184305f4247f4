import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import type { ColorName } from '../../../constants/theme';
import type { Balance } from '../../../domain/inventory/types';
import {
  getBalanceAtCount,
  getLastCountVariance,
  hasOpenCount,
} from '../../../domain/inventory/variance';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHasGrant } from '../../../hooks/useProfile';
import { joinDetails } from '../../../i18n/createFormatter';
import { COUNT_APPEARANCES } from './countAppearances';
import { useVarianceFormatter } from './useVarianceFormatter';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

function Figure({ label, value, color }: FigureProps): ReactElement {
  return (
    <Column accessible gap="none">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="heading" color={color}>
        {value}
      </AppText>
    </Column>
  );
}

interface CountResultCardProps {
  /** A balance that has a count. */
  balance: Balance;
  /** Omit it if the user cannot reconcile now. */
  onReconcile?: () => void;
}

export function CountResultCard({ balance, onReconcile }: CountResultCardProps): ReactElement {
  const { id, itemnum, storeroom, bin, countedAt } = balance;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatNumber } = useFormatter();
  const formatVariance = useVarianceFormatter();
  const canCount = useHasGrant('inventory.count');
  const countedQty = balance.physicalCount ?? 0;
  const balanceAtCount = getBalanceAtCount(countedQty, balance.variance ?? 0);
  const variance = getLastCountVariance(balance);
  const status = balance.countStatus ?? variance.status;

  return (
    <Card gap="md">
      <Column gap="xs">
        <Row justify="space-between" canWrap>
          <AppText variant="captionStrong" color="muted">
            {joinDetails(bin, balance.storeroomName)}
          </AppText>
          <Badge {...COUNT_APPEARANCES[status]} label={t(`counts.status.${status}`)} />
        </Row>
        <Row justify="space-between" canWrap>
          <AppText variant="cardTitle">{balance.description}</AppText>
          <NotSyncedBadge type="balance" id={id} />
        </Row>
        <AppText variant="caption" color="muted">
          {joinDetails(itemnum, balance.countedByName, countedAt && formatDateTime(countedAt))}
        </AppText>
      </Column>
      <Row justify="space-between" canWrap>
        <Figure label={t('counts.review.onRecord')} value={formatNumber(balanceAtCount)} />
        <Figure label={t('counts.review.counted')} value={formatNumber(countedQty)} />
        <Figure
          label={t('counts.review.variance')}
          value={formatVariance(variance)}
          color={status === 'flagged' ? 'warning' : 'text'}
        />
      </Row>
      {hasOpenCount(balance) && (canCount || onReconcile) && (
        <Row>
          {canCount && (
            <Button
              variant="outline"
              label={t('counts.review.recount')}
              accessibilityLabel={t('counts.review.recountBin', { bin })}
              isFlexible
              onPress={() =>
                navigation.navigate('CountForm', {
                  itemnum,
                  fromStoreroom: storeroom,
                  fromBin: bin,
                })
              }
            />
          )}
          {onReconcile && (
            <Button
              variant="outline"
              label={t('counts.reconcile.action')}
              accessibilityLabel={t('counts.reconcile.bin', { bin })}
              isFlexible
              onPress={onReconcile}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
