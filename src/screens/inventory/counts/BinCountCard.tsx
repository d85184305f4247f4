import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { RecordCard } from '../../../components/RecordCard';
import type { Balance } from '../../../domain/inventory/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';
import { formatSignedNumber } from '../formatSignedNumber';
import { COUNT_APPEARANCES } from './countAppearances';

interface BinCountCardProps {
  balance: Balance;
  /** A count dated before this belongs to an earlier count of the storeroom. */
  startedAt: string;
  onPress: () => void;
}

export function BinCountCard({ balance, startedAt, onPress }: BinCountCardProps): ReactElement {
  const { id, description, bin, itemnum, countedAt, countStatus, physicalCount, variance } =
    balance;
  const { t } = useTranslation();
  const formatter = useFormatter();

  if (!countStatus || !countedAt || countedAt < startedAt) {
    return (
      <RecordCard
        icon={Circle}
        title={description}
        subtitle={joinDetails(bin, itemnum)}
        onPress={onPress}
      />
    );
  }
  const { icon, tone } = COUNT_APPEARANCES[countStatus];
  const countText = joinDetails(bin, t('counts.counted', { qty: physicalCount ?? 0 }));
  const statusText = t(`counts.status.${countStatus}`);
  return (
    <RecordCard icon={icon} tone={tone} title={description} subtitle={countText} onPress={onPress}>
      <Badge
        tone={tone}
        label={variance ? `${statusText} ${formatSignedNumber(variance, formatter)}` : statusText}
      />
      <NotSyncedBadge type="balance" id={id} />
    </RecordCard>
  );
}
