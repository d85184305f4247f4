import { useContext, useRef } from 'react';

import { scannerStore, selectScanReceiver } from '../../stores/scannerStore';
import { LayerIdContext } from '../overlays/ModalPortal';

/** Longer than a scanner's interval between keys, and shorter than the time to aim a scanner. */
const MIN_PAUSE_MS = 400;

interface ScanInNumberField {
  /** The input's `onChangeText`. */
  changeText: (text: string) => void;
  /** Call it on Enter. Returns whether `text` ended with a scan, which it then has forwarded. */
  forwardScan: (text: string) => boolean;
}

/**
 * A hardware scanner types into the focused field. This restores the number that was there, and
 * forwards the code to the `HardwareScanner` of the same screen or sheet. A number of more than
 * `maxDigitCount` digits counts as a bar code.
 */
export function useScanInNumberField(
  value: string,
  onChange: (text: string) => void,
  maxDigitCount = 6,
): ScanInNumberField {
  const layerId = useContext(LayerIdContext);
  const lastChangeMs = useRef(-Infinity);
  const textAtLastPause = useRef(value);
  const numberPattern = new RegExp(`^-?\\d{0,${maxDigitCount}}([.,]\\d{0,6})?$`);

  function changeText(text: string): void {
    if (performance.now() - lastChangeMs.current > MIN_PAUSE_MS) textAtLastPause.current = value;
    lastChangeMs.current = performance.now();
    onChange(text);
  }

  function forwardScan(text: string): boolean {
    const receiver = selectScanReceiver(scannerStore.getState(), layerId);
    const typedText = textAtLastPause.current;
    const isScan = numberPattern.test(typedText) && !numberPattern.test(text.trim());
    if (!receiver || !isScan) return false;

    onChange(typedText);
    // The scan replaces selected text, and otherwise follows it.
    receiver.onScan(text.startsWith(typedText) ? text.slice(typedText.length) : text);
    return true;
  }

  return { changeText, forwardScan };
}
