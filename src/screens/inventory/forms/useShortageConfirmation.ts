import { useTranslation } from 'react-i18next';

import { findBin, getSource } from '../../../domain/inventory/bins';
import type { Item } from '../../../domain/inventory/types';
import type { Change } from '../../../domain/transactions/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useConfirm } from '../../../hooks/useOverlays';
import { useProfile } from '../../../hooks/useProfile';
import { useCanSendAtOnce } from '../useCanSendAtOnce';

/**
 * Returns a function that resolves to whether `change` may be saved. It asks first if the change
 * takes more than the known balance and has to wait for Sync.
 */
export function useShortageConfirmation(): (change: Change, item?: Item) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { formatQuantity } = useFormatter();
  const { allowsNegativeBalances } = useProfile().site;
  const canSendAtOnce = useCanSendAtOnce();

  return async ({ kind, payload }, item) => {
    if (kind !== 'inventory.issue' && kind !== 'inventory.transfer') return true;
    const currentBal = findBin(item, getSource(payload))?.currentBal ?? 0;
    if (payload.qty <= currentBal || canSendAtOnce) return true;
    return confirm({
      title: t('inventory.form.shortage.title'),
      message: t(`inventory.form.shortage.${allowsNegativeBalances ? 'negative' : 'refusal'}`, {
        bin: payload.fromBin,
        quantity: formatQuantity(currentBal, item?.issueUnit),
      }),
      confirmLabel: t('inventory.form.shortage.confirm'),
    });
  };
}
