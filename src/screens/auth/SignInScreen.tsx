import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { FormTextField } from '../../components/forms/FormTextField';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Flex';
import { useServices } from '../../hooks/useServices';
import { AuthLayout } from './AuthLayout';
import { PasswordField } from './PasswordField';
import { useSignInForm } from './useSignInForm';

export function SignInScreen({ serverUrl }: { serverUrl: string }): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { form, submitForm, isSubmitting, errorMessage } = useSignInForm();

  return (
    <AuthLayout title={t('auth.signInTitle')} subtitle={t('auth.signInSubtitle')}>
      <FormTextField
        control={form.control}
        name="username"
        label={t('auth.username')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
      <FormError message={errorMessage} />
      <Column gap="xs">
        <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
        <Row justify="center">
          <Icon icon={Server} color="muted" size={16} />
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {serverUrl}
          </AppText>
          <Button
            variant="text"
            label={t('auth.change')}
            accessibilityLabel={t('auth.changeServer')}
            isDisabled={isSubmitting}
            onPress={() => auth.selectServer(null)}
          />
        </Row>
      </Column>
    </AuthLayout>
  );
}
