import type { TFunction } from 'i18next';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { OUTCOME_APPEARANCES } from '../../../components/assets/OutcomeBadge';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';

const INITIAL_ENTRY_COUNT = 5;

interface HistoryCardProps {
  history: Schemas['AssetHistoryEntry'][];
  moves?: Schemas['AssetMove'][];
}

function describeEntry(
  { localId, kind, status }: Schemas['AssetHistoryEntry'],
  moves: Schemas['AssetMove'][],
  t: TFunction,
): ComponentProps<typeof ListRow> {
  const move = moves.find((candidate) => candidate.localId === localId);
  if (move) {
    return {
      icon: ArrowRightLeft,
      tone: 'info',
      title: t('assets.activity.moved', { location: move.toDescription }),
      subtitle:
        move.fromDescription && t('assets.activity.movedFrom', { location: move.fromDescription }),
    };
  }
  if (status) {
    const outcome = status === 'missing' ? 'missing' : 'found';
    return { ...OUTCOME_APPEARANCES[outcome], title: t(`assets.activity.${outcome}`) };
  }
  if (kind === 'audit.finish') return { icon: ScanSearch, title: t('assets.activity.audited') };
  return { icon: Pencil, title: t('assets.activity.edited') };
}

/** The moves, edits and audits of an asset or a location, newest first. */
export function HistoryCard({ history, moves = [] }: HistoryCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  if (history.length === 0) return null;

  return (
    <ListCard title={t('assets.activity.title')}>
      {history
        .slice(-visibleCount)
        .reverse()
        .map((entry) => {
          const row = describeEntry(entry, moves, t);
          const subtitle = joinDetails(row.subtitle, entry.userName, formatDateTime(entry.at));
          return <ListRow key={entry.localId} {...row} subtitle={subtitle} />;
        })}
      {history.length > visibleCount && (
        <Button
          variant="text"
          label={t('assets.activity.showAll', { count: history.length })}
          onPress={() => setVisibleCount(Infinity)}
        />
      )}
    </ListCard>
  );
}
