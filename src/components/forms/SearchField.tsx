import debounce from 'lodash.debounce';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { requestScannerFocus } from '../../stores/scannerStore';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useFieldStyles } from './useFieldStyles';

const DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text after a pause in typing, and at once on Enter or Clear. */
  onSearch: (text: string) => void;
  /** Shows the scan button. */
  onScan?: () => void;
  initialText?: string;
  autoFocus?: boolean;
  accessibilityLabel?: string;
}

export function SearchField({
  placeholder,
  onSearch,
  onScan,
  initialText = '',
  autoFocus,
  accessibilityLabel = placeholder,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [text, setText] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);
  const [runDebounced] = useState(() =>
    debounce((callback: () => void) => callback(), DEBOUNCE_MS),
  );
  useEffect(() => runDebounced.cancel, [runDebounced]);

  function changeText(nextText: string): void {
    setText(nextText);
    runDebounced(() => onSearch(nextText.trim()));
  }

  function clearText(): void {
    runDebounced.cancel();
    setText('');
    onSearch('');
  }

  function submitText(): void {
    runDebounced.flush();
    requestScannerFocus();
  }

  return (
    <View style={[styles.box, { borderColor: colors.border }, isFocused && styles.focused]}>
      <Icon icon={Search} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={accessibilityLabel}
        value={text}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={1.3}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={changeText}
        onSubmitEditing={submitText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <View style={styles.trailingButtons}>
        {text !== '' && (
          <IconButton icon={X} label={t('common.clearSearch')} color="muted" onPress={clearText} />
        )}
        {onScan && (
          <IconButton
            icon={ScanBarcode}
            label={t('common.scanCode')}
            color="accent"
            onPress={onScan}
          />
        )}
      </View>
    </View>
  );
}
