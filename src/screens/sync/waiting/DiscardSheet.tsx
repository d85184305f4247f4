import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { DependentUploads } from '../../../components/attachments/DependentUploads';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { findDependentUploads } from '../../../domain/attachments/attachmentItems';
import { findDependents } from '../../../domain/transactions/dependents';
import type { PendingTransaction } from '../../../domain/transactions/types';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useUserServices } from '../../../hooks/useServices';
import { useUploads } from '../../../hooks/useUploads';
import { discardChange } from '../../../services/discardChange';
import { ChangeRow } from './ChangeRow';

/** A sheet mounts all of its rows. */
const MAX_LISTED_DEPENDENT_COUNT = 50;

interface DiscardSheetProps {
  transaction: PendingTransaction;
  onClose: () => void;
}

/** Lists everything that would be deleted with `transaction`, and asks first. */
export function DiscardSheet({ transaction, onClose }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useUserServices();
  const runAction = useDeviceAction();
  const transactions = useStore(services.queueStore, (state) => state.transactions);
  const dependents = findDependents(transactions, transaction.localId);
  const unlistedCount = dependents.length - MAX_LISTED_DEPENDENT_COUNT;
  const count = dependents.length + 1;
  // On a small window the list of attachments is out of view, so the message counts them.
  const uploadCount = findDependentUploads(useUploads(), transactions, transaction.localId).length;

  async function confirmDiscard(): Promise<string> {
    onClose();
    await discardChange(services, transaction.localId);
    return t('sync.discard.done', { count });
  }

  const buttons = (
    <>
      <Button
        variant="danger"
        label={t('sync.discard.confirm', { count })}
        onPress={() => runAction(confirmDiscard)}
      />
      <Button variant="outline" label={t('sync.discard.keep')} onPress={onClose} />
    </>
  );
  return (
    <Sheet isOpen title={t('sync.discard.title')} onClose={onClose} footer={buttons}>
      <AppText color="muted">{t('sync.discard.message', { count: uploadCount })}</AppText>
      <ListCard>
        <ChangeRow transaction={transaction} />
      </ListCard>
      {dependents.length > 0 && (
        <ListCard title={t('sync.discard.dependents', { count: dependents.length })}>
          {dependents.slice(0, MAX_LISTED_DEPENDENT_COUNT).map((dependent) => (
            <ChangeRow key={dependent.localId} transaction={dependent} />
          ))}
          {unlistedCount > 0 && (
            <ListRow title={t('sync.discard.moreDependents', { count: unlistedCount })} />
          )}
        </ListCard>
      )}
      <DependentUploads localId={transaction.localId} />
    </Sheet>
  );
}
