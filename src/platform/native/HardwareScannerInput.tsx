import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, TextInput } from 'react-native';

import type { HardwareScannerInputProps } from '../platformAdapters';

/** Long enough for a tapped field to report its focus, and for a sheet's window to open. */
const FOCUS_DELAY_MS = 200;

/** React Native delivers key events only to a focused text input, so this is a hidden one. */
export function HardwareScannerInput({
  focusRequestCount,
  onScan,
}: HardwareScannerInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  // Controlled, because the native view ignores `clear()` while it is ahead of the last render.
  const [text, setText] = useState('');

  useEffect(() => {
    async function acquireFocus(): Promise<void> {
      // A screen reader would follow the focus into a field that it cannot describe.
      if (await AccessibilityInfo.isScreenReaderEnabled()) return;
      if (!TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
    }

    const timer = setTimeout(acquireFocus, FOCUS_DELAY_MS);
    const subscription = Keyboard.addListener('keyboardDidHide', acquireFocus);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [focusRequestCount]);

  function submitCode(typedText: string): void {
    setText('');
    const code = typedText.trim();
    if (code) onScan(code);
  }

  return (
    <TextInput
      ref={inputRef}
      value={text}
      style={styles.hidden}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      disableKeyboardShortcuts
      accessibilityElementsHidden
      importantForAccessibility="no"
      onChangeText={setText}
      onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view of size 0.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
