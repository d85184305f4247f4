import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Card } from '../../../components/Card';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Flex';
import { buildDecisionChange, getDocumentNumber } from '../../../domain/purchasing/documents';
import type { PurchasingDocument } from '../../../domain/purchasing/types';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { RootParamList, ScreenProps } from '../../../navigation/types';
import { DocumentCard } from '../list/DocumentCard';

const MAX_REASON_LENGTH = 2000;

function RejectionForm({
  type,
  id,
  localId,
  document,
}: RootParamList['RejectionForm'] & { document: PurchasingDocument }): ReactElement {
  const { t } = useTranslation();
  const { saveChanges, errorMessage } = useSaveChanges();
  const queuedPayload = useQueuedTransaction(`${type}.changeStatus`, localId)?.payload;
  const { rowstamp } = queuedPayload ?? document;
  const number = getDocumentNumber(document);
  const form = useForm({
    defaultValues: { reason: queuedPayload?.reason ?? '' },
    resolver: zodResolver(
      z.object({ reason: z.string().trim().min(1, t('purchasing.rejection.reasonRequired')) }),
    ),
  });

  return (
    <FormScreen
      title={t('purchasing.rejection.reject')}
      form={form}
      submitLabel={t('purchasing.rejection.submit', { number })}
      onSubmit={({ reason }) =>
        saveChanges([buildDecisionChange({ type, id }, { rowstamp, status: 'CAN', reason })], {
          successMessage: t('purchasing.rejection.rejected', { number }),
          editedLocalId: localId,
        })
      }
      errorMessage={errorMessage}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('purchasing.rejection.reason')}
          hint={t('purchasing.rejection.reasonHint')}
          placeholder={t('purchasing.rejection.reasonPlaceholder')}
          maxLength={MAX_REASON_LENGTH}
          multiline
          autoFocus
        />
      </Card>
      <Column>
        <DocumentCard type={type} document={document} />
      </Column>
    </FormScreen>
  );
}

export function RejectionFormScreen({
  route: { params },
}: ScreenProps<'RejectionForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader
      title={t('purchasing.rejection.reject')}
      read={useRecord(params.type, params.id)}
      renderForm={(document) => <RejectionForm {...params} document={document} />}
    />
  );
}
