import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import { ReadFallback } from '../../../components/ReadFallback';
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
  const [rowstamp] = useState((queuedPayload ?? document).rowstamp);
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
  const read = useRecord(params.type, params.id);
  if (read.data) return <RejectionForm {...params} document={read.data} />;
  return (
    <Screen title={t('purchasing.rejection.reject')}>
      <ReadFallback read={read} />
    </Screen>
  );
}
