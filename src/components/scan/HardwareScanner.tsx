import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffectEvent, useLayoutEffect } from 'react';

import { addScanReceiver } from '../../stores/scannerStore';
import { LayerIdContext } from '../overlays/ModalPortal';
import { useScanHandler, type ScanListener } from './useScanHandler';

/** Passes each hardware scan to `onScan` while the caller's screen or sheet is in front. */
export function useHardwareScanner(onScan: (code: string) => void): void {
  const isFocused = useIsFocused();
  const layerId = useContext(LayerIdContext);
  const reportScan = useEffectEvent(onScan);

  useLayoutEffect(() => {
    if (!isFocused) return;
    return addScanReceiver({ layerId, onScan: (code) => reportScan(code) });
  }, [isFocused, layerId]);
}

/** Invisible. Receives the codes of a hardware scanner, one at a time. */
export function HardwareScanner({ onScan }: { onScan: ScanListener }): null {
  useHardwareScanner(useScanHandler(onScan).submitCode);
  return null;
}
