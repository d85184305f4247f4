import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/FormTextField';
import { IconButton } from '../../components/IconButton';

export function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values, Values>>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="muted"
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
