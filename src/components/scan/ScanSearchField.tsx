import type { ComponentProps, ReactElement } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { SearchField } from '../forms/SearchField';
import { HardwareScanner } from './HardwareScanner';
import { ScanSheet } from './ScanSheet';
import type { ScanListener } from './useScanHandler';

interface ScanSearchFieldProps extends Omit<ComponentProps<typeof SearchField>, 'onScan'> {
  /** Receives a code from the camera or a hardware scanner. A result of `false` keeps the camera open. */
  onScan: ScanListener;
  /** What to aim at. */
  scanHint?: string;
}

/** A search field whose scan button opens the scanner. A hardware scanner needs no tap. */
export function ScanSearchField({
  onScan,
  scanHint,
  ...fieldProps
}: ScanSearchFieldProps): ReactElement {
  const scanner = useDisclosure();
  return (
    <>
      <SearchField {...fieldProps} onScan={scanner.open} />
      <HardwareScanner onScan={onScan} />
      <ScanSheet isOpen={scanner.isOpen} onClose={scanner.close} hint={scanHint} onScan={onScan} />
    </>
  );
}
