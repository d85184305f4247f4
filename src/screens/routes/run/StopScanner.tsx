import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { HardwareScanner } from '../../../components/scan/HardwareScanner';
import { ScanSheet } from '../../../components/scan/ScanSheet';
import type { RouteStop } from '../../../domain/routes/types';
import { matchesCode } from '../../../domain/scan/codes';
import { useToast } from '../../../hooks/useOverlays';

interface StopScannerProps {
  stops: RouteStop[];
  /** Whether the camera is shown. A hardware scanner works either way. */
  isOpen: boolean;
  onClose: () => void;
  onSelect: (seq: number) => void;
}

/** Jumps to the stop whose tag is scanned. */
export function StopScanner({ stops, isOpen, onClose, onSelect }: StopScannerProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [candidates, setCandidates] = useState<RouteStop[]>([]);

  function handleCode(code: string): boolean {
    const matches = stops.filter(({ assetnum, location, barcode }) =>
      matchesCode(code, assetnum ?? location, barcode),
    );
    const [match] = matches;
    if (!match) {
      showToast({ tone: 'warning', message: t('routes.stop.notOnRoute', { code }) });
      return false;
    }
    if (matches.length === 1) onSelect(match.seq);
    else setCandidates(matches);
    return true;
  }

  const options = candidates.map((stop) => ({
    value: stop.seq,
    label: t('routes.stop.number', {
      stopNumber: stops.indexOf(stop) + 1,
      stopCount: stops.length,
    }),
    description: stop.description,
  }));
  return (
    <>
      <HardwareScanner onScan={handleCode} />
      <ScanSheet
        isOpen={isOpen}
        onClose={onClose}
        onScan={handleCode}
        title={t('routes.stop.scanTitle')}
        hint={t('routes.stop.scanHint')}
      />
      <OptionSheet
        isOpen={options.length > 0}
        onClose={() => setCandidates([])}
        title={t('routes.stop.chooseStop')}
        options={options}
        onSelect={onSelect}
      />
    </>
  );
}
