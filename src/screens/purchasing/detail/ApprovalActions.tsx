import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { buildDecisionChange, getDocumentNumber } from '../../../domain/purchasing/documents';
import type { DocumentType, PurchasingDocument } from '../../../domain/purchasing/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useConfirm } from '../../../hooks/useOverlays';
import { useSaveChanges } from '../../../hooks/useSaveChanges';

interface ApprovalActionsProps {
  type: DocumentType;
  document: PurchasingDocument;
}

export function ApprovalActions({ type, document }: ApprovalActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const formatMoney = useMoneyFormatter();
  const { saveChanges } = useSaveChanges();
  const { id, rowstamp, total } = document;
  const number = getDocumentNumber(document);

  async function approveDocument(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('purchasing.approval.confirmTitle', { number }),
      message: t('purchasing.approval.confirmMessage'),
      confirmLabel: t('purchasing.approval.confirmLabel', { total: formatMoney(total) }),
      cancelLabel: t('common.notNow'),
    });
    if (!isConfirmed) return;
    await saveChanges([buildDecisionChange({ type, id }, { rowstamp, status: 'APPR' })], {
      successMessage: t('purchasing.approval.approved', { number }),
      isOneTapAction: true,
    });
  }

  return (
    <>
      <Button
        variant="outline"
        label={t('purchasing.rejection.reject')}
        onPress={() => navigation.navigate('RejectionForm', { type, id })}
      />
      <Button
        isFlexible
        icon={Check}
        label={t('purchasing.approval.approve')}
        onPress={approveDocument}
      />
    </>
  );
}
