import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Cog from 'lucide-react-native/icons/cog';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMatchKey, type CodeMatch, type MatchType } from '../../domain/scan/codeMatches';
import { getErrorCategory } from '../../services/errors';
import type { LookupResult } from '../../services/scan/lookupCode';
import { joinDetails } from '../../i18n/createFormatter';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlays/Sheet';
import { HardwareScanner } from './HardwareScanner';

const MATCH_ICONS: Record<MatchType, LucideIcon> = {
  workOrder: ClipboardList,
  asset: Cog,
  location: MapPin,
  item: Package,
  bin: Archive,
};

export type LookupOutcome<Type extends MatchType> = LookupResult<Type> | { error: unknown };

interface LookupSheetProps<Type extends MatchType> {
  code: string;
  types: readonly Type[];
  outcome: LookupOutcome<Type>;
  onSelect: (match: CodeMatch<Type>) => void;
  onScan: (code: string) => void;
  onClose: () => void;
}

/** The outcome of a lookup that did not find exactly one match. */
export function LookupSheet<Type extends MatchType>({
  code,
  types,
  outcome,
  onSelect,
  onScan,
  onClose,
}: LookupSheetProps<Type>): ReactElement {
  const { t } = useTranslation();

  if ('matches' in outcome && outcome.matches.length > 0) {
    const subtitle = t('scan.chooser.subtitle', { count: outcome.matches.length, code });
    return (
      <Sheet isOpen onClose={onClose} title={t('scan.chooser.title')} subtitle={subtitle}>
        <ListCard>
          {outcome.matches.map((match) => (
            <ListRow
              key={getMatchKey(match)}
              icon={MATCH_ICONS[match.type]}
              tone="accent"
              title={match.description}
              subtitle={joinDetails(describeType(match.type), match.code)}
              onPress={() => onSelect(match)}
            />
          ))}
        </ListCard>
        <HardwareScanner onScan={onScan} />
      </Sheet>
    );
  }

  function describeType(type: MatchType): string {
    return t(`scan.types.${type}`);
  }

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
        types: types.map(describeType).join(', ').toLowerCase(),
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
