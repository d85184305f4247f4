import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/FormTextField';
import { IconButton } from '../../components/IconButton';
import type { SignInForm } from './useSignInForm';

export function PasswordField({ form, submit }: Pick<SignInForm, 'form' | 'submit'>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      control={form.control}
      name="password"
      label={t('auth.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      enterKeyHint="go"
      onSubmitEditing={submit}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="muted"
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
