import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import type { PendingTransaction } from '../../../domain/transactions/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getPresentation, hasEditor } from '../changePresentations';
import { isMovable, type ChangeSheetName, type ChangeState } from './changeState';
import { LockedNotice } from './LockedNotice';
import { useChangeText } from './useChangeText';

interface ActionsSheetProps {
  transaction: PendingTransaction;
  state: ChangeState;
  onOpenSheet: (name: ChangeSheetName) => void;
  onClose: () => void;
}

export function ActionsSheet({
  transaction,
  state,
  onOpenSheet,
  onClose,
}: ActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, subtitle, subject } = useChangeText(transaction);
  const { kind, payload, localId } = transaction;
  const presentation = getPresentation(kind);
  const isEditable = transaction.state !== 'sending';

  function openRecord(): void {
    onClose();
    presentation.openRecord(navigation, payload);
  }

  function openEditor(): void {
    onClose();
    presentation.openEditor?.(navigation, payload, localId);
  }

  return (
    <Sheet
      isOpen
      overline={t(`sync.state.${state}`)}
      title={title}
      subtitle={subtitle}
      onClose={onClose}
    >
      {state === 'unconfirmed' && <LockedNotice />}
      <ListCard>
        <ListRow icon={FileText} title={t('sync.openRecord', { subject })} onPress={openRecord} />
        {isEditable && hasEditor(transaction) && (
          <ListRow icon={Pencil} title={t('sync.edit')} onPress={openEditor} />
        )}
        {isEditable && isMovable(transaction) && (
          <ListRow
            icon={ArrowRightLeft}
            title={t('sync.move')}
            onPress={() => onOpenSheet('move')}
          />
        )}
        {isEditable && (
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('sync.discard.action')}
            onPress={() => onOpenSheet('discard')}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
