import { useTranslation } from 'react-i18next';

import type { Balance } from '../../../domain/inventory/types';
import type { Change } from '../../../domain/transactions/types';
import { useConfirm } from '../../../hooks/useOverlays';
import { useSaveChanges } from '../../../hooks/useSaveChanges';

/** Returns a function that asks for confirmation, and then reconciles the counts of `balances`. */
export function useReconciliation(): (balances: Balance[]) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { saveChanges } = useSaveChanges();

  return async (balances) => {
    const changes = balances.flatMap(({ id: balanceId, countLocalId }): Change[] =>
      countLocalId ? [{ kind: 'inventory.reconcile', payload: { countLocalId, balanceId } }] : [],
    );
    const count = changes.length;
    const isConfirmed = await confirm({
      title: t('counts.reconcile.confirmTitle', { count, bin: balances[0]?.bin ?? '' }),
      message: t('counts.reconcile.confirmMessage'),
      confirmLabel: t('counts.reconcile.confirm', { count }),
    });
    if (!isConfirmed) return;
    await saveChanges(changes, {
      successMessage: t('counts.reconcile.saved', { count }),
      isOneTapAction: true,
    });
  };
}
