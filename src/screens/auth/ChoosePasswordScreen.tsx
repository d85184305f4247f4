import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { Column } from '../../components/layout/Flex';
import { useServices } from '../../hooks/useServices';
import type { TemporarySignIn } from '../../services/auth/AuthService';
import { AuthLayout } from './AuthLayout';
import { NewPasswordFields } from './NewPasswordFields';
import { usePasswordForm } from './usePasswordForm';

/** The second step of a sign-in with a temporary password. */
export function ChoosePasswordScreen({ signIn }: { signIn: TemporarySignIn }): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { form, submitForm, isSubmitting, errorMessage } = usePasswordForm(signIn.password);

  return (
    <AuthLayout title={t('auth.choosePassword.title')} subtitle={t('auth.choosePassword.subtitle')}>
      <NewPasswordFields form={form} onSubmit={submitForm} />
      <FormError message={errorMessage} />
      <Column gap="xs">
        <Button
          label={t('auth.choosePassword.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        <Button
          variant="text"
          label={t('auth.choosePassword.cancel')}
          isDisabled={isSubmitting}
          onPress={() => auth.cancelTemporarySignIn()}
        />
      </Column>
    </AuthLayout>
  );
}
