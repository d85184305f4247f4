import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from './PasswordField';
import { MIN_PASSWORD_LENGTH, type PasswordForm } from './usePasswordForm';

interface NewPasswordFieldsProps {
  form: PasswordForm['form'];
  /** Runs on Enter in the last field. Omit it in a `FormScreen`, which handles Enter itself. */
  onSubmit?: () => void;
}

export function NewPasswordFields({ form, onSubmit }: NewPasswordFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword.label')}
        hint={t('auth.newPassword.hint', { minLength: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('repeatedPassword')}
      />
      <PasswordField
        control={form.control}
        name="repeatedPassword"
        label={t('auth.newPassword.repeat')}
        autoComplete="new-password"
        enterKeyHint={onSubmit ? 'go' : 'done'}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
