import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { HardwareScannerInputProps } from '../platformAdapters';
import { useScannerStack } from '../useScannerStack';

const FOCUS_INTERVAL_MS = 300;

/** The text inputs of all instances, to tell them from a field that the user is typing in. */
const scannerInputs = new WeakSet<object>();

/** React Native delivers key events only to a focused text input, so this is a hidden one. */
export function HardwareScannerInput({ onScan }: HardwareScannerInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const isTopmost = useScannerStack();

  useEffect(() => {
    const input = inputRef.current;
    if (!input) return;
    scannerInputs.add(input);

    const acquireFocus = (): void => {
      const focusedInput = TextInput.State.currentlyFocusedInput();
      const isUserTyping = focusedInput && !scannerInputs.has(focusedInput);
      if (isTopmost() && !isUserTyping) input.focus();
    };

    acquireFocus();
    // No event reports that another field lost focus, so the focus is polled.
    const interval = setInterval(acquireFocus, FOCUS_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isTopmost]);

  function submitCode(text: string): void {
    inputRef.current?.clear();
    const code = text.trim();
    if (code) onScan(code);
  }

  return (
    <TextInput
      ref={inputRef}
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
      onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view of size 0.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
