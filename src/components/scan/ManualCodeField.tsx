import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { TextField } from '../forms/TextField';
import { IconButton } from '../IconButton';

interface ManualCodeFieldProps {
  label: string;
  onSubmit: (code: string) => void;
}

export function ManualCodeField({ label, onSubmit }: ManualCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [isMissing, setIsMissing] = useState(false);

  function changeCode(text: string): void {
    setCode(text);
    setIsMissing(false);
  }

  function submitCode(): void {
    if (code.trim() === '') {
      setIsMissing(true);
      return;
    }
    Keyboard.dismiss();
    setCode('');
    onSubmit(code);
  }

  return (
    <TextField
      label={label}
      value={code}
      error={isMissing ? t('scan.codeRequired') : undefined}
      placeholder={t('scan.codePlaceholder')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      onChangeText={changeCode}
      onSubmitEditing={submitCode}
      trailing={
        <IconButton
          icon={ArrowRight}
          label={t('scan.submitCode')}
          color="accent"
          onPress={submitCode}
        />
      }
    />
  );
}
