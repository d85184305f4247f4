import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Cog from 'lucide-react-native/icons/cog';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMatchKey, type CodeMatch, type MatchType } from '../../domain/scan/codeMatches';
import { joinDetails } from '../../i18n/createFormatter';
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

interface MatchChooserSheetProps<Type extends MatchType> {
  code: string;
  matches: CodeMatch<Type>[];
  onSelect: (match: CodeMatch<Type>) => void;
  onScan: (code: string) => void;
  onClose: () => void;
}

/** Asks which record is meant when several have `code`. */
export function MatchChooserSheet<Type extends MatchType>({
  code,
  matches,
  onSelect,
  onScan,
  onClose,
}: MatchChooserSheetProps<Type>): ReactElement {
  const { t } = useTranslation();
  const subtitle = t('scan.chooser.subtitle', { count: matches.length, code });
  return (
    <Sheet isOpen onClose={onClose} title={t('scan.chooser.title')} subtitle={subtitle}>
      <ListCard>
        {matches.map((match) => (
          <ListRow
            key={getMatchKey(match)}
            icon={MATCH_ICONS[match.type]}
            tone="accent"
            title={match.description}
            subtitle={joinDetails(t(`scan.types.${match.type}`), match.code)}
            onPress={() => onSelect(match)}
          />
        ))}
      </ListCard>
      <HardwareScanner onScan={onScan} />
    </Sheet>
  );
}
