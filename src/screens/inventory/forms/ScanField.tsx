import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/forms/FieldError';
import { Column } from '../../../components/layout/Flex';
import { HardwareScanner } from '../../../components/scan/HardwareScanner';
import { ScanSheet } from '../../../components/scan/ScanSheet';
import { useCodeLookup } from '../../../components/scan/useCodeLookup';
import type { CodeMatch, MatchType } from '../../../domain/scan/codeMatches';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { useUserServices } from '../../../hooks/useServices';
import { lookupCode } from '../../../services/scan/lookupCode';

interface ScanFieldProps<Type extends MatchType> {
  label: string;
  types: readonly Type[];
  /** Fills the form from `match`, or returns the reason that it does not fit. */
  onMatch: (match: CodeMatch<Type>) => string | undefined;
}

/** A form's scan button and hardware scanner. A code that does not fit leaves the form as it is. */
export function ScanField<Type extends MatchType>({
  label,
  types,
  onMatch,
}: ScanFieldProps<Type>): ReactElement {
  const { t } = useTranslation();
  const services = useUserServices();
  const playFeedback = useHapticFeedback();
  const scanner = useDisclosure();
  const [error, setError] = useState<string>();
  const lookup = useCodeLookup(types, (match) => showResult(onMatch(match)));

  function showResult(errorMessage: string | undefined): void {
    setError(errorMessage);
    if (errorMessage) playFeedback('error');
  }

  async function handleCode(code: string): Promise<void> {
    const result = await lookupCode(services, code, types).catch(() => null);
    // The lookup's sheet explains a failure, and offers the choice between several matches.
    if (!result || result.matches.length > 1) {
      await lookup.handleCode(code);
      return;
    }
    const [match] = result.matches;
    showResult(match ? onMatch(match) : t('inventory.form.unknownCode', { code }));
  }

  return (
    <Column gap="sm">
      <Button variant="outline" icon={ScanBarcode} label={label} onPress={scanner.open} />
      <FieldError message={error} />
      <HardwareScanner onScan={handleCode} />
      <ScanSheet
        title={label}
        isOpen={scanner.isOpen}
        onClose={scanner.close}
        onScan={handleCode}
      />
      {lookup.sheet}
    </Column>
  );
}
