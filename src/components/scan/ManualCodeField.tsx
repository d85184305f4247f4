import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { requestScannerFocus } from '../../stores/scannerStore';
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

  function submitCode(text: string): void {
    if (text.trim() === '') {
      setIsMissing(true);
      return;
    }
    Keyboard.dismiss();
    requestScannerFocus();
    setCode('');
    onSubmit(text);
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
      // A scanner's Enter can arrive before the render that puts its last characters in `code`.
      onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
      trailing={
        <IconButton
          icon={ArrowRight}
          label={t('scan.submitCode')}
          color="accent"
          onPress={() => submitCode(code)}
        />
      }
    />
  );
}
