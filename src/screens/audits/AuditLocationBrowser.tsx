import Play from 'lucide-react-native/icons/play';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListDetailLayout, type ListSelection } from '../../components/layout/ListDetailLayout';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { ScanSearchField } from '../../components/scan/ScanSearchField';
import { useCodeLookup } from '../../components/scan/useCodeLookup';
import type { LocationFilter } from '../../domain/assets/listQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { LocationList } from '../assets/list/LocationList';
import { Audit } from './AuditScreen';
import { useAuditDrafts } from './useAuditDraft';

/** A search also finds a location without assets on record, which may hold some all the same. */
const SEARCH_FILTER: LocationFilter = { sort: 'auditDue' };
const BROWSE_FILTER: LocationFilter = { ...SEARCH_FILTER, hasAssets: true };

interface AuditLocationBrowserProps {
  title: string;
  tabs?: ReactNode;
  /** Must be memoized. Defaults to the locations that hold assets. */
  filter?: LocationFilter;
}

function ListPane({
  title,
  tabs,
  filter,
  ...selection
}: AuditLocationBrowserProps & ListSelection): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatter();
  const [search, setSearch] = useState('');
  const drafts = Object.entries(useAuditDrafts());
  const lookup = useCodeLookup(['location'], ({ id }) => selection.onOpen(id));

  const draftsCard = drafts.length > 0 && search === '' && (
    <ListCard title={t('audits.list.inProgress')}>
      {drafts.map(([location, { locationDescription, found, moved, startedAt }]) => (
        <ListRow
          key={location}
          icon={Play}
          tone="accent"
          title={locationDescription}
          subtitle={t('audits.list.resumeDetail', {
            count: found.length + moved.length,
            time: formatTimeAgo(startedAt),
          })}
          onPress={() => selection.onOpen(location)}
        />
      ))}
    </ListCard>
  );

  return (
    <Screen title={title} tabs={tabs} layout="fill">
      <ListToolbar>
        <ScanSearchField
          placeholder={t('assets.list.searchLocations')}
          scanHint={t('audits.list.scanHint')}
          onSearch={setSearch}
          onScan={lookup.handleCode}
        />
      </ListToolbar>
      <LocationList
        filter={filter ?? (search ? SEARCH_FILTER : BROWSE_FILTER)}
        search={search}
        header={draftsCard}
        {...selection}
      />
      {lookup.sheet}
    </Screen>
  );
}

/** The locations to audit, beside the open audit on a wide window. */
export function AuditLocationBrowser(props: AuditLocationBrowserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListDetailLayout
      renderList={(selection) => <ListPane {...props} {...selection} />}
      renderDetail={(location, onOpen) => <Audit location={location} onOpenLocation={onOpen} />}
      onNavigate={(location) => navigation.navigate('Audit', { location })}
      emptyDetail={{
        icon: ScanSearch,
        title: t('assets.picker.location'),
        advice: t('audits.list.selectLocationAdvice'),
      }}
    />
  );
}
