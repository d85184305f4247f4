import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { Sheet } from '../../components/overlays/Sheet';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import type { TemporarySignIn } from '../../services/auth/AuthService';
import { NewPasswordFields } from './NewPasswordFields';
import { usePasswordForm } from './usePasswordForm';

/** The second step of a re-login with a temporary password, over the current screen. */
export function ChoosePasswordSheet({ signIn }: { signIn: TemporarySignIn }): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { user } = useProfile();
  const { form, submitForm, isSubmitting, errorMessage } = usePasswordForm(signIn.password);

  return (
    <Sheet
      isOpen
      overline={user.displayName}
      title={t('auth.choosePassword.title')}
      onClose={() => auth.cancelTemporarySignIn()}
      footer={
        <Button
          label={t('auth.choosePassword.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AppText color="muted">{t('auth.choosePassword.afterReset')}</AppText>
      <NewPasswordFields form={form} onSubmit={submitForm} />
      <FormError message={errorMessage} />
    </Sheet>
  );
}
