import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useScanHandler, type ScanListener } from './useScanHandler';

/** Invisible. Receives the codes of a hardware scanner while its screen is focused. */
export function HardwareScanner({ onScan }: { onScan: ScanListener }): ReactElement | null {
  const { HardwareScannerInput } = useAdapters();
  const { submitCode } = useScanHandler(onScan);
  return useIsFocused() ? <HardwareScannerInput onScan={submitCode} /> : null;
}
