import type { LucideIcon } from 'lucide-react-native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { StockStatus } from '../../domain/inventory/types';
import { Badge } from '../Badge';

export const STOCK_APPEARANCES: Record<StockStatus, { icon: LucideIcon; tone: Tone }> = {
  inStock: { icon: PackageCheck, tone: 'success' },
  low: { icon: TrendingDown, tone: 'warning' },
  out: { icon: PackageX, tone: 'danger' },
};

export function StockBadge({ status }: { status: StockStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STOCK_APPEARANCES[status]} label={t(`inventory.stockStatus.${status}`)} />;
}
