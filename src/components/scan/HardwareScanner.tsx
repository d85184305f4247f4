import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffectEvent, useLayoutEffect } from 'react';

import { addScanReceiver } from '../../stores/scannerStore';
import { LayerIdContext } from '../overlays/ModalPortal';
import { useScanHandler, type ScanHandler, type ScanListener } from './useScanHandler';

/** Passes each hardware scan to `submitCode` while the caller's screen or sheet is in front. */
export function useHardwareScanner({ submitCode, activeCode }: ScanHandler): void {
  const isFocused = useIsFocused();
  const layerId = useContext(LayerIdContext);
  const reportScan = useEffectEvent(submitCode);
  const isBusy = activeCode !== null;

  useLayoutEffect(() => {
    if (!isFocused) return;
    return addScanReceiver({ layerId, onScan: (code) => reportScan(code) });
  }, [isFocused, layerId]);

  // A scan can open a confirmation. The next scan must wait for the answer, not be lost.
  useLayoutEffect(() => {
    if (!isFocused || !isBusy) return;
    return addScanReceiver({ layerId, isFallback: true, onScan: (code) => reportScan(code) });
  }, [isFocused, isBusy, layerId]);
}

/** Invisible. Receives the codes of a hardware scanner, one at a time. */
export function HardwareScanner({ onScan }: { onScan: ScanListener }): null {
  useHardwareScanner(useScanHandler(onScan));
  return null;
}
