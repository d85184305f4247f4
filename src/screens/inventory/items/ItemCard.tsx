import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { STOCK_APPEARANCES, StockBadge } from '../../../components/inventory/StockBadge';
import { Column, Row } from '../../../components/layout/Flex';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { spacing } from '../../../constants/theme';
import type { ItemSummary, StockStatus } from '../../../domain/inventory/types';
import { useFormatter } from '../../../hooks/useFormatter';

interface ItemCardProps {
  item: Pick<ItemSummary, 'itemnum' | 'description' | 'issueUnit'>;
  quantity: number;
  stockStatus?: StockStatus;
  isSelected: boolean;
  onPress: () => void;
}

export function ItemCard({
  item,
  quantity,
  stockStatus = 'inStock',
  isSelected,
  onPress,
}: ItemCardProps): ReactElement {
  const { formatNumber } = useFormatter();
  const hasStockWarning = stockStatus !== 'inStock';
  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.card}>
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <AppText variant="cardTitle" numberOfLines={2}>
            {item.description}
          </AppText>
          <Row canWrap>
            <AppText variant="caption" color="muted">
              {item.itemnum}
            </AppText>
            {hasStockWarning && <StockBadge status={stockStatus} />}
            <NotSyncedBadge type="item" id={item.itemnum} />
          </Row>
        </Column>
        <Column gap="none" align="flex-end">
          <AppText
            variant="heading"
            color={hasStockWarning ? STOCK_APPEARANCES[stockStatus].tone : 'text'}
          >
            {formatNumber(quantity)}
          </AppText>
          <AppText variant="caption" color="muted">
            {item.issueUnit}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md },
});
