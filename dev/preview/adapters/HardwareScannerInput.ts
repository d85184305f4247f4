import { useEffect, useEffectEvent } from 'react';

import type { HardwareScannerInputProps } from '../../../src/platform/platformAdapters';

/** Treats whatever is typed outside a text field, up to Enter, as one scan. */
export function HardwareScannerInput({ onScan }: HardwareScannerInputProps): null {
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    let typedText = '';

    function handleKeyDown(event: KeyboardEvent): void {
      const isInTextField =
        event.target instanceof Element && event.target.matches('input, textarea');
      if (isInTextField || event.ctrlKey || event.metaKey) return;

      const code = typedText.trim();
      // A space or Enter that belongs to a scan must not also press the focused button.
      if (code && [' ', 'Enter'].includes(event.key)) {
        event.preventDefault();
        event.stopPropagation();
      }
      if (event.key.length === 1) typedText += event.key;
      if (event.key !== 'Enter') return;
      typedText = '';
      if (code) reportScan(code);
    }

    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);

  return null;
}
