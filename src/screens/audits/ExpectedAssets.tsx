import Circle from 'lucide-react-native/icons/circle';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OUTCOME_APPEARANCES, OutcomeBadge } from '../../components/assets/OutcomeBadge';
import { Chip, ChipRow } from '../../components/Chip';
import { SearchField } from '../../components/forms/SearchField';
import { createCompleteList } from '../../components/lists/createCompleteList';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { PagedList } from '../../components/lists/PagedList';
import { RecordCard } from '../../components/RecordCard';
import type { AuditRow } from '../../domain/audits/auditDraft';
import { getSearchTerms } from '../../domain/records/searchText';
import { joinDetails } from '../../i18n/createFormatter';

const VIEWS = ['all', 'remaining', 'done'] as const;

interface ExpectedAssetsProps {
  rows: AuditRow[];
  /** Scrolls with the rows. */
  header: ReactNode;
  onOpen: (assetnum: string) => void;
  onScan: () => void;
  onRefresh: () => Promise<unknown>;
}

function filterRows(rows: AuditRow[], search: string): AuditRow[] {
  const terms = getSearchTerms(search);
  return rows.filter(({ asset: { assetnum, description, barcode, serialNumber } }) =>
    terms.every((term) =>
      joinDetails(assetnum, description, barcode, serialNumber).toLowerCase().includes(term),
    ),
  );
}

export function ExpectedAssets({
  rows,
  header,
  onOpen,
  onScan,
  onRefresh,
}: ExpectedAssetsProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>('all');
  const rowsByView = {
    all: rows,
    remaining: rows.filter(({ outcome }) => outcome === 'missing'),
    done: rows.filter(({ outcome }) => outcome !== 'missing'),
  };
  const filter = { selectedView, search };

  return (
    <>
      <ListToolbar>
        <SearchField
          placeholder={t('audits.session.search')}
          onSearch={setSearch}
          onScan={onScan}
        />
        <ChipRow>
          {VIEWS.map((view) => (
            <Chip
              key={view}
              label={t(`audits.session.${view}`, { count: rowsByView[view].length })}
              isSelected={view === selectedView}
              onPress={() => setSelectedView(view)}
            />
          ))}
        </ChipRow>
      </ListToolbar>
      <PagedList
        accessibilityLabel={t('assets.title')}
        list={createCompleteList(filterRows(rowsByView[selectedView], search), onRefresh)}
        filter={filter}
        header={header}
        renderRow={({ id, asset, outcome }) => (
          <RecordCard
            {...(outcome === 'missing' ? { icon: Circle } : OUTCOME_APPEARANCES[outcome])}
            title={asset.description}
            subtitle={joinDetails(id, asset.serialNumber)}
            onPress={() => onOpen(id)}
          >
            {outcome !== 'missing' && <OutcomeBadge outcome={outcome} />}
          </RecordCard>
        )}
        emptyState={{
          icon: ScanSearch,
          title: t('audits.session.emptyTitle'),
          advice: t('audits.session.emptyAdvice'),
        }}
      />
    </>
  );
}
