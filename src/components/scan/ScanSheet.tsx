import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { ScannerPanel } from './ScannerPanel';
import type { ScanListener } from './useScanHandler';

interface ScanSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The sheet closes when this has finished, unless its result is `false`. */
  onScan: ScanListener;
  title?: string;
  hint?: string;
  /** Stays open until the user taps Done. */
  isContinuous?: boolean;
  /** Shown below the scanner, for example the result of the last scan. */
  children?: ReactNode;
}

function OpenScanSheet({
  onClose,
  onScan,
  title,
  hint,
  isContinuous,
  children,
}: ScanSheetProps): ReactElement {
  const { t } = useTranslation();
  // The camera stays mounted during the exit animation, and may see a neighboring label.
  const isFinished = useRef(false);

  function closeSheet(): void {
    isFinished.current = true;
    onClose();
  }

  async function handleScan(code: string): Promise<void> {
    if (isFinished.current) return;
    const result = await onScan(code);
    if (result !== false && !isContinuous) closeSheet();
  }

  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      title={title ?? t('common.scanCode')}
      footer={isContinuous && <Button label={t('common.done')} onPress={closeSheet} />}
    >
      <ScannerPanel hint={hint} onScan={handleScan} />
      {children}
    </Sheet>
  );
}

/** The scanner in a sheet, for a scan button. */
export function ScanSheet(props: ScanSheetProps): ReactElement | null {
  return props.isOpen ? <OpenScanSheet {...props} /> : null;
}
