import Play from 'lucide-react-native/icons/play';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../components/forms/SearchField';
import { ListDetailLayout, type ListSelection } from '../../components/layout/ListDetailLayout';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { ScanSearchField } from '../../components/scan/ScanSearchField';
import { useCodeLookup } from '../../components/scan/useCodeLookup';
import { TopTabs } from '../../components/TopTabs';
import type { LocationFilter } from '../../domain/assets/listQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasGrant } from '../../hooks/useProfile';
import { LocationList } from '../assets/list/LocationList';
import { Audit } from './AuditScreen';
import { AuditSummary } from './AuditSummaryScreen';
import { PastAuditList } from './PastAuditList';
import { useAuditDrafts } from './useAuditDraft';

/** A search also finds a location without assets on record, which may hold some all the same. */
const SEARCH_FILTER: LocationFilter = { sort: 'auditDue' };
const BROWSE_FILTER: LocationFilter = { ...SEARCH_FILTER, hasAssets: true };

function LocationsToAudit(selection: ListSelection): ReactElement {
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
    <>
      <ListToolbar>
        <ScanSearchField
          placeholder={t('audits.list.searchLocations')}
          scanHint={t('audits.list.scanHint')}
          onSearch={setSearch}
          onScan={lookup.handleCode}
        />
      </ListToolbar>
      <LocationList
        filter={search ? SEARCH_FILTER : BROWSE_FILTER}
        search={search}
        header={draftsCard}
        {...selection}
      />
      {lookup.sheet}
    </>
  );
}

function PastAudits(selection: ListSelection): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <>
      <ListToolbar>
        <SearchField placeholder={t('audits.list.searchAudits')} onSearch={setSearch} />
      </ListToolbar>
      <PastAuditList search={search} {...selection} />
    </>
  );
}

export function AuditsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPerform = useHasGrant('audits.perform');
  const [tab, setTab] = useState<'locations' | 'past'>(canPerform ? 'locations' : 'past');
  const isPast = tab === 'past';
  const tabs = (['locations', 'past'] as const).map((key) => ({
    key,
    label: t(`audits.list.${key}`),
  }));

  return (
    <ListDetailLayout
      key={tab}
      renderList={(selection) => (
        <Screen
          title={t('audits.title')}
          layout="fill"
          tabs={canPerform && <TopTabs tabs={tabs} selectedKey={tab} onSelect={setTab} />}
        >
          {isPast ? <PastAudits {...selection} /> : <LocationsToAudit {...selection} />}
        </Screen>
      )}
      renderDetail={(id) => (isPast ? <AuditSummary auditId={id} /> : <Audit location={id} />)}
      onNavigate={(id) =>
        isPast
          ? navigation.navigate('AuditSummary', { auditId: id })
          : navigation.navigate('Audit', { location: id })
      }
      emptyDetail={{
        icon: ScanSearch,
        title: t('audits.list.selectTitle'),
        advice: t('audits.list.selectAdvice'),
      }}
    />
  );
}
