import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { getDocumentNumber } from '../../../domain/purchasing/documents';
import type { PurchasingDocument } from '../../../domain/purchasing/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConfirm } from '../../../hooks/useOverlays';
import { useSaveChanges } from '../../../hooks/useSaveChanges';

interface DraftProps {
  draft: PurchasingDocument;
}

function useChangeDraftStatus({
  id: prId,
  rowstamp,
}: PurchasingDocument): (status: 'WAPPR' | 'CAN', successMessage: string) => Promise<boolean> {
  const { saveChanges } = useSaveChanges();
  return (status, successMessage) =>
    saveChanges([{ kind: 'requisition.changeStatus', payload: { prId, rowstamp, status } }], {
      successMessage,
      isOneTapAction: true,
    });
}

export function DraftActions({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const changeStatus = useChangeDraftStatus(draft);
  return (
    <>
      <Button
        variant="outline"
        label={t('purchasing.draft.edit')}
        onPress={() => navigation.navigate('RequisitionForm', { prId: draft.id })}
      />
      <Button
        isFlexible
        label={t('purchasing.draft.submit')}
        onPress={() => changeStatus('WAPPR', t('purchasing.draft.submitted'))}
      />
    </>
  );
}

export function CancelDraftButton({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const changeStatus = useChangeDraftStatus(draft);

  async function cancelDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('purchasing.draft.cancelTitle', { number: getDocumentNumber(draft) }),
      message: t('purchasing.draft.cancelMessage'),
      confirmLabel: t('purchasing.draft.cancelConfirm'),
      cancelLabel: t('purchasing.draft.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await changeStatus('CAN', t('purchasing.draft.cancelled'));
  }

  return <Button variant="text" label={t('purchasing.draft.cancel')} onPress={cancelDraft} />;
}
