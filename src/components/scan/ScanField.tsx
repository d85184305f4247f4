import type { ParseKeys } from 'i18next';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeMatch, MatchType } from '../../domain/scan/codeMatches';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { Button } from '../Button';
import { FieldError } from '../forms/FieldError';
import { Column } from '../layout/Flex';
import { HardwareScanner } from './HardwareScanner';
import { ScanSheet } from './ScanSheet';
import { useCodeLookup } from './useCodeLookup';

interface ScanFieldProps<Type extends MatchType> {
  label: string;
  types: readonly Type[];
  /** The message for a `code` that no record has. */
  noMatchKey?: ParseKeys;
  /** Fills the form from `match`, or returns the reason that it does not fit. */
  onMatch: (match: CodeMatch<Type>) => string | undefined | Promise<string | undefined>;
}

/** A form's scan button and hardware scanner. A code that does not fit leaves the form as it is. */
export function ScanField<Type extends MatchType>({
  label,
  types,
  noMatchKey = 'scan.unknownCode',
  onMatch,
}: ScanFieldProps<Type>): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useHapticFeedback();
  const scanner = useDisclosure();
  const [error, setError] = useState<string>();

  function showResult(errorMessage: string | undefined): void {
    setError(errorMessage);
    if (errorMessage) playFeedback('error');
  }

  const lookup = useCodeLookup(
    types,
    async (match) => showResult(await onMatch(match)),
    (code) => showResult(t(noMatchKey, { code })),
  );

  return (
    <Column gap="sm">
      <Button variant="outline" icon={ScanBarcode} label={label} onPress={scanner.open} />
      <FieldError message={error} />
      <HardwareScanner onScan={lookup.handleCode} />
      <ScanSheet
        title={label}
        isOpen={scanner.isOpen}
        onClose={scanner.close}
        onScan={lookup.handleCode}
      />
      {lookup.sheet}
    </Column>
  );
}
