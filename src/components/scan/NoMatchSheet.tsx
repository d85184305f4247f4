import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchType } from '../../domain/scan/codeMatches';
import { getErrorCategory } from '../../services/errors';
import type { LookupResult } from '../../services/scan/lookupCode';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlays/Sheet';
import { HardwareScanner } from './HardwareScanner';

export type LookupOutcome<Type extends MatchType> = LookupResult<Type> | { error: unknown };

interface NoMatchSheetProps {
  code: string;
  types: readonly MatchType[];
  outcome: LookupOutcome<MatchType>;
  onScan: (code: string) => void;
  onClose: () => void;
}

/** Says why the lookup of `code` found nothing. */
export function NoMatchSheet({
  code,
  types,
  outcome,
  onScan,
  onClose,
}: NoMatchSheetProps): ReactElement {
  const { t } = useTranslation();

  function describeFailure(): { title: string; detail?: string; advice: string } {
    if ('error' in outcome) {
      const category = getErrorCategory(outcome.error);
      return {
        title: t(`common.readError.${category}.title`),
        advice: t(`common.readError.${category}.advice`),
      };
    }
    return {
      title: t('scan.noMatch.title'),
      detail: t('scan.noMatch.searched', {
        types: types
          .map((type) => t(`scan.types.${type}`))
          .join(', ')
          .toLowerCase(),
      }),
      advice: outcome.isLocal ? t('scan.noMatch.offlineAdvice') : t('scan.noMatch.advice'),
    };
  }

  const { title, detail, advice } = describeFailure();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      footer={<Button label={t('scan.scanAgain')} onPress={onClose} />}
    >
      <ListCard>
        <ListRow icon={ScanBarcode} tone="warning" title={code} subtitle={detail} />
      </ListCard>
      <AppText color="muted">{advice}</AppText>
      <HardwareScanner onScan={onScan} />
    </Sheet>
  );
}
