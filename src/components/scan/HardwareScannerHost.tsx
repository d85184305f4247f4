import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAdapters } from '../../hooks/useAdapters';
import { scannerStore, selectScanReceiver } from '../../stores/scannerStore';

function ScannerInput({ onScan }: { onScan: (code: string) => void }): ReactElement {
  const { HardwareScannerInput } = useAdapters();
  const focusRequestCount = useStore(scannerStore, (state) => state.focusRequestCount);
  return <HardwareScannerInput focusRequestCount={focusRequestCount} onScan={onScan} />;
}

/**
 * Mounts the scanner's input for the latest receiver of `layerId`. It stays outside the screens,
 * because a scroll view scrolls to a child that takes the focus.
 */
export function HardwareScannerHost({ layerId }: { layerId: string | null }): ReactElement | null {
  const receiver = useStore(scannerStore, (state) => selectScanReceiver(state, layerId));
  return receiver ? <ScannerInput onScan={receiver.onScan} /> : null;
}
