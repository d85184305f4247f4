import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import type { Balance } from '../../../domain/inventory/types';
import { useHasPendingChanges } from '../../../hooks/useChangedRecords';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';
import { formatSignedNumber } from '../formatSignedNumber';
import { RowCard } from '../RowCard';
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
  const hasPendingChanges = useHasPendingChanges('balance', id);

  if (!countStatus || !countedAt || countedAt < startedAt) {
    return (
      <RowCard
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
    <RowCard
      icon={icon}
      tone={tone}
      title={description}
      subtitle={hasPendingChanges ? `${countText}\n${t('common.notSynced')}` : countText}
      trailing={
        <Badge
          tone={tone}
          label={variance ? `${statusText} ${formatSignedNumber(variance, formatter)}` : statusText}
        />
      }
      onPress={onPress}
    />
  );
}
