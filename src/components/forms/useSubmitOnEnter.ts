import { createContext, useContext, useRef } from 'react';
import type { TextInputProps } from 'react-native';

import { useIsSoftKeyboardOpen } from '../../hooks/useIsSoftKeyboardOpen';

/** A hardware scanner sends Enter within this time of a code's last character. */
const MAX_SCANNER_KEY_INTERVAL_MS = 80;

/** Submits the enclosing form. */
export const SubmitFormContext = createContext<(() => unknown) | null>(null);

/**
 * Returns the props with which Enter in a single-line input submits its form. The soft keyboard's
 * return key and the Enter that ends a scan only complete the field.
 */
export function useSubmitOnEnter(): Pick<TextInputProps, 'onChange' | 'onSubmitEditing'> {
  const submitForm = useContext(SubmitFormContext);
  const isSoftKeyboardOpen = useIsSoftKeyboardOpen();
  const lastChangeMs = useRef(-Infinity);

  return {
    onChange() {
      lastChangeMs.current = performance.now();
    },
    onSubmitEditing() {
      const isScan = performance.now() - lastChangeMs.current < MAX_SCANNER_KEY_INTERVAL_MS;
      if (!isScan && !isSoftKeyboardOpen) submitForm?.();
    },
  };
}
