import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { ScreenProps } from '../../../navigation/types';
import { SkipReasonField } from '../SkipReasonField';

export function SkipReasonFormScreen({ route }: ScreenProps<'SkipReasonForm'>): ReactElement {
  const { localId, payload: queuedPayload } = route.params;
  const { t } = useTranslation();
  const { saveChanges, errorMessage } = useSaveChanges();
  const inspection = useRecord('inspection', queuedPayload.inspectionId).data;
  const stop = inspection?.stops.find(({ seq }) => seq === queuedPayload.seq);
  const form = useForm({ defaultValues: { reason: queuedPayload.reason } });

  function saveReason({ reason }: { reason: string }): Promise<boolean> {
    const payload = { ...queuedPayload, reason: reason.trim() };
    return saveChanges([{ kind: 'inspection.skipStop', payload }], { editedLocalId: localId });
  }

  return (
    <FormScreen
      title={t('routes.skip.editTitle')}
      form={form}
      submitLabel={t('routes.skip.save')}
      onSubmit={saveReason}
      errorMessage={errorMessage}
    >
      {stop && (
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {stop.description}
        </AppText>
      )}
      <SkipReasonField control={form.control} />
    </FormScreen>
  );
}
