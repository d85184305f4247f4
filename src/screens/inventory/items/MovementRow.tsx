import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import type { Tone } from '../../../constants/theme';
import type { Movement } from '../../../domain/inventory/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useUserServices } from '../../../hooks/useServices';
import { joinDetails } from '../../../i18n/createFormatter';
import { formatSignedNumber } from '../formatSignedNumber';

const MOVEMENT_APPEARANCES: Record<Movement['type'], { icon: LucideIcon; tone: Tone }> = {
  opening: { icon: PackagePlus, tone: 'neutral' },
  issue: { icon: PackageMinus, tone: 'accent' },
  return: { icon: Undo2, tone: 'success' },
  transfer: { icon: ArrowLeftRight, tone: 'info' },
  adjustment: { icon: Scale, tone: 'warning' },
  offset: { icon: Scale, tone: 'warning' },
};

export function MovementRow({ movement }: { movement: Movement }): ReactElement {
  const { localId, type, qty, returnableQty, bin, wonum, occurredAt, enteredByName } = movement;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isPending = useStore(useUserServices().queueStore, ({ transactions }) =>
    transactions.some((transaction) => transaction.localId === localId),
  );
  const transferKey = qty < 0 ? 'transferOut' : 'transferIn';
  const returnedQty = type === 'issue' ? -qty - returnableQty : 0;
  const binText = joinDetails(
    t('inventory.binName', { bin }),
    isPending ? t('common.notSynced') : enteredByName,
  );
  const timeText = joinDetails(
    formatter.formatDateTime(occurredAt),
    returnedQty > 0 && t('inventory.movements.returnedQty', { qty: returnedQty }),
  );

  return (
    <ListRow
      {...MOVEMENT_APPEARANCES[type]}
      title={t(`inventory.movements.types.${type === 'transfer' ? transferKey : type}`, {
        wonum: wonum ?? t('workOrderChanges.unknownWorkOrder'),
      })}
      subtitle={`${binText}\n${timeText}`}
      trailing={
        <AppText variant="cardTitle" color={qty > 0 ? 'success' : 'text'}>
          {formatSignedNumber(qty, formatter)}
        </AppText>
      }
    />
  );
}
