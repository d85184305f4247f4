import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/forms/FormTextField';

const MAX_NOTE_LENGTH = 2000;

interface NoteFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  placeholder: string;
  autoFocus?: boolean;
}

export function NoteField<Values extends FieldValues, Output>(
  props: NoteFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('workOrders.note.label')}
      multiline
      maxLength={MAX_NOTE_LENGTH}
    />
  );
}
