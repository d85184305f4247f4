import { without } from 'es-toolkit/array/without';
import { createStore } from 'zustand';

interface ScanReceiver {
  /** The sheet that contains the receiver, or `null` on a screen. */
  layerId: string | null;
  /** It also stands in for a sheet that has no receiver. */
  isFallback?: boolean;
  onScan: (code: string) => void;
}

interface ScannerState {
  /** In mount order. */
  receivers: ScanReceiver[];
  focusRequestCount: number;
}

/** A hardware scanner types on the device's one keyboard, so this store is global. */
export const scannerStore = createStore<ScannerState>(() => ({
  receivers: [],
  focusRequestCount: 0,
}));

/** Returns the keyboard focus to the hardware scanner, unless a text field holds it. */
export function requestScannerFocus(): void {
  scannerStore.setState(({ focusRequestCount }) => ({ focusRequestCount: focusRequestCount + 1 }));
}

/** Returns the latest receiver of the screen or sheet `layerId`. */
export function selectScanReceiver(
  { receivers }: ScannerState,
  layerId: string | null,
): ScanReceiver | undefined {
  return (
    receivers.findLast((receiver) => receiver.layerId === layerId) ??
    receivers.findLast(({ isFallback }) => isFallback)
  );
}

/** Returns a function that removes `receiver`. */
export function addScanReceiver(receiver: ScanReceiver): () => void {
  scannerStore.setState(({ receivers }) => ({ receivers: [...receivers, receiver] }));
  requestScannerFocus();
  return () =>
    scannerStore.setState(({ receivers }) => ({ receivers: without(receivers, receiver) }));
}
