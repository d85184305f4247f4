import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { ScreenProps } from '../../../navigation/types';
import { FormHeading } from './FormHeading';
import { NoteField } from './NoteField';

export function NoteFormScreen({ route }: ScreenProps<'NoteForm'>): ReactElement {
  const { woId, localId } = route.params;
  const { t } = useTranslation();
  const { saveChanges, errorMessage } = useSaveChanges();
  const editedPayload = useQueuedTransaction('note.create', localId)?.payload;
  const form = useForm({
    defaultValues: { text: editedPayload?.text ?? '' },
    resolver: zodResolver(
      z.object({ text: z.string().trim().min(1, t('workOrders.note.required')) }),
    ),
  });

  function saveNote({ text }: { text: string }): Promise<boolean> {
    return saveChanges([{ kind: 'note.create', payload: { woId, text } }], {
      successMessage: t('workOrders.note.saved'),
      editedLocalId: localId,
    });
  }

  return (
    <FormScreen
      title={t(localId ? 'workOrders.note.edit' : 'workOrders.note.add')}
      form={form}
      submitLabel={t('workOrders.note.save')}
      onSubmit={saveNote}
      errorMessage={errorMessage}
    >
      <FormHeading woId={woId} />
      <Card>
        <NoteField
          control={form.control}
          name="text"
          placeholder={t('workOrders.note.placeholder')}
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}
